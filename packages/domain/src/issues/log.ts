import type { IndexEntry } from '../indexes/registry';
import { ascending } from '../lists/sortedBy';
import { filtering, sorting, type Steps } from '../lists/steps';
import { fold } from '../search/matching';
import { preparingSearch } from '../search/preparingSearch';
import type { Site } from '../sites/model';
import { SEVERITIES } from './model';
import { isOverdue, progressOf } from './progress';

export type IssueEntry = IndexEntry<'issues'>;

/** The status filter for everything but closed issues. */
export const UNRESOLVED = 'unresolved';
export const UNASSIGNED = 'nobody';

export interface IssueFilters {
  siteId?: string;
  severity?: string;
  status?: string;
  assigneeId?: string;
  overdue?: boolean;
}

const NEVER = '9999';

function hasStatus(entry: IssueEntry, status: string): boolean {
  return status === UNRESOLVED ? entry.status !== 'closed' : progressOf(entry) === status;
}

/** Unresolved issues come first, the worst and then the soonest due. Closed ones follow, newest first. */
function byUrgency(a: IssueEntry, b: IssueEntry): number {
  if (a.closedAt !== b.closedAt) return (b.closedAt ?? Infinity) - (a.closedAt ?? Infinity);
  if (a.severity !== b.severity) {
    return SEVERITIES.indexOf(a.severity) - SEVERITIES.indexOf(b.severity);
  }
  if (a.dueDate !== b.dueDate) return ascending(a.dueDate ?? NEVER, b.dueDate ?? NEVER);
  return a.createdAt - b.createdAt || ascending(a.id, b.id);
}

export function* filteredIssues(
  entries: readonly IssueEntry[],
  filters: Omit<IssueFilters, 'siteId'>,
  today: string,
): Steps<IssueEntry[]> {
  const { severity, status, assigneeId, overdue } = filters;
  const wanted = yield* filtering(
    entries,
    (entry) =>
      (!severity || entry.severity === severity) &&
      (!status || hasStatus(entry, status)) &&
      (!assigneeId || (entry.assignee?.id ?? UNASSIGNED) === assigneeId) &&
      (!overdue || isOverdue(entry, today)),
  );
  return yield* sorting(wanted, byUrgency);
}

/** Finds issues by their own words, their site's name and reference, and their item's records. */
export function* issueSearch(
  entries: readonly IssueEntry[],
  sites: readonly Pick<Site, 'id' | 'name' | 'reference'>[],
  answersOf: (itemId: string) => string | undefined,
) {
  const siteTexts = new Map(
    sites.map((site) => [site.id, fold(`${site.name}\n${site.reference}`)]),
  );
  return yield* preparingSearch(entries, ({ text, siteId, itemId }) =>
    [text, siteTexts.get(siteId), itemId && answersOf(itemId)].join('\n'),
  );
}
