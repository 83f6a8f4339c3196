import { Type } from '@sinclair/typebox';

import { siteWriters } from '../access/permissions';
import { defineCommand, refuse } from '../commands/define';
import { withEdits } from '../merge/cells';
import { reportClashes } from '../merge/conflicts';
import { merge } from '../merge/merge';
import { Edits } from '../merge/model';
import { Id, Nullable, Shape } from '../schema/primitives';
import { schemaProblem } from '../schema/validator';
import { assigneeIn } from './assignees';
import { aboutIssue, issueIn, saveIssue } from './issueIn';
import { IssueValues } from './model';
import { addedPhotos, issueCellLabel, issueCellText } from './wording';

export const editIssue = defineCommand({
  scope: 'site',
  schema: Shape({
    issueId: Id,
    /** Only saves the server a fetch for each issue when many are assigned at once. */
    itemId: Type.Optional(Nullable(Id)),
    edits: Edits,
  }),
  allow: siteWriters,
  ...aboutIssue('Issue edited'),
  reads: ({ itemId }) => (itemId ? [['items', itemId]] : []),
  apply(docs, payload, context) {
    const issue = issueIn(docs, payload.issueId);
    // Checked as if every edit won, because a losing value is kept too.
    const wanted = withEdits(issue.values, payload.edits);
    const problem = schemaProblem(IssueValues, wanted);
    if (problem) refuse(problem);
    const edits = payload.edits.map((edit) =>
      edit.field === 'assignee' && wanted.assignee
        ? { ...edit, value: assigneeIn(docs, context.scope, wanted.assignee.id) }
        : edit,
    );

    const { values, stamps, changes, clashes } = merge(issue, edits, context.stamp);
    const edited = { ...issue, values, stamps };
    if (changes.length + clashes.length === 0) return docs.put('issues', edited);
    reportClashes(docs, context, clashes, {
      cause: 'bothChanged',
      subject: ['issues', issue.id],
      itemId: issue.itemId,
      title: (cell) => `${values.title} · ${issueCellLabel(cell)}`,
      text: issueCellText,
    });
    saveIssue(docs, edited, {
      action: 'issue.edit',
      title: `Issue edited · ${values.title}`,
      changes,
      ...(clashes.length > 0 && { clashes }),
      detail: { photos: addedPhotos(changes) },
    });
  },
});
