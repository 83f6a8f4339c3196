import { aboutRow } from '../commands/aboutRow';
import { refuse, type Documents, type RowReader } from '../commands/define';
import type { Happening } from '../history/model';
import { afterIssueClosed } from '../inspections/results/fails';
import { itemIn } from '../items/itemIn';
import { saveItem } from '../items/saveItem';
import type { Issue } from './model';

export function issueIn(docs: RowReader, issueId: string): Issue {
  return docs.get('issues', issueId) ?? refuse('That issue is not on this site.');
}

/** Stores an issue, keeps its item in step, and logs the event on that item where there is one. */
export function saveIssue(docs: Documents, issue: Issue, said: Happening): void {
  const happening = { ...said, issueId: issue.id };
  docs.put('issues', issue);
  if (!issue.itemId) return docs.log(['issues', issue.id], happening);

  let item = itemIn(docs, issue.itemId);
  const wasOpen = item.openIssueIds.includes(issue.id);
  if (issue.closedAt === null && !wasOpen) {
    item = { ...item, openIssueIds: [...item.openIssueIds, issue.id] };
  } else if (issue.closedAt !== null && wasOpen) {
    const openIssueIds = item.openIssueIds.filter((id) => id !== issue.id);
    item = afterIssueClosed({ ...item, openIssueIds }, issue, issue.closedAt);
  }
  saveItem(docs, item, happening);
}

export const aboutIssue = aboutRow(
  'issues',
  'issueId',
  (docs, id) => issueIn(docs, id).values.title,
);
