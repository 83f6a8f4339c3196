import { useState } from 'react';

import type { ListOptions } from '@emberseal/domain/forms/design/fieldProblems';
import { possibleCauses } from '@emberseal/domain/forms/design/outline';
import { FIELD_TYPE_NAMES, SETTINGS } from '@emberseal/domain/forms/design/settings';
import { fieldsByKey } from '@emberseal/domain/forms/fields';
import type { Condition, Field } from '@emberseal/domain/forms/model';

import { OptionsField } from '../../../components/TypedField';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Choice } from '../../../components/Choice';
import { ChoiceSheet } from '../../../components/ChoiceSheet';
import { IconButton } from '../../../components/IconButton';
import { SectionHeading } from '../../../components/SectionHeading';
import { Text } from '../../../components/Text';
import { partName } from '../outline/lineWords';
import { Answers, choiceText } from './Answers';
import type { SettingProps } from './settingProps';

const TESTS = [
  { value: 'is', label: 'Is' },
  { value: 'isNot', label: 'Is not' },
  { value: 'answered', label: 'Has any answer' },
] as const;

const isComparable = ({ type }: Field) => type === 'text' || SETTINGS.failing.types.includes(type);

export function Conditions({ builder: { design, library }, field, set, type }: SettingProps) {
  const [adding, setAdding] = useState(false);
  const { showIf = [] } = field;
  const fields = fieldsByKey(design);
  const causes = possibleCauses(design, field);

  function add(key: string) {
    const cause = fields.get(key);
    const test = cause && cause.type !== 'text' && isComparable(cause) ? 'is' : 'answered';
    set({ showIf: [...showIf, { field: key, test, values: [] }] });
  }

  return (
    <>
      <SectionHeading title="When it shows" />
      <Text variant="small" tone="muted">
        {['Always.', 'Only when:'][showIf.length] ?? 'Only when all of these are true:'}
      </Text>
      {showIf.map((condition, index) => (
        <ConditionCard
          key={index}
          condition={condition}
          cause={fields.get(condition.field)}
          listOptions={library.listOptions}
          onChange={(next) =>
            type({ showIf: showIf.map((one) => (one === condition ? next : one)) })
          }
          onRemove={() => set({ showIf: showIf.filter((one) => one !== condition) })}
        />
      ))}
      {causes.length > 0 && (
        <Button
          variant="outlined"
          icon="plus"
          label="Add a condition"
          onPress={() => setAdding(true)}
        />
      )}
      {adding && (
        <ChoiceSheet
          title="Which answer decides?"
          options={causes.map((cause) => ({
            value: cause.key,
            label: partName(cause),
            description: FIELD_TYPE_NAMES[cause.type],
          }))}
          selected={[]}
          onPick={add}
          onClose={() => setAdding(false)}
        />
      )}
    </>
  );
}

type CardProps = Readonly<{
  condition: Condition;
  cause: Field | undefined;
  listOptions: ListOptions;
  onChange: (condition: Condition) => void;
  onRemove: () => void;
}>;

function ConditionCard({ condition, cause, listOptions, onChange, onRemove }: CardProps) {
  const { test, values } = condition;
  const title = cause ? partName(cause) : 'A field that was removed';
  const answers = {
    label: 'Any of these',
    onChange: (next: Condition['values']) => onChange({ ...condition, values: next }),
  };
  return (
    <Card
      title={title}
      gap="small"
      trailing={
        <IconButton icon="close" label={`Remove the condition on ${title}`} onPress={onRemove} />
      }
    >
      {cause && (
        <Choice
          label="Its answer"
          options={TESTS.filter(
            ({ value }) => isComparable(cause) || value === 'answered' || value === test,
          )}
          value={test}
          onChange={(next) =>
            onChange({ ...condition, test: next, values: next === 'answered' ? [] : values })
          }
        />
      )}
      {cause &&
        test !== 'answered' &&
        (cause.type === 'text' ? (
          <OptionsField
            {...answers}
            help="One to a line, exactly as typed."
            value={values.map(choiceText)}
          />
        ) : (
          <Answers {...answers} {...{ listOptions, values }} field={cause} />
        ))}
    </Card>
  );
}
