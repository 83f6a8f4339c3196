import { ann, AuditedSite, bob, manager } from '../../../../../test/support/AuditedSite';
import { photoNamed } from '../../../../../test/support/forms';
import { person, TEAM } from '../../../../../test/support/World';
import { failOwedAnIssue } from '../../inspections/results/fails';
import { editsBetween } from '../../merge/cells';
import { CENSUS } from '../../sites/model';
import type { IssueValues } from '../model';
import { starterDefectRequests } from '../starters';
import { dueDateFor } from '../suggested';

const issueId = 'gap';

function raised() {
  const site = new AuditedSite('a');
  site.raise(issueId, { itemId: 'a' });
  const showing = site.get('issues', issueId);
  const edit = (who: typeof ann, change: Partial<IssueValues>, when = {}) =>
    site.run(
      who,
      'issue.edit',
      { issueId, edits: editsBetween(showing, { ...showing.values, ...change }) },
      when,
    );
  return { site, edit, issue: () => site.get('issues', issueId) };
}

test('an item is defective from when its issue is raised until it is closed, and again if reopened', () => {
  const { site, issue } = raised();
  expect(site.status('a')).toBe('defective');
  site.run(ann, 'issue.start', { issueId });
  expect(issue().status).toBe('in_progress');
  site.close(issueId);
  expect([issue().status, issue().closedAt, site.status('a')]).toEqual([
    'closed',
    site.now,
    'inProgress',
  ]);
  site.run(manager, 'issue.reopen', { issueId, reason: 'Far face missed' });
  expect([issue().closedAt, site.status('a')]).toEqual([null, 'defective']);

  const events = site.all('events').filter((event) => event.issueId && event.subjectId === 'a');
  expect(events.map(({ action }) => action)).toEqual([
    'issue.raise',
    'issue.start',
    'issue.close',
    'issue.reopen',
  ]);
});

describe('closing', () => {
  test('needs a manager, and a note or a photo: spaces are no note', () => {
    const { site, issue } = raised();
    expect(() => site.close(issueId, ' \n\u00a0')).toThrow('resolution note or a photo');
    const proof = { issueId, note: '', photos: [photoNamed('after')] };
    expect(() => site.run(ann, 'issue.close', proof)).toThrow('role');
    site.run(manager, 'issue.close', proof);
    expect(issue().status).toBe('closed');
    expect(() => site.run(ann, 'issue.reopen', { issueId, reason: 'No' })).toThrow('role');
  });

  test('takes an inspector’s evidence, but not a photo of the defect or evidence from before a reopening', () => {
    const { site, edit } = raised();
    edit(ann, { photos: [photoNamed('defect')] });
    site.run(ann, 'issue.ready', { issueId, ready: true });
    expect(() => site.close(issueId, '')).toThrow('resolution note');
    site.run(ann, 'issue.evidence', { issueId, note: 'Resealed', photos: [] });
    site.close(issueId, '');
    site.run(manager, 'issue.reopen', { issueId, reason: 'Cracked again' });
    expect(() => site.close(issueId, '')).toThrow('resolution note');
  });

  test('twice keeps the first date and both notes, and late work does not reopen it', () => {
    const { site, issue } = raised();
    site.close(issueId);
    const closedAt = site.now;
    site.close(issueId, 'Checked too');
    site.run(ann, 'issue.start', { issueId });
    site.run(ann, 'issue.ready', { issueId, ready: true });
    expect(issue()).toMatchObject({
      status: 'closed',
      ready: false,
      closedAt,
      evidence: [{}, { note: 'Checked too' }],
    });
  });

  test('offline, before someone else closed and reopened it, is refused', () => {
    const { site } = raised();
    const at = site.now + 1;
    site.close(issueId);
    site.run(manager, 'issue.reopen', { issueId, reason: 'Cracked again' });
    expect(() => site.close(issueId, 'Done', { at })).toThrow('reopened');
  });
});

test('edits merge by field: the later wins, the other is listed, and both photos stay', () => {
  const { site, edit, issue } = raised();
  const at = site.now + 1;
  edit(bob, { severity: 'critical', photos: [photoNamed('one')] });
  edit(
    ann,
    { severity: 'low', description: 'Above the door', photos: [photoNamed('two')] },
    { at },
  );
  expect(issue().values).toMatchObject({
    severity: 'critical',
    description: 'Above the door',
    photos: [{ id: 'one' }, { id: 'two' }],
  });
  expect(site.all('conflicts')).toMatchObject([
    { title: 'Gap · Severity', kept: { text: 'Critical' }, lost: { text: 'Low' } },
  ]);
});

test('an edit cannot empty the title, set the status or come from a viewer', () => {
  const { site, edit } = raised();
  expect(() => edit(ann, { title: ' ' })).toThrow('title cannot be empty');
  expect(() => edit(person('viewer'), { title: 'Mine' })).toThrow('role');
  const edits = [{ field: 'status', value: 'closed', seen: null }];
  expect(() => site.run(ann, 'issue.edit', { issueId, edits })).toThrow('not in a form');
});

