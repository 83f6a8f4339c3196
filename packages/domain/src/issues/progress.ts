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

/** Whether an inspection raised the issue, or found it still present. */
export function isFoundIn(issue: Issue, inspectionId: string): boolean {
  return issue.inspectionId === inspectionId || issue.foundAgainIn.includes(inspectionId);
}
