import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { textScale } from '../theme/textScale';
import { Icon } from './Icon';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';

export type FieldProps = Readonly<{
  label: string;
  required?: boolean;
  help?: string;
  error?: string;
  /** Sits at the end of the label's line, such as a "Copied" mark. */
  note?: ReactNode;
  /** Shares a wrapping row with other fields. */
  grow?: boolean;
}>;

type Props = FieldProps & Readonly<{ children: ReactNode }>;

/** The label, help and error around any control. */
export function Field({ label, required, help, error, note, grow, children }: Props) {
  return (
    <Stack gap="tiny" style={grow && styles.grow}>
      <Row>
        <Text grow variant="label" tone="muted">
          {required ? `${label} *` : label}
        </Text>
        {note}
      </Row>
      {children}
      {error ? (
        <Row role="alert" gap="tiny" align="flex-start">
          <Icon name="alert-circle-outline" tone="bad" size="small" />
          <Text grow variant="small" tone="bad">
            {error}
          </Text>
        </Row>
      ) : null}
      {help ? (
        <Text variant="small" tone="muted">
          {help}
        </Text>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1, flexShrink: 1, flexBasis: 120 * textScale() },
});
