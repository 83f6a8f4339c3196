import type { ListOptions } from '@emberseal/domain/forms/design/fieldProblems';
import { SETTINGS } from '@emberseal/domain/forms/design/settings';
import type { Condition, Field } from '@emberseal/domain/forms/model';

import { OptionsField } from '../../../components/TypedField';
import { Card } from '../../../components/Card';
import { Choice } from '../../../components/Choice';
import { IconButton } from '../../../components/IconButton';
import { partName } from '../outline/lineWords';
import { AnswerPicker, choiceText } from './AnswerPicker';

const TESTS = [
  { value: 'is', label: 'Is' },
  { value: 'isNot', label: 'Is not' },
  { value: 'answered', label: 'Has any answer' },
] as const;

export const isComparable = ({ type }: Field) =>
  type === 'text' || SETTINGS.failing.types.includes(type);

type Props = Readonly<{
  condition: Condition;
  cause: Field | undefined;
  listOptions: ListOptions;
  onChange: (condition: Condition) => void;
  onRemove: () => void;
}>;

export function ConditionCard({ condition, cause, listOptions, onChange, onRemove }: Props) {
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
          <AnswerPicker {...answers} {...{ listOptions, values }} field={cause} />
        ))}
    </Card>
  );
}
