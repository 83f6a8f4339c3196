import type { Absent } from '@emberseal/domain/lists/present';
import { StyleSheet } from 'react-native';

import { space } from '../theme/scale';
import { Row } from './Row';
import { Text, type TextTone } from './Text';

type Props = Readonly<{ label: string; value: string; tone?: TextTone }>;

/** A value too long to sit beside its label drops beneath it. */
export function KeyValue({ label, value, tone }: Props) {
  return (
    <Row wrap gap="none" align="baseline" justify="space-between" style={styles.line}>
      <Text variant="small" tone="muted" style={styles.words}>
        {label}
      </Text>
      <Text selectable tone={tone} style={styles.words}>
        {value}
      </Text>
    </Row>
  );
}

/** A line for each fact that has a value, by its label. */
export function KeyValues({ facts }: Readonly<{ facts: Record<string, string | Absent> }>) {
  return Object.entries(facts).map(([label, value]) =>
    value ? <KeyValue key={label} label={label} value={value} /> : null,
  );
}

const styles = StyleSheet.create({
  line: { columnGap: space.large },
  words: { maxWidth: '100%' },
});
