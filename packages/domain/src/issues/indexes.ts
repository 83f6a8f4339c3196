import { defineIndex, defineTally } from '../indexes/define';
import { fold } from '../search/matching';
import type { Issue, Severity } from './model';
import { progressOf } from './progress';

export const OPEN_ISSUES = 'issues:open';
export const READY_ISSUES = 'issues:ready';
/** Critical, with no work started. */
export const NEW_CRITICAL_ISSUES = 'issues:newCritical';

export const assignedTally = (userId: string) => `issues:for:${userId}`;

/** Followed by the due date. */
export const dueIssuesTally = (severity: Severity) => `issues:${severity}:`;

export const issueIndexes = {
  issues: defineIndex('issues', ({ values, ...issue }) => ({
    title: values.title,
    severity: values.severity,
    assignee: values.assignee,
    dueDate: values.dueDate,
    thumbnail: values.photos?.[0]?.thumbnail,
    text: fold([values.title, values.description, values.remedy, issue.itemNumber].join('\n')),
    status: issue.status,
    ready: issue.ready,
    itemId: issue.itemId,
    itemNumber: issue.itemNumber,
    createdAt: issue.createdAt,
    closedAt: issue.closedAt,
  })),
};

function talliesOf(issue: Issue): string[] {
  const { severity, assignee, dueDate } = issue.values;
  const progress = progressOf(issue);
  if (progress === 'closed') return [];
  return [
    OPEN_ISSUES,
    progress === 'ready' && READY_ISSUES,
    progress === 'open' && severity === 'critical' && NEW_CRITICAL_ISSUES,
    assignee && assignedTally(assignee.id),
    dueDate && dueIssuesTally(severity) + dueDate,
  ].filter((key) => typeof key === 'string');
}

export const issueTallies = [defineTally('issues', talliesOf)];
