import { useMemo } from 'react';

import {
  UNASSIGNED,
  UNRESOLVED,
  type IssueEntry,
  type IssueFilters,
} from '@emberseal/domain/issues/log';
import { PROGRESS_NAMES } from '@emberseal/domain/issues/wording';
import { compareText } from '@emberseal/domain/text/compareText';

import { useMe } from '../../application/session';
import { Filters } from '../Filters';
import { SEVERITY_OPTIONS } from './issueLooks';

const STATUS_OPTIONS = [
  { value: UNRESOLVED, label: 'Not closed' },
  ...Object.entries(PROGRESS_NAMES).map(([value, label]) => ({ value, label })),
];

type Props = Readonly<{
  all: readonly IssueEntry[] | undefined;
  filters: IssueFilters;
  onFilter: (change: IssueFilters) => void;
}>;

/** The filters that the log and its reports share, for a `ChipRow`. */
export function IssueChips({ all, filters, onFilter }: Props) {
  const assignees = useAssigneeOptions(all);
  return (
    <Filters
      values={filters}
      onChange={onFilter}
      offered={[
        { name: 'severity', label: 'Severity', options: SEVERITY_OPTIONS },
        { name: 'status', label: 'Status', options: STATUS_OPTIONS },
        { name: 'assigneeId', label: 'Assignee', options: assignees },
        { name: 'overdue', label: 'Overdue' },
      ]}
    />
  );
}

/** Taken from the issues themselves, because a viewer cannot list the organisation's people. */
function useAssigneeOptions(all: Props['all']) {
  const me = useMe();
  return useMemo(() => {
    const others = new Map<string, string>();
    for (const { assignee } of all ?? []) if (assignee) others.set(assignee.id, assignee.name);
    others.delete(me.id);
    return [
      { value: me.id, label: 'Me' },
      { value: UNASSIGNED, label: 'Unassigned' },
      ...[...others]
        .map(([value, label]) => ({ value, label }))
        .sort((a, b) => compareText(a.label, b.label)),
    ];
  }, [all, me.id]);
}
