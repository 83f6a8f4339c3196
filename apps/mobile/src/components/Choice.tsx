import { useMemo, useState } from 'react';

import { Chip } from './Chip';
import { ChoiceSheet } from './ChoiceSheet';
import { Field, type FieldProps } from './Field';
import { FieldButton } from './FieldButton';
import { textOption, type Option } from './options';
import { Row } from './Row';

type Shared<Value extends string> = FieldProps &
  Readonly<{
    options: readonly Option<Value>[];
    placeholder?: string;
    /** Offers a typed answer that is not on the list. */
    onOther?: (text: string) => unknown;
  }>;

type SingleProps<Value extends string> = Shared<Value> &
  Readonly<{
    value: Value | undefined;
    onChange: (value: Value) => unknown;
    /** Lets the answer be taken back. */
    onClear?: () => unknown;
  }>;

export function Choice<Value extends string>({ value, onChange, ...rest }: SingleProps<Value>) {
  const selected = useMemo(() => (value === undefined ? [] : [value]), [value]);
  return <Options {...rest} selected={selected} onPick={onChange} />;
}

type MultipleProps<Value extends string> = Shared<Value> &
  Readonly<{ values: readonly Value[]; onChange: (values: Value[]) => unknown }>;

export function MultiChoice<Value extends string>({
  values,
  onChange,
  ...rest
}: MultipleProps<Value>) {
  const toggle = (picked: Value) =>
    onChange(
      values.includes(picked) ? values.filter((value) => value !== picked) : [...values, picked],
    );
  return <Options {...rest} multiple selected={values} onPick={toggle} />;
}

type OptionsProps<Value extends string> = Shared<Value> &
  Readonly<{
    selected: readonly Value[];
    multiple?: boolean;
    onPick: (value: Value) => unknown;
    onClear?: () => unknown;
  }>;

const MOST_IN_PLACE = 4;

function Options<Value extends string>(props: OptionsProps<Value>) {
  const {
    options: listed,
    selected,
    multiple,
    placeholder,
    onPick,
    onOther,
    onClear,
    ...field
  } = props;
  const [open, setOpen] = useState(false);
  const options = useMemo(() => withTypedAnswers(listed, selected), [listed, selected]);

  if (listed.length > 0 && listed.length <= MOST_IN_PLACE && !onOther) {
    return (
      <Field {...field}>
        <Row wrap role={multiple ? 'group' : 'radiogroup'} aria-label={field.label}>
          {options.map(({ value, label }) => {
            const chosen = selected.includes(value);
            return (
              <Chip
                key={value}
                role={multiple ? 'checkbox' : 'radio'}
                label={label}
                icon={chosen ? 'check' : undefined}
                selected={chosen}
                onPress={chosen && onClear ? onClear : () => onPick(value)}
              />
            );
          })}
        </Row>
      </Field>
    );
  }

  const chosen = options.filter(({ value }) => selected.includes(value));
  return (
    <Field {...field}>
      <FieldButton
        label={field.label}
        text={chosen.map(({ label }) => label).join(', ')}
        placeholder={placeholder}
        error={field.error}
        onPress={() => setOpen(true)}
      />
      {open && (
        <ChoiceSheet
          title={field.label}
          {...{ options, selected, multiple, onPick, onOther, onClear }}
          onClose={() => setOpen(false)}
        />
      )}
    </Field>
  );
}

/** An answer that is not on the list still shows, so that it can be read and taken back. */
function withTypedAnswers<Value extends string>(
  options: readonly Option<Value>[],
  selected: readonly Value[],
): readonly Option<Value>[] {
  const typed = selected.filter(
    (value) => value !== '' && !options.some((option) => option.value === value),
  );
  return typed.length > 0 ? [...typed.map(textOption), ...options] : options;
}
