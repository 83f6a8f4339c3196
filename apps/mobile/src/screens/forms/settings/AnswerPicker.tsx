import { offeredBy, type ListOptions } from '@emberseal/domain/forms/design/fieldProblems';
import type { Condition, Field } from '@emberseal/domain/forms/model';

import { MultiChoice } from '../../../components/Choice';
import type { FieldProps } from '../../../components/Field';
import { textOption } from '../../../components/options';

type Choices = Condition['values'];

export function choiceText(choice: Field['default']): string {
  if (typeof choice !== 'boolean') return String(choice);
  return choice ? 'Yes' : 'No';
}

export const choiceFrom = ({ type }: Field, text: string) =>
  type === 'yesNo' ? text === 'Yes' : text;

export function optionsFor(field: Field, listOptions: ListOptions) {
  if (field.type === 'yesNo') return ['Yes', 'No'].map(textOption);
  return (offeredBy(field, listOptions) ?? []).map(textOption);
}

type Props = FieldProps &
  Readonly<{
    field: Field;
    listOptions: ListOptions;
    values: Choices;
    onChange: (values: Choices) => void;
  }>;

/** Picks some of the answers that a select or a yes/no field offers. */
export function AnswerPicker({ field, listOptions, values, onChange, ...frame }: Props) {
  return (
    <MultiChoice
      {...frame}
      options={optionsFor(field, listOptions)}
      values={values.map(choiceText)}
      onChange={(texts) =>
        onChange(
          texts.map(
            (text) => values.find((one) => choiceText(one) === text) ?? choiceFrom(field, text),
          ),
        )
      }
    />
  );
}
