import { SHARED } from '@emberseal/domain/commands/collections';
import type { ItemRecord } from '@emberseal/domain/records/model';
import { stepsFor, type Step } from '@emberseal/domain/workflows/stages';

import { useCan } from '../commands';
import { useRow } from '../rows';
import { useMe } from '../session';

/** The changes of stage that this user may make to a record now. */
export function useTransitions(siteId: string, record: ItemRecord | null | undefined): Step[] {
  const { role } = useMe();
  const allowed = useCan('record.stage', siteId);
  const workflow = useRow(SHARED, 'workflows', record?.workflowId);
  if (!allowed || !workflow || record?.status !== 'submitted' || record.deleted) return [];
  return stepsFor(workflow, record.stage, role);
}
