import { ann, AuditedSite, manager } from '../../../../../test/support/AuditedSite';
import { photoNamed } from '../../../../../test/support/forms';
import { EVIDENCE_NEEDED } from '../resolving';

let site: AuditedSite;
const issue = () => site.get('issues', 'gap');
const reopen = (reason = 'Still open at the back') =>
  site.run(manager, 'issue.reopen', { issueId: 'gap', reason });

beforeEach(() => {
  site = new AuditedSite();
  site.raise('gap');
});

test('spaces are no evidence, but an installer’s photo lets a manager close without a word', () => {
  const blank = { issueId: 'gap', note: ' ', photos: [] };
  expect(() => site.run(ann, 'issue.evidence', blank)).toThrow(EVIDENCE_NEEDED);
  expect(() => site.close('gap', ' ')).toThrow(EVIDENCE_NEEDED);

  site.run(ann, 'issue.evidence', { ...blank, photos: [photoNamed('resealed')] });
  site.close('gap', '');
  expect(issue()).toMatchObject({ status: 'closed', evidence: [{ by: { id: ann.id } }] });
});

test('a second close adds its note, and leaves the time of the first', () => {
  site.close('gap');
  const { closedAt } = issue();
  site.close('gap', 'Checked both faces');
  site.close('gap', '');
  expect(issue()).toMatchObject({
    closedAt,
    evidence: [{ note: 'Resealed' }, { note: 'Checked both faces' }],
  });
});

test('reopening needs a reason, and the old evidence cannot close the issue again', () => {
  site.close('gap');
  expect(() => reopen(' ')).toThrow('Say why');
  reopen();
  expect(() => site.close('gap', '')).toThrow(EVIDENCE_NEEDED);
});

test('a close made offline does not undo a reopening that came after it', () => {
  site.close('gap');
  const at = site.now;
  reopen();
  expect(() => site.close('gap', 'Resealed', { at })).toThrow('Someone reopened this issue');
});

test('reopening an issue that is already open loses none of its evidence', () => {
  site.run(ann, 'issue.evidence', { issueId: 'gap', note: 'Resealed', photos: [] });
  reopen();
  expect(issue().evidence).toHaveLength(1);
});

test('an edit cannot leave an issue without a title, and one that changes nothing is not logged', () => {
  const retitle = (value: string | null) =>
    site.run(ann, 'issue.edit', { issueId: 'gap', edits: [{ field: 'title', value, seen: null }] });
  const events = site.all('events');
  expect(() => retitle(null)).toThrow('Nothing was given for the title.');
  retitle('Gap');
  expect(site.all('events')).toEqual(events);
});
