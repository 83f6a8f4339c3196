import { PERSON_STATUSES } from '@emberseal/domain/access/people';

import { ChipRow } from '../../components/ChipRow';
import { Filters } from '../../components/Filters';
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
      <Filters
        values={filter}
        onChange={onChange}
        offered={[
          { name: 'role', label: 'Role', options: ROLE_OPTIONS },
          { name: 'status', label: 'Status', options: STATUS_OPTIONS },
        ]}
      />
    </ChipRow>
  );
}
