import { useMemo } from 'react';

import { addDays } from '@emberseal/domain/calendar/dates';
import { DUE_DAYS } from '@emberseal/domain/inspections/agenda';
import { dueInspectionsTally } from '@emberseal/domain/inspections/indexes';

import { useClock } from '../commands';
import { useLaggingSummaries } from '../rows';
import { useMe } from '../session';
import { countDueBy } from '../sites/tallies';

/** My teams' unfinished inspections, from the start-up tallies. `due` includes the overdue. */
export function useInspectionWork(): { due: number; overdue: number } {
  const { teamIds } = useMe();
  const summaries = useLaggingSummaries();
  const today = useClock().today();
  return useMemo(() => {
    const dueBy = (day: string) =>
      teamIds.reduce((sum, id) => sum + countDueBy(summaries, dueInspectionsTally(id), day), 0);
    return { due: dueBy(addDays(today, DUE_DAYS)), overdue: dueBy(addDays(today, -1)) };
  }, [summaries, teamIds, today]);
}
