import { SHARED } from '@emberseal/domain/commands/collections';
import { templateIdInUse } from '@emberseal/domain/forms/model';
import { resultId, type Inspection } from '@emberseal/domain/inspections/model';
import { isSeenElsewhere, standingFinding } from '@emberseal/domain/inspections/results/findings';
import type { Stop } from '@emberseal/domain/inspections/walk/walk';
import type { Item } from '@emberseal/domain/items/model';

import { useRow } from '../rows';
import { useMe, useWorkspace } from '../session';

/** A door or damper is judged by a fresh check: begin one, finish its draft, or go by its answers. */
function checkStateOf({ current }: Item, { startedAt }: Inspection) {
  if (current?.state === 'draft') return 'draft';
  if (!current || current.state === 'imported' || current.at < (startedAt ?? 0)) return 'due';
  return current.failing ? 'failing' : 'sound';
}

/** An item on the checklist as it stands now, with its result so far. */
export function useStop(siteId: string, inspection: Inspection, stop: Stop) {
  const me = useMe();
  const { device } = useWorkspace().account.sender();
  const item = useRow(siteId, 'items', stop.itemId) ?? stop.item;
  const result = useRow(siteId, 'results', resultId(inspection.id, stop.itemId));
  const form = useRow(SHARED, 'forms', item.current?.formId);
  const template = useRow(SHARED, 'templates', form && templateIdInUse(form));
  const findings = result?.findings ?? [];
  const own = findings.findLast((finding) => finding.device === device);
  return {
    item,
    result,
    standing: standingFinding(findings),
    undoable: own?.by.id === me.id ? own : undefined,
    seenElsewhere: isSeenElsewhere(findings, device),
    lastResult: result ? result.before.lastResult : item.lastResult,
    check: template?.check ? checkStateOf(item, inspection) : null,
  };
}
