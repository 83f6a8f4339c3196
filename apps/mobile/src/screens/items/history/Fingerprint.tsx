import { StyleSheet } from 'react-native';

import { fingerprintText } from '@emberseal/domain/history/hashing';

import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { space } from '../../../theme/scale';

/** For comparing by eye with the one that a report printed. An unsent event has none yet. */
export function Fingerprint({ label, hash }: Readonly<{ label: string; hash: string }>) {
  if (!hash) return null;
  return (
    <Stack gap="none" style={styles.foot}>
      <Text variant="label" tone="muted">
        {label}
      </Text>
      <Text selectable variant="small" tone="muted" tabular>
        {fingerprintText(hash)}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({ foot: { paddingTop: space.large } });
