import { STATUS_NAMES } from '@emberseal/domain/items/status';
import { figure } from '@emberseal/domain/text/counting';

import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import type { Viewer } from './usePlanViewer';

export function StatusChips({ filter }: Readonly<Pick<Viewer, 'filter'>>) {
  return (
    <ChipRow>
      <Chip
        label={`All ${figure(filter.total)}`}
        selected={!filter.status}
        onPress={() => filter.setStatus(undefined)}
      />
      {filter.counts.map(({ status, count }) => (
        <Chip
          key={status}
          label={`${STATUS_NAMES[status]} ${figure(count)}`}
          selected={status === filter.status}
          onPress={() => filter.setStatus(status === filter.status ? undefined : status)}
        />
      ))}
    </ChipRow>
  );
}
