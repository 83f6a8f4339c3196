import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { darkTheme } from '../../theme/palette';
import { contentWidth, space } from '../../theme/scale';
import { ThemeContext } from '../../theme/useTheme';
import { Cover } from '../Cover';
import { DialogHost } from '../DialogHost';
import { IconButton } from '../IconButton';
import { NoticeHost } from '../NoticeHost';
import { Row } from '../Row';
import { Stack } from '../Stack';
import { Text } from '../Text';

type Props = Readonly<{
  title: string;
  subtitle?: string;
  onClose: () => unknown;
  actions?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}>;

/** Covers everything, and is dark in both themes so that a picture is the brightest thing in it. */
export function FullScreen({ title, subtitle, onClose, actions, footer, children }: Props) {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const clear = { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left };
  return (
    <Cover title={title} onClose={onClose}>
      <ThemeContext value={darkTheme}>
        <GestureHandlerRootView style={[styles.page, clear]}>
          <StatusBar style="light" />
          <Row gap="tiny" style={styles.header}>
            <IconButton icon="close" label="Close" onPress={onClose} />
            <Stack grow gap="none">
              <Text variant="title" heading={2} numberOfLines={1} maxFontSizeMultiplier={1.5}>
                {title}
              </Text>
              {subtitle ? (
                <Text variant="small" tone="muted" numberOfLines={2} maxFontSizeMultiplier={1.5}>
                  {subtitle}
                </Text>
              ) : null}
            </Stack>
            <Row gap="none">{actions}</Row>
          </Row>
          <View style={styles.body}>{children}</View>
          {footer ? (
            <Stack gap="small" style={styles.footer}>
              {footer}
            </Stack>
          ) : null}
          <NoticeHost atTop />
          <DialogHost />
        </GestureHandlerRootView>
      </ThemeContext>
    </Cover>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: darkTheme.colours.page },
  header: { minHeight: 64, padding: space.tiny },
  body: { flex: 1, overflow: 'hidden' },
  footer: {
    width: '100%',
    maxWidth: contentWidth.readable,
    alignSelf: 'center',
    paddingHorizontal: space.large,
    paddingVertical: space.medium,
  },
});
