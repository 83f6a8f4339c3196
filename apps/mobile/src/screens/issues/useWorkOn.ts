import type { Issue } from '@emberseal/domain/issues/model';
import { isWorkOn } from '@emberseal/domain/issues/progress';

import { useRow } from '../../application/rows';

/** The repair that has been recorded on an issue's item, if there is one. */
export function useWorkOn(siteId: string, issue: Issue) {
  const digest = useRow(siteId, 'items', issue.itemId)?.current;
  const record = useRow(siteId, 'records', digest?.recordId);
  return digest && record && isWorkOn(issue, record) ? { digest, record } : undefined;
}
