import { Type } from '@sinclair/typebox';

import { siteWriters } from '../access/permissions';
import { defineCommand, refuse } from '../commands/define';
import { inspectionIn } from '../inspections/inspectionIn';
import { Id, LongText, Shape } from '../schema/primitives';
import { aboutIssue, issueIn, saveIssue } from './issueIn';
import type { Issue } from './model';

/** Whoever looked last is believed, whichever of them syncs first. */
function judged(issue: Issue, ready: boolean, at: number): Issue {
  return issue.status === 'closed' || at < issue.judgedAt
    ? issue
    : { ...issue, ready, judgedAt: at };
}

export const noteIssue = defineCommand({
  scope: 'site',
  schema: Shape({ issueId: Id, note: LongText }),
  allow: siteWriters,
  ...aboutIssue('Note added'),
  apply(docs, { issueId, ...typed }) {
    const issue = issueIn(docs, issueId);
    const note = typed.note.trim() || refuse('The note cannot be empty.');
    saveIssue(docs, issue, { action: 'issue.note', title: `Note · ${issue.values.title}`, note });
  },
});

export const startWork = defineCommand({
  scope: 'site',
  schema: Shape({ issueId: Id }),
  allow: siteWriters,
  ...aboutIssue('Work started'),
  apply(docs, { issueId }) {
    const issue = issueIn(docs, issueId);
    if (issue.status !== 'open') return;
    const title = `Work started · ${issue.values.title}`;
    saveIssue(docs, { ...issue, status: 'in_progress' }, { action: 'issue.start', title });
  },
});

export const markReady = defineCommand({
  scope: 'site',
  schema: Shape({ issueId: Id, ready: Type.Boolean() }),
  allow: siteWriters,
  ...aboutIssue('Readiness changed'),
  apply(docs, { issueId, ready }, { stamp }) {
    const issue = issueIn(docs, issueId);
    if (issue.status === 'closed') return;
    saveIssue(docs, judged(issue, ready, stamp.at), {
      action: ready ? 'issue.ready' : 'issue.notReady',
      title: `${ready ? 'Ready to close' : 'Not ready to close'} · ${issue.values.title}`,
    });
  },
});

/** Finding a defect again never restarts its clock, so the due date stays. */
export const stillPresent = defineCommand({
  scope: 'site',
  schema: Shape({ issueId: Id, inspectionId: Id }),
  allow: siteWriters,
  ...aboutIssue('Still present'),
  reads: ({ inspectionId }) => [['inspections', inspectionId]],
  apply(docs, { issueId, inspectionId }, { stamp }) {
    const issue = issueIn(docs, issueId);
    const foundAgainIn = [...new Set([...issue.foundAgainIn, inspectionIn(docs, inspectionId).id])];
    saveIssue(
      docs,
      { ...judged(issue, false, stamp.at), foundAgainIn },
      {
        action: 'issue.stillPresent',
        title: `Still present · ${issue.values.title}`,
        inspectionId,
      },
    );
  },
});
