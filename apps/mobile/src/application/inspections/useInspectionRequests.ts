import type { Request } from '@emberseal/domain/commands/registry';
import { resultId, type Verdict } from '@emberseal/domain/inspections/model';

import { useRow } from '../rows';
import { useWorkspace } from '../session';
import { resultRequest } from './resultRequest';

interface Recorded {
  isNew: boolean;
  /** What a submitted check came to. */
  verdict: Verdict | null;
  reason?: string;
}

/** What to save together with a record that was made on the way round an inspection. */
export function useInspectionRequests(
  siteId: string,
  inspectionId: string | undefined,
  itemId: string,
) {
  const workspace = useWorkspace();
  const inspection = useRow(siteId, 'inspections', inspectionId);
  // A result names the one that it replaces, and no checklist may have loaded that.
  useRow(siteId, 'results', inspectionId && resultId(inspectionId, itemId));

  return ({ isNew, verdict, reason }: Recorded): Request[] => {
    if (!inspection || inspection.startedAt === null) return [];
    const place = { siteId, inspectionId: inspection.id };
    if (verdict) return [resultRequest(workspace, place, { itemId, page: 0 }, verdict, reason)];
    const payload = { inspectionId: inspection.id, itemIds: [itemId] };
    return isNew ? [{ type: 'inspection.add', scope: siteId, payload }] : [];
  };
}
