import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../../theme/scale';
import { useGutter, useIsWide } from '../../theme/useIsWide';
import { Divider } from '../Divider';
import { Stack } from '../Stack';

type Props = Readonly<{ toolbar?: ReactNode; footer?: ReactNode; children: ReactNode }>;

/** A list inside one of a site's tabs, with a toolbar and buttons of its own. */
export function TabFrame({ toolbar, footer, children }: Props) {
  const padded = { paddingHorizontal: useGutter() };
  const wide = useIsWide();
  return (
    <View style={styles.fill}>
      {toolbar ? (
        <Stack gap="tiny" style={[styles.toolbar, padded]}>
          {toolbar}
        </Stack>
      ) : null}
      <View style={styles.fill}>{children}</View>
      {footer ? (
        <>
          <Divider />
          <Stack align={wide ? 'flex-end' : undefined} style={[styles.footer, padded]}>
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