test('only an active person who reaches the site can be assigned, under their real name', () => {
  const { site, edit, issue } = raised();
  const assign = (user: { teamIds: string[]; active: boolean }) => {
    site.put('users', {
      id: 'cy',
      name: 'Cy',
      email: 'cy@example.test',
      role: 'inspector',
      ...user,
    });
    edit(ann, { assignee: { id: 'cy', name: 'Someone else' } });
  };
  expect(() => assign({ teamIds: ['other'], active: true })).toThrow('Cy does not have access');
  expect(() => assign({ teamIds: [TEAM], active: false })).toThrow('Cy does not have access');
  assign({ teamIds: [TEAM], active: true });
  expect(issue().values.assignee).toEqual({ id: 'cy', name: 'Cy' });
});

describe('Still present', () => {
  const sighting = { issueId, inspectionId: 'audit' };

  test('keeps the clock, outweighs an earlier word that it was fixed, and ties the fail to the issue', () => {
    const { site, issue } = raised();
    const { createdAt, values } = issue();
    const at = site.now + 1;
    site.schedule('audit').start().give(ann, 'a', 'fail');
    site.run(ann, 'issue.stillPresent', sighting);
    site.run(bob, 'issue.ready', { issueId, ready: true }, { at });
    expect(issue()).toMatchObject({ createdAt, values, ready: false });
    site.close(issueId);
    expect(site.status('a')).toBe('inProgress');
  });

  test('found after a manager closed the issue offline leaves the item defective', () => {
    const { site } = raised();
    const at = site.now + 1;
    site.schedule('audit').start().give(ann, 'a', 'fail');
    site.run(ann, 'issue.stillPresent', sighting);
    site.close(issueId, 'Resealed', { at });
    expect(site.status('a')).toBe('defective');
  });
});

test('a defect pinned on an audit is an item with no record, which its repair keeps', () => {
  const site = new AuditedSite().schedule('audit').start();
  const item = {
    itemId: 'hole',
    number: 'K7-0001',
    labelCode: null,
    buildingId: null,
    level: '',
    pin: null,
  };
  const values = { title: 'Unsealed penetration', severity: 'critical' } as const;
  site.run(ann, 'issue.pin', { ...item, issueId, inspectionId: 'audit', values });
  expect(site.get('items', 'hole')).toMatchObject({ current: null, openIssueIds: [issueId] });
  expect([site.get(...CENSUS).auditable, site.summary.newlyFailed.length]).toEqual([1, 1]);

  site.followUp('hole');
  site.close(issueId);
  expect([site.get('items', 'hole').number, site.status('hole')]).toEqual([
    'K7-0001',
    'inProgress',
  ]);
});

test('an issue on the site as a whole keeps its own history, and names only this site’s rows', () => {
  const site = new AuditedSite();
  expect(() => site.raise(issueId, { itemId: 'elsewhere' })).toThrow('not on this site');
  expect(() => site.raise(issueId, { inspectionId: 'elsewhere' })).toThrow('not on this site');
  site.raise(issueId);
  expect(() => site.raise(issueId)).toThrow('already exists');
  site.run(ann, 'issue.note', { issueId, note: 'Told the site manager' });
  expect(site.get('issues', issueId).chain?.length).toBe(2);
});

test('a manager edits the defect library, which sets the due date', () => {
  const site = new AuditedSite();
  for (const { type, payload } of starterDefectRequests) site.run(manager, type, payload);
  expect(site.all('defects')).toHaveLength(19);
  const { id: defectId, ...defect } = site.get('defects', 'unsealed-penetration');
  expect(() => site.run(ann, 'defect.remove', { defectId })).toThrow('role');

  site.run(manager, 'defect.save', { ...defect, defectId, days: 2 });
  expect(dueDateFor('critical', site.get('defects', defectId), '2027-01-08')).toBe('2027-01-10');
  expect(dueDateFor('high', site.get('defects', defectId), '2027-01-08')).toBe('2027-02-07');
  site.run(manager, 'defect.remove', { defectId });
  expect(site.find('defects', defectId)).toBeNull();
});

test('evidence from before a reopening cannot close the issue again, however late it syncs', () => {
  const site = new AuditedSite();
  site.raise(issueId);
  const at = site.now;
  site.close(issueId);
  site.run(manager, 'issue.reopen', { issueId, reason: 'Cracked again' });
  site.run(ann, 'issue.evidence', { issueId, note: 'Resealed', photos: [] }, { at });
  expect(() => site.close(issueId, '')).toThrow('Add a resolution note');
});

test('an issue that is given the id of an item cannot write over that item’s history', () => {
  expect(() => new AuditedSite('a').raise('a')).toThrow('already has a history');
});

test('the first issue raised after a fail puts it right when closed, and a second is its own', () => {
  const site = new AuditedSite('a').schedule('audit').start();
  const owed = () => failOwedAnIssue(site.get('items', 'a'))?.inspectionId;
  site.give(ann, 'a', 'fail');
  site.raise(issueId, { itemId: 'a', inspectionId: owed() });
  expect(owed()).toBeUndefined();
  site.close(issueId);
  expect(site.status('a')).toBe('inProgress');
});
