import { useState } from 'react';

import { afterTap } from '../application/afterTap';
import { Chip } from './Chip';
import { ChoiceSheet } from './ChoiceSheet';
import type { Option } from './options';

type Props<Value extends string> = Readonly<{
  /** What is filtered, such as "Severity". */
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => unknown;
}>;

export function FilterChip<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>) {
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  return (
    <>
      <Chip
        label={chosen?.label ?? label}
        aria-label={chosen ? `${label}: ${chosen.label}` : label}
        icon={chosen ? 'check' : 'chevron-down'}
        selected={chosen !== undefined}
        onPress={() => setOpen(true)}
      />
      {open && (
        <ChoiceSheet
          title={label}
          options={options}
          selected={chosen ? [chosen.value] : []}
          onPick={afterTap(onChange)}
          onClear={afterTap(() => onChange(undefined))}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
