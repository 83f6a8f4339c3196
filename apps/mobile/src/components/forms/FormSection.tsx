import { dequal } from 'dequal';
import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';

import { keysIn } from '@emberseal/domain/forms/fields';
import { sectionProgress, sectionSummary } from '@emberseal/domain/forms/filling/progress';
import type { Field, Values } from '@emberseal/domain/forms/model';
import { isAnswered } from '@emberseal/domain/forms/values';

import { space } from '../../theme/scale';
import { Card } from '../Card';
import { Row } from '../Row';
import { FieldSlot } from './FieldSlot';
import { GroupAnswer } from './GroupAnswer';
import { SectionHeader } from './SectionHeader';
import type { Answers } from './useAnswers';

type Props = Readonly<{
  title: string;
  showing: readonly Field[];
  answers: Answers;
  copied?: Values;
  earlier?: Values;
}>;

/** Starts collapsed when it is already complete, and never collapses under the user's thumb. */
export function FormSection({ title, showing, answers, copied, earlier }: Props) {
  const { form, values, problems, attempted, destination, answer } = answers;
  const keys = new Set(showing.map(({ key }) => key));
  const own = problems.filter(({ key }) => keys.has(key));
  const errors = new Map(
    own.filter(({ missing }) => attempted || !missing).map(({ path, message }) => [path, message]),
  );
  const { needed, done } = sectionProgress(showing, own);
  const [wantedKey = ''] = keysIn(destination?.path ?? '');

  const [open, setOpen] = useState(
    () =>
      done < needed ||
      form.sections.length === 1 ||
      !showing.some(({ key }) => isAnswered(values[key])),
  );
  if (!open && keys.has(wantedKey)) setOpen(true);
  const toggle = useCallback(() => setOpen((was) => !was), []);

  function slotFor(field: Field) {
    const { key } = field;
    const props = {
      field,
      value: values[key],
      copied: copied?.[key],
      earlier: earlier?.[key],
      destination: key === wantedKey ? destination : undefined,
      onAnswer: answer,
    };
    if (field.type === 'group') return <GroupAnswer key={key} {...props} errors={errors} />;
    return <FieldSlot key={key} {...props} path={key} error={errors.get(key)} />;
  }

  return (
    <Card style={styles.card}>
      <SectionHeader
        {...{ title, open, needed, done }}
        summary={open ? '' : sectionSummary(form, showing, values)}
        copied={
          !open &&
          showing.some(({ key }) => copied?.[key] !== undefined && dequal(copied[key], values[key]))
        }
        faulty={attempted && errors.size > 0}
        onPress={toggle}
      />
      {open && (
        <Row wrap gap="medium" align="flex-start" style={styles.fields}>
          {showing.map(slotFor)}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  fields: { paddingHorizontal: space.large, paddingBottom: space.large },
});
