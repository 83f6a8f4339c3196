import type { Static } from '@sinclair/typebox';

import { siteManagers, siteWriters } from '../access/permissions';
import { defineCommand, refuse } from '../commands/define';
import type { Stamp } from '../merge/model';
import { Id, LongText, Shape } from '../schema/primitives';
import { aboutIssue, issueIn, saveIssue } from './issueIn';
import { Photos, type Evidence, type Issue } from './model';

const Proof = Shape({ issueId: Id, note: LongText, photos: Photos });
type Proof = Static<typeof Proof>;

export const EVIDENCE_NEEDED = 'Add a resolution note or a photo.';

export function isEvidence({ note, photos }: Pick<Evidence, 'note' | 'photos'>): boolean {
  return note.trim() !== '' || photos.some(({ kind }) => kind === 'photo');
}

function withEvidence(issue: Issue, { note, photos }: Proof, { id, by, at }: Stamp): Issue {
  if (!isEvidence({ note, photos }) || at < (issue.reopenedAt ?? 0)) return issue;
  return { ...issue, evidence: [...issue.evidence, { id, note: note.trim(), photos, by, at }] };
}

const eventDetails = ({ note, photos }: Proof) => ({
  ...(note.trim() && { note: note.trim() }),
  detail: { photos },
});

export const addEvidence = defineCommand({
  scope: 'site',
  schema: Proof,
  allow: siteWriters,
  ...aboutIssue('Evidence added'),
  apply(docs, proof, { stamp }) {
    const issue = issueIn(docs, proof.issueId);
    if (!isEvidence(proof)) refuse(EVIDENCE_NEEDED);
    saveIssue(docs, withEvidence(issue, proof, stamp), {
      action: 'issue.evidence',
      title: `Evidence added · ${issue.values.title}`,
      ...eventDetails(proof),
    });
  },
});

/** Evidence that is already on the issue is enough. A second close only adds its own. */
export const closeIssue = defineCommand({
  scope: 'site',
  schema: Proof,
  allow: siteManagers,
  ...aboutIssue('Issue closed'),
  apply(docs, proof, context) {
    const { stamp } = context;
    const issue = withEvidence(issueIn(docs, proof.issueId), proof, stamp);
    if (issue.status === 'closed') {
      if (isEvidence(proof)) addEvidence.apply(docs, proof, context);
      return;
    }
    if (issue.reopenedAt !== null && issue.reopenedAt > stamp.at) {
      refuse('Someone reopened this issue after you closed it.');
    }
    if (issue.evidence.length === 0) refuse(EVIDENCE_NEEDED);
    saveIssue(
      docs,
      { ...issue, status: 'closed', ready: false, closedAt: stamp.at, closedBy: stamp.by },
      {
        action: 'issue.close',
        title: `Issue closed · ${issue.values.title}`,
        ...eventDetails(proof),
      },
    );
  },
});

/** The old evidence stays in history, but can never close the issue a second time. */
export const reopenIssue = defineCommand({
  scope: 'site',
  schema: Shape({ issueId: Id, reason: LongText }),
  allow: siteManagers,
  ...aboutIssue('Issue reopened'),
  apply(docs, { issueId, reason }, { stamp }) {
    const issue = issueIn(docs, issueId);
    if (issue.status !== 'closed') return;
    const note = reason.trim() || refuse('Say why the issue is being reopened.');
    saveIssue(
      docs,
      {
        ...issue,
        status: 'open',
        evidence: [],
        judgedAt: stamp.at,
        reopenedAt: stamp.at,
        closedAt: null,
        closedBy: null,
      },
      { action: 'issue.reopen', title: `Issue reopened · ${issue.values.title}`, note },
    );
  },
});
