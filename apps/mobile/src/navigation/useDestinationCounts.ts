import { useInspectionWork } from '../application/inspections/myWork';
import { useIssueWork } from '../application/issues/myWork';
import { useMyRecordWork } from '../application/items/myWork';
import { useSyncState } from '../application/syncState';
import type { Destination } from './destinations';

/** How much waits for this person behind each destination. */
export function useDestinationCounts(): Partial<Record<Destination, number>> {
  const { changes, uploads, refused, conflicts } = useSyncState();
  return {
    Review: useMyRecordWork().review,
    Inspections: useInspectionWork().due,
    Issues: useIssueWork().mine.count,
    Sync: changes + uploads + refused + conflicts,
  };
}
