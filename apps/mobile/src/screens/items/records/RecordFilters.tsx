import type { Facet, ItemFilters } from '@emberseal/domain/items/listing';

import { ChipRow } from '../../../components/ChipRow';
import { Filters } from '../../../components/Filters';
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

export function RecordFilters({ filters, choices, counts, onChange }: Props) {
  return (
    <ChipRow>
      <Filters
        values={filters}
        onChange={onChange}
        offered={choices.map(({ facet, options }) => ({
          name: facet,
          label: FACET_NAMES[facet],
          options,
        }))}
      />
      <DatesChip from={filters.from} until={filters.until} onChange={onChange} />
      <Filters
        values={filters}
        onChange={onChange}
        offered={[
          { name: 'unpinned', label: 'No pin', count: counts.unpinned },
          { name: 'deleted', label: 'Deleted', count: counts.deleted },
        ]}
      />
    </ChipRow>
  );
}
