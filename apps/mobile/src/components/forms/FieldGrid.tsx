import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { answersTo } from '@emberseal/domain/forms/answers';
import { stillCopied } from '@emberseal/domain/forms/filling/copying';
import type { Field, Values } from '@emberseal/domain/forms/model';
import { dotted } from '@emberseal/domain/text/dotted';

import { radius, space, touchTarget } from '../../theme/scale';
import { useTheme } from '../../theme/useTheme';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { Stack } from '../Stack';
import { Tappable } from '../Tappable';
import { Text } from '../Text';

type Props = Readonly<{
  fields: readonly Field[];
  values: Values;
  /** Answers that start folded into one line, so that what is left to do is all that shows. */
  folding: Values | undefined;
  /** Such a field unfolds them: it is wrong, or the form is going to it. */
  isWanted: (field: Field) => boolean;
  children: (field: Field) => ReactNode;
}>;

/** The fields of a section or of one repeating row. */
export function FieldGrid({ fields, values, folding = {}, isWanted, children }: Props) {
  // Chosen once, so that no field folds away because it was typed back to its copied value.
  const [copies, setCopies] = useState(() => stillCopied(fields, values, folding));
  const folded = fields.filter((field) => copies.includes(field));
  if (folded.some(isWanted)) setCopies([]);
  return (
    <Row wrap gap="medium" align="flex-start" style={styles.grid}>
      {folded.length > 0 && (
        <CopiedAnswers fields={folded} values={values} onPress={() => setCopies([])} />
      )}
      {fields.filter((field) => !folded.includes(field)).map(children)}
    </Row>
  );
}

type LineProps = Pick<Props, 'fields' | 'values'> & Readonly<{ onPress: () => void }>;

function CopiedAnswers({ fields, values, onPress }: LineProps) {
  const { tints } = useTheme();
  const answers = answersTo(fields, values);
  const spoken = dotted(...answers.map(({ label, text }) => `${label} ${text}`));
  return (
    <Tappable
      aria-label={`Change copied answers: ${spoken}`}
      onPress={onPress}
      style={[styles.line, { backgroundColor: tints.accent }]}
    >
      <Icon name="content-copy" tone="accent" size="small" />
      <Stack grow gap="none">
        {answers.map(({ field, label, text }) => (
          <Text key={field.key} variant="small" tone="muted">
            {label} <Text variant="label">{text}</Text>
          </Text>
        ))}
      </Stack>
      <Text variant="label" tone="accent" maxFontSizeMultiplier={1.3}>
        Change
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  grid: { columnGap: space.large },
  line: {
    width: '100%',
    minHeight: touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.small,
    paddingHorizontal: space.medium,
    paddingVertical: space.small,
    borderRadius: radius.field,
  },
});
