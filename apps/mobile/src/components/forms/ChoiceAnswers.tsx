import { offeredBy } from '@emberseal/domain/forms/design/fieldProblems';
import { useMemo } from 'react';

import type { Field } from '@emberseal/domain/forms/model';
import { optionsOf, textOf } from '@emberseal/domain/forms/values';
import { fold } from '@emberseal/domain/search/matching';

import { Choice, MultiChoice } from '../Choice';
import { textOption } from '../options';
import { useSurroundings, type ControlProps } from './controls';

function useOptions(field: Field) {
  const { listOptions } = useSurroundings().library;
  const texts = offeredBy(field, listOptions);
  const options = useMemo(() => [...new Set(texts)].map(textOption), [texts]);
  /** A typed answer that is on the list after all counts as that option. */
  const asListed = (typed: string) => texts?.find((text) => fold(text) === fold(typed)) ?? typed;
  return { options, asListed };
}

/** A second tap, which gloves make easily, must not empty a required answer. */
const clearing = ({ field, onChange }: ControlProps) =>
  field.required ? undefined : () => onChange(undefined);

export function SelectAnswer(props: ControlProps) {
  const { field, value, onChange, frame } = props;
  const { options, asListed } = useOptions(field);
  return (
    <Choice
      {...frame}
      options={options}
      value={textOf(value)}
      onChange={onChange}
      onClear={clearing(props)}
      onOther={field.other ? (typed) => onChange(asListed(typed)) : undefined}
    />
  );
}

export function MultiSelectAnswer({ field, value, onChange, frame }: ControlProps) {
  const { options, asListed } = useOptions(field);
  const chosen = optionsOf(value);
  const add = (typed: string) => onChange([...new Set([...chosen, asListed(typed)])]);
  return (
    <MultiChoice
      {...frame}
      options={options}
      values={chosen}
      onChange={onChange}
      onOther={field.other ? add : undefined}
    />
  );
}

const YES_NO = [
  { value: 'true', label: 'Yes' },
  { value: 'false', label: 'No' },
];

export function YesNoAnswer(props: ControlProps) {
  const { value, onChange, frame } = props;
  return (
    <Choice
      {...frame}
      options={YES_NO}
      value={typeof value === 'boolean' ? String(value) : undefined}
      onChange={(picked) => onChange(picked === 'true')}
      onClear={clearing(props)}
    />
  );
}
