import type { ItemRecord } from '../records/model';
import type { Issue, IssueValues } from './model';

/** An issue's status as people see it: one that is marked ready says so. */
export type Progress = Issue['status'] | 'ready';

export function progressOf({ status, ready }: Pick<Issue, 'status' | 'ready'>): Progress {
  return status !== 'closed' && ready ? 'ready' : status;
}

export function isOverdue(
  { status, dueDate }: Pick<Issue, 'status'> & Pick<IssueValues, 'dueDate'>,
  today: string,
): boolean {
  return status !== 'closed' && dueDate !== undefined && dueDate < today;
}

/** Whether a record of the issue's item is new work, begun while the issue was open. */
export function isWorkOn(
  { createdAt: raisedAt, closedAt }: Pick<Issue, 'createdAt' | 'closedAt'>,
  { follows, createdAt }: Pick<ItemRecord, 'follows' | 'createdAt'>,
): boolean {
  return follows?.kind === 'work' && createdAt > raisedAt && createdAt <= (closedAt ?? Infinity);
}

/** Whether an inspection raised the issue, or found it still present. */
export function isFoundIn(issue: Issue, inspectionId: string): boolean {
  return issue.inspectionId === inspectionId || issue.foundAgainIn.includes(inspectionId);
}
