import { defineTally } from '../indexes/define';

export const OPEN_ISSUES = 'issues:open';

export const issueIndexes = {};

export const issueTallies = [
  defineTally('issues', (issue) => (issue.status === 'closed' ? [] : [OPEN_ISSUES])),
];
