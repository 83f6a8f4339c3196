import type { Request } from '@emberseal/domain/commands/registry';
import type { Verdict } from '@emberseal/domain/inspections/model';

import { useRow } from '../rows';
import { useWorkspace } from '../session';
import { resultRequest } from './resultRequest';

interface Recorded {
  itemId: string;
  isNew: boolean;
  /** What a submitted check came to. */
  verdict: Verdict | null;
  reason?: string;
}

/** What to save together with a record that was made on the way round an inspection. */
export function useInspectionRequests(siteId: string, inspectionId: string | undefined) {
  const workspace = useWorkspace();
  const inspection = useRow(siteId, 'inspections', inspectionId);

  return ({ itemId, isNew, verdict, reason }: Recorded): Request[] => {
    if (!inspection || inspection.startedAt === null) return [];
    const place = { siteId, inspectionId: inspection.id };
    if (verdict) return [resultRequest(workspace, place, { itemId, page: 0 }, verdict, reason)];
    const payload = { inspectionId: inspection.id, itemIds: [itemId] };
    return isNew ? [{ type: 'inspection.add', scope: siteId, payload }] : [];
  };
}
