import { addDays } from '@emberseal/domain/calendar/dates';
import {
  assignedTally,
  dueIssuesTally,
  NEW_CRITICAL_ISSUES,
  OPEN_ISSUES,
  READY_ISSUES,
} from '@emberseal/domain/issues/indexes';
import { UNRESOLVED } from '@emberseal/domain/issues/log';
import { SEVERITIES } from '@emberseal/domain/issues/model';
import { useMemo } from 'react';

import { useClock } from '../commands';
import { useLaggingSummaries } from '../rows';
import { useMe } from '../session';
import { countDueBy, totalOf } from '../sites/tallies';

/** Counts from the start-up tallies, each with the filters that open its list in the issue log. */
export function useIssueWork() {
  const me = useMe();
  const all = useLaggingSummaries();
  return useMemo(() => {
    const summaries = all.filter(({ site }) => !site.archived);
    const total = (key: string) => totalOf(summaries, [key]);
    return {
      open: { count: total(OPEN_ISSUES), params: { status: UNRESOLVED } },
      mine: {
        count: total(assignedTally(me.id)),
        params: { assigneeId: me.id, status: UNRESOLVED },
      },
      newCritical: {
        count: total(NEW_CRITICAL_ISSUES),
        params: { severity: 'critical', status: 'open' },
      },
      ready: { count: total(READY_ISSUES), params: { status: 'ready' } },
    };
  }, [all, me.id]);
}

export function useOverdueIssues() {
  const summaries = useLaggingSummaries();
  const yesterday = addDays(useClock().today(), -1);
  return SEVERITIES.map((severity) => ({
    severity,
    count: countDueBy(summaries, dueIssuesTally(severity), yesterday),
    params: { severity, overdue: true },
  }));
}
