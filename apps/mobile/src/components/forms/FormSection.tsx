import { dequal } from 'dequal';
import { startTransition, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { keysIn } from '@emberseal/domain/forms/fields';
import {
  evidenceToAdd,
  sectionProgress,
  sectionSummary,
} from '@emberseal/domain/forms/filling/progress';
import type { Field, Values } from '@emberseal/domain/forms/model';
import { isAnswered } from '@emberseal/domain/forms/values';

import { space } from '../../theme/scale';
import { Card } from '../Card';
import { FieldGrid } from './FieldGrid';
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
  // Whoever opens a section by hand has come to change something, so nothing in it stays folded.
  const [byHand, setByHand] = useState(false);
  const toggle = useCallback(() => {
    startTransition(() => {
      setOpen((was) => !was);
      setByHand(true);
    });
  }, []);
  const photosOwed = showing.filter(
    ({ key, type, required }) => type === 'photo' && required && !isAnswered(values[key]),
  );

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
    const nextPhoto =
      field.type === 'photo' && field.required
        ? photosOwed.find((other) => showing.indexOf(other) > showing.indexOf(field))
        : undefined;
    return (
      <FieldSlot key={key} {...props} path={key} error={errors.get(key)} nextPhoto={nextPhoto} />
    );
  }

  return (
    <Card style={styles.card}>
      <SectionHeader
        {...{ title, open, needed, done }}
        summary={open ? '' : sectionSummary(form, showing, values)}
        optional={open ? '' : evidenceToAdd(showing, values).join(', ')}
        copied={
          !open &&
          showing.some(({ key }) => copied?.[key] !== undefined && dequal(copied[key], values[key]))
        }
        faulty={attempted && errors.size > 0}
        onPress={toggle}
      />
      {open && (
        <View style={styles.fields}>
          <FieldGrid
            fields={showing}
            values={values}
            folding={byHand ? undefined : copied}
            isWanted={({ key }) => key === wantedKey || errors.has(key)}
          >
            {slotFor}
          </FieldGrid>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  fields: { paddingHorizontal: space.large, paddingBottom: space.large },
});
