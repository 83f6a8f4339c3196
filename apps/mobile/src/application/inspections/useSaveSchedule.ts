import { changesBetween } from '@emberseal/domain/history/changesBetween';
import type { Inspection } from '@emberseal/domain/inspections/model';
import type { Schedule } from '@emberseal/domain/inspections/scheduling';

import { useCommands } from '../commands';

/** Schedules an inspection or, given one, sends only what has changed in it. */
export function useSaveSchedule(inspection?: Inspection) {
  const { run, newId } = useCommands();

  return async (siteId: string, schedule: Schedule) => {
    if (inspection) {
      const changed = changesBetween<Schedule>(inspection, schedule).map(({ field, to }) => [
        field,
        to,
      ]);
      await run('inspection.edit', siteId, {
        inspectionId: inspection.id,
        ...Object.fromEntries(changed),
      });
    } else {
      await run('inspection.schedule', siteId, { inspectionId: newId(), ...schedule });
    }
  };
}
