import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { radius, space, touchTarget } from '../theme/scale';
import { useIsWide } from '../theme/useIsWide';
import { useTheme } from '../theme/useTheme';
import { KeyboardAwareScrollView } from './keyboard';
import { Logo } from './Logo';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';

type Props = Readonly<{ title?: string; message?: string; children?: ReactNode }>;

/** The page for everything that comes before a session: signing in, passwords, a store that fails. */
export function FrontPage({ title, message, children }: Props) {
  const { colours } = useTheme();
  const wide = useIsWide();
  return (
    <SafeAreaView style={[styles.page, { backgroundColor: colours.page }]}>
      <KeyboardAwareScrollView
        keyboardShouldPersistTaps="handled"
        bottomOffset={2 * touchTarget}
        contentContainerStyle={styles.centre}
      >
        <Stack
          gap="large"
          style={[styles.column, wide && [styles.card, { backgroundColor: colours.surface }]]}
        >
          <Row gap="medium" style={styles.brand}>
            <Logo size={touchTarget} />
            <Stack grow gap="none">
              <Text variant="title">Emberseal</Text>
              <Text variant="small" tone="muted">
                Fire stopping records
              </Text>
            </Stack>
          </Row>
          <Stack gap="tiny">
            {title ? (
              <Text variant="display" heading={1}>
                {title}
              </Text>
            ) : null}
            {message ? <Text tone="muted">{message}</Text> : null}
          </Stack>
          {children}
        </Stack>
      </KeyboardAwareScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.section },
  column: { width: '100%', maxWidth: 460 },
  card: { padding: space.page + space.small, borderRadius: radius.sheet },
  brand: { paddingBottom: space.large },
});
