import type { Request } from '@emberseal/domain/commands/registry';
import { resultId, type Verdict } from '@emberseal/domain/inspections/model';
import { standingFinding } from '@emberseal/domain/inspections/results/findings';

import type { Workspace } from '../session';

interface InspectionPlace {
  siteId: string;
  inspectionId: string;
}

/** Names the result and the fails that this device has, so that the server knows what was seen. */
export function resultRequest(
  { store: { view } }: Workspace,
  { siteId, inspectionId }: InspectionPlace,
  { itemId, page }: { itemId: string; page: number },
  verdict: Verdict,
  reason = '',
): Request {
  const item = view.row(siteId, 'items', itemId).get();
  const result = view.row(siteId, 'results', resultId(inspectionId, itemId)).get();
  const seen = standingFinding(result?.findings ?? [])?.id ?? null;
  const seenFails = item?.openFails.map(({ id }) => id) ?? [];
  return {
    type: 'result.give',
    scope: siteId,
    payload: { inspectionId, itemId, page, verdict, reason, seen, seenFails },
  };
}
