import { useSiteSummaries } from '../rows';
import { useSessionDetails } from '../session';

/** Whether items, of one site or of any, have still to reach this device. */
export function useItemsToDownload(siteId?: string): boolean {
  const { lastSyncAt } = useSessionDetails();
  const summaries = useSiteSummaries().filter(({ site }) => !siteId || site.id === siteId);
  return (
    (lastSyncAt === null && summaries.length === 0) ||
    summaries.some(({ gaps }) => gaps.some(({ collection }) => collection === 'items'))
  );
}
