import type { Facet, ItemFilters } from '@emberseal/domain/items/listing';
import { figure } from '@emberseal/domain/text/counting';

import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { FilterChip } from '../../../components/FilterChip';
import type { Option } from '../../../components/options';
import { DatesChip } from './DatesChip';

const FACET_NAMES: Record<Facet, string> = {
  status: 'Status',
  building: 'Building',
  level: 'Level',
  form: 'Form',
  stage: 'Stage',
  person: 'Person',
};

type Props = Readonly<{
  filters: ItemFilters;
  choices: readonly { facet: Facet; options: readonly Option[] }[];
  /** How many items each switch would show. One with none is left out. */
  counts: Readonly<{ unpinned: number; deleted: number }>;
  onChange: (changed: ItemFilters) => void;
}>;

const SWITCHES = [
  { key: 'unpinned', name: 'No pin' },
  { key: 'deleted', name: 'Deleted' },
] as const;

export function RecordFilters({ filters, choices, counts, onChange }: Props) {
  return (
    <ChipRow>
      {choices
        .filter(({ options }) => options.length > 0)
        .map(({ facet, options }) => (
          <FilterChip
            key={facet}
            label={FACET_NAMES[facet]}
            options={options}
            value={filters[facet]}
            onChange={(value) => onChange({ [facet]: value })}
          />
        ))}
      <DatesChip from={filters.from} until={filters.until} onChange={onChange} />
      {SWITCHES.filter(({ key }) => counts[key] > 0 || filters[key]).map(({ key, name }) => (
        <Chip
          key={key}
          label={`${name} ${figure(counts[key])}`}
          selected={filters[key] === true}
          onPress={() => onChange({ [key]: !filters[key] })}
        />
      ))}
    </ChipRow>
  );
}
