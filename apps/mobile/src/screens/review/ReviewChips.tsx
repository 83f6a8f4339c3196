import { figure } from '@emberseal/domain/text/counting';

import type { ReviewFilters, ReviewQueue } from '../../application/review/queue';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { FilterChip } from '../../components/FilterChip';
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
      <FilterChip
        label="Site"
        options={queue.sites}
        value={filters.site}
        onChange={(site) => onChange({ site, level: undefined, installer: undefined })}
      />
      <FilterChip
        label="Level"
        options={queue.levels}
        value={filters.level}
        onChange={(level) => onChange({ level })}
      />
      <FilterChip
        label="Installer"
        options={queue.installers}
        value={filters.installer}
        onChange={(installer) => onChange({ installer })}
      />
      {(queue.warned > 0 || filters.warnings) && (
        <Chip
          label={`With warnings ${figure(queue.warned)}`}
          selected={filters.warnings === true}
          onPress={() => onChange({ warnings: filters.warnings ? undefined : true })}
        />
      )}
    </ChipRow>
  );
}
