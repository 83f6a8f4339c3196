import { isOutstanding } from '@emberseal/domain/inspections/indexes';
import type { Inspection } from '@emberseal/domain/inspections/model';

import { useCan, useCommands } from '../../application/commands';
import type { MenuAction } from '../../components/Menu';
import { notify } from '../../components/notices';
import { useGo } from '../../navigation/useGo';

/** What a manager may do to an inspection as a whole. Empty for anyone else. */
export function useManagerActions(siteId: string, inspection: Inspection): MenuAction[] {
  const go = useGo();
  const { run } = useCommands();
  const inspectionId = inspection.id;
  const reinstate = () => run('inspection.reinstate', siteId, { inspectionId });

  async function cancel() {
    await run('inspection.cancel', siteId, { inspectionId });
    notify('Inspection cancelled', { undo: reinstate });
  }

  if (!useCan('inspection.edit', siteId) || inspection.status === 'completed') return [];
  if (!isOutstanding(inspection))
    return [{ label: 'Reinstate', icon: 'restore', onPress: reinstate }];
  return [
    {
      label: 'Change details',
      icon: 'pencil-outline',
      onPress: () => go.to('ScheduleInspection', { siteId, inspectionId }),
    },
    { label: 'Cancel inspection', icon: 'cancel', danger: true, onPress: cancel },
  ];
}
