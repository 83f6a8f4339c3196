import { PERSON_STATUSES } from '@emberseal/domain/access/people';

import { ChipRow } from '../../components/ChipRow';
import { FilterChip } from '../../components/FilterChip';
import { ROLE_OPTIONS, STATUS_LOOKS } from './looks';
import type { PeopleFilter } from './PeopleList';

const STATUS_OPTIONS = PERSON_STATUSES.map((value) => ({
  value,
  label: STATUS_LOOKS[value].label,
}));

type Props = Readonly<{ filter: PeopleFilter; onChange: (change: Partial<PeopleFilter>) => void }>;

export function PeopleChips({ filter, onChange }: Props) {
  return (
    <ChipRow>
      <FilterChip
        label="Role"
        options={ROLE_OPTIONS}
        value={filter.role}
        onChange={(role) => onChange({ role })}
      />
      <FilterChip
        label="Status"
        options={STATUS_OPTIONS}
        value={filter.status}
        onChange={(status) => onChange({ status })}
      />
    </ChipRow>
  );
}
