import { issueIndexes } from '@emberseal/domain/issues/indexes';
import {
  filteredIssues,
  UNASSIGNED,
  UNRESOLVED,
  type IssueFilters,
} from '@emberseal/domain/issues/log';
import type { Issue } from '@emberseal/domain/issues/model';
import { isOverdue } from '@emberseal/domain/issues/progress';
import { PROGRESS_NAMES, SEVERITY_NAMES } from '@emberseal/domain/issues/wording';
import { byId } from '@emberseal/domain/lists/keyBy';
import { atOnce } from '@emberseal/domain/lists/steps';
import { counted } from '@emberseal/domain/text/counting';
import { present } from '@emberseal/domain/lists/present';
import { dotted } from '@emberseal/domain/text/dotted';

import type { Source } from '../source';
import { dayOf, madeText, type Particular } from '../wording';

const NAMES: Partial<Record<string, string>> = {
  ...SEVERITY_NAMES,
  ...PROGRESS_NAMES,
  [UNRESOLVED]: 'Not closed',
  [UNASSIGNED]: 'Unassigned',
};

export const isOpen = ({ status }: Issue) => status !== 'closed';

export const isLate = (source: Source, { status, values }: Issue) =>
  isOverdue({ status, dueDate: values.dueDate }, dayOf(source, source.now));

/** As the issue log would filter and order them. */
export function chooseIssues<One extends Issue>(
  source: Source,
  issues: readonly One[],
  filters: IssueFilters = {},
) {
  const issuesById = byId(issues);
  const entries = issues.flatMap((issue) => {
    const entry = issueIndexes.issues.of(issue);
    return entry ? { ...entry, id: issue.id, siteId: source.site.id } : [];
  });
  const chosen = atOnce(filteredIssues(entries, filters, dayOf(source, source.now)));
  return chosen.flatMap(({ id }) => issuesById.get(id) ?? []);
}

export const openDefects = (source: Source) => chooseIssues(source, source.issues.filter(isOpen));

export function issueParticulars(
  source: Source,
  { severity = '', status = '', assigneeId = '', overdue }: IssueFilters,
  { all, chosen }: Record<'all' | 'chosen', readonly Issue[]>,
): Particular[] {
  const assignee = all.find(({ values }) => values.assignee?.id === assigneeId)?.values.assignee;
  const person = assignee?.name ?? NAMES[assigneeId];
  const covers = dotted(NAMES[severity], NAMES[status], person, overdue && 'Overdue');
  const hidden = all.filter(isOpen).length - chosen.filter(isOpen).length;
  return present<Particular>([
    ['Made by', madeText(source)],
    ['Covers', covers || 'Every issue'],
    hidden > 0 && ['Left out', `${counted(hidden, 'open issue')} outside these filters`],
  ]);
}
