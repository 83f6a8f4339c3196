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

const styles = StyleSheet.create({
  line: { columnGap: space.large },
  words: { maxWidth: '100%' },
});
