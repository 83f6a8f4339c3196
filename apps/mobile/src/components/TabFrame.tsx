import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../theme/scale';
import { useGutter, useIsWide } from '../theme/useIsWide';
import { Button, type Action } from './Button';
import { Divider } from './Divider';
import { FloatingButton, floatingClearance } from './FloatingButton';
import { useClearOfNotices } from './footRoom';
import { Row } from './Row';
import { Stack } from './Stack';
import { FootClearance } from './useListLayout';

type Props = Readonly<{
  toolbar?: ReactNode;
  footer?: ReactNode;
  mainAction: Action | false;
  children: ReactNode;
}>;

/** A list inside one of a site's tabs, with a toolbar and buttons of its own. */
export function TabFrame({ toolbar, footer, mainAction, children }: Props) {
  const wide = useIsWide();
  const floating = !wide && mainAction;
  const padded = { paddingHorizontal: useGutter() };
  const [footerHeight, setFooterHeight] = useState(0);
  useClearOfNotices('footer', footer ? footerHeight : 0);
  return (
    <View style={styles.fill}>
      <Row align="flex-start" style={[styles.toolbar, padded]}>
        <Stack grow gap="tiny">
          {toolbar}
        </Stack>
        {wide && mainAction && <Button {...mainAction} />}
      </Row>
      <View style={styles.fill}>
        <FootClearance value={floating ? floatingClearance : 0}>{children}</FootClearance>
        {floating && <FloatingButton {...floating} />}
      </View>
      {footer ? (
        <>
          <Divider />
          <Stack
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            style={[styles.footer, padded]}
          >
            {footer}
          </Stack>
        </>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  toolbar: { paddingVertical: space.tiny },
  footer: { paddingVertical: space.medium },
});
