import { Fragment, useMemo } from 'react';

import { answersOf, type Answer } from '@emberseal/domain/forms/answers';
import { isFileType } from '@emberseal/domain/forms/fields';
import type { Questions, Values } from '@emberseal/domain/forms/model';
import { attachmentsOf, signatureOf } from '@emberseal/domain/forms/values';

import { Card } from '../Card';
import { Divider } from '../Divider';
import { KeyValue } from '../KeyValue';
import { AttachmentsField } from '../media/AttachmentsField';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { SignatureImage } from './SignatureImage';

type Props = Readonly<{ siteId: string; template: Questions; values: Values }>;

/** A record's answers, laid out as a document. */
export function AnswersView({ siteId, template, values }: Props) {
  const sections = useMemo(() => answersOf(template, values), [template, values]);
  if (sections.length === 0) return <Text tone="muted">Nothing has been answered yet.</Text>;
  return (
    <Stack>
      {sections.map(({ key, title, answers }) => (
        <Card key={key} title={title} gap="small">
          <AnswerLines {...{ siteId, answers }} />
        </Card>
      ))}
    </Stack>
  );
}

function AnswerLines({
  siteId,
  answers,
}: Readonly<{ siteId: string; answers: readonly Answer[] }>) {
  return answers.map((answer, index) => (
    <Fragment key={answer.field.key}>
      {index > 0 && <Divider />}
      <AnswerLine {...{ siteId, answer }} />
    </Fragment>
  ));
}

function AnswerLine({ siteId, answer }: Readonly<{ siteId: string; answer: Answer }>) {
  const {
    field: { type },
    label,
    text,
    value,
    failing,
    rows,
  } = answer;
  const signature = signatureOf(value);

  if (type === 'group') {
    return rows.map((answers, index) => (
      <Stack key={index} gap="small">
        <Text variant="label" tone="accent" heading={3}>{`${label} ${index + 1}`}</Text>
        <AnswerLines {...{ siteId, answers }} />
      </Stack>
    ));
  }
  if (isFileType(type)) {
    return (
      <Stack gap="tiny">
        <Text variant="small" tone="muted">
          {label}
        </Text>
        <AttachmentsField scope={siteId} kind={type} label={label} value={attachmentsOf(value)} />
      </Stack>
    );
  }
  return (
    <>
      <KeyValue label={label} value={text} tone={failing ? 'bad' : undefined} />
      {signature && <SignatureImage signature={signature} />}
    </>
  );
}
