import { ActivityIndicator, StyleSheet } from 'react-native';

import { space } from '../theme/scale';
import { useTheme } from '../theme/useTheme';
import { Stack } from './Stack';
import { Text } from './Text';

export function Loading({ label = 'Loading' }: Readonly<{ label?: string }>) {
  const { colours } = useTheme();
  return (
    <Stack align="center" style={styles.state}>
      <ActivityIndicator aria-label={label} size="large" color={colours.accent} />
      <Text aria-hidden variant="small" tone="muted" align="center">
        {label}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, justifyContent: 'center', padding: space.page },
});
