import { figure } from '@emberseal/domain/text/counting';

import { Chip } from './Chip';
import { FilterChip } from './FilterChip';
import type { Option } from './options';

/** A choice among `options`, or else a switch. One with nothing to offer is left out. */
type Filter<Values> = Readonly<{
  name: keyof Values & string;
  label: string;
  options?: readonly Option[];
  /** How many rows a switch would leave showing. */
  count?: number;
}>;

type Props<Values> = Readonly<{
  offered: readonly Filter<Values>[];
  values: Values;
  onChange: (change: Record<string, string | true | undefined>) => unknown;
}>;

/** The chips that narrow a list, for a `ChipRow`. */
export function Filters<Values>({ offered, values, onChange }: Props<Values>) {
  return offered.map(({ name, label, options, count }) => {
    const value = values[name];
    if (!value && (options?.length ?? count) === 0) return null;
    return options ? (
      <FilterChip
        key={name}
        {...{ label, options }}
        value={typeof value === 'string' ? value : undefined}
        onChange={(chosen) => onChange({ [name]: chosen })}
      />
    ) : (
      <Chip
        key={name}
        label={count === undefined ? label : `${label} ${figure(count)}`}
        selected={value === true}
        onPress={() => onChange({ [name]: value ? undefined : true })}
      />
    );
  });
}
