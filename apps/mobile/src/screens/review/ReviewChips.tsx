import type { ReviewFilters, ReviewQueue } from '../../application/review/queue';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { Filters } from '../../components/Filters';
import type { TickedRecords } from './useTickedRecords';

type Props = Readonly<{
  queue: ReviewQueue;
  filters: ReviewFilters;
  selection: TickedRecords;
  onChange: (filters: ReviewFilters) => void;
}>;

export function ReviewChips({ queue, filters, selection, onChange }: Props) {
  const allSelected = selection.entries.length === queue.shown.length;
  return (
    <ChipRow>
      {queue.shown.length > 1 && (
        <Chip
          label={allSelected ? 'Select none' : 'Select all'}
          icon={allSelected ? 'checkbox-multiple-marked' : 'checkbox-multiple-blank-outline'}
          onPress={() => selection.only(allSelected ? [] : queue.shown)}
        />
      )}
      <Filters
        values={filters}
        onChange={(change) =>
          onChange(
            'site' in change ? { ...change, level: undefined, installer: undefined } : change,
          )
        }
        offered={[
          { name: 'site', label: 'Site', options: queue.sites },
          { name: 'level', label: 'Level', options: queue.levels },
          { name: 'installer', label: 'Installer', options: queue.installers },
          { name: 'warnings', label: 'With warnings', count: queue.warned },
        ]}
      />
    </ChipRow>
  );
}
