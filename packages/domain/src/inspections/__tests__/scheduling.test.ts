import { ann, AuditedSite, bob, manager } from '../../../../../test/support/AuditedSite';
import { SITE, TEAM } from '../../../../../test/support/World';
import { agendaGroupOf, inAgendaOrder } from '../agenda';
import { WHOLE_SITE } from '../model';

const inspectionId = 'audit';
const sample = { ...WHOLE_SITE, samplePercent: 10 };

test('a team that can only read the site is not given an inspection', () => {
  const site = new AuditedSite();
  site.put('teams', { id: 'client', name: 'Client' });
  site.put('sites', { ...site.get('sites', SITE), teams: { [TEAM]: 'write', client: 'read' } });
  expect(() => site.schedule('audit', { teamId: 'client' })).toThrow('Client needs write access');
  site.schedule('audit');
  expect(() => site.run(manager, 'inspection.edit', { inspectionId, teamId: 'client' })).toThrow(
    'Client needs write access',
  );
});

test.each([
  [{ extent: sample }, 'covers the whole site'],
  [{ repeatMonths: 3 }, 'Only a periodic inspection can repeat'],
  [
    { type: 'periodic' as const, extent: { ...WHOLE_SITE, buildingIds: ['elsewhere'] } },
    'does not belong',
  ],
  [{ dueDate: '2027-02-29' }, 'due date'],
])('a schedule of %j is refused', (details, reason) => {
  expect(() => new AuditedSite().schedule('audit', details)).toThrow(reason);
});

test('an inspector can neither change nor cancel an inspection', () => {
  const site = new AuditedSite().schedule('audit');
  expect(() => site.run(ann, 'inspection.cancel', { inspectionId })).toThrow('role');
  expect(() => site.run(ann, 'inspection.edit', { inspectionId, dueDate: '2028-01-01' })).toThrow(
    'role',
  );
});

test('once started, its date can move but its type cannot', () => {
  const site = new AuditedSite('a').schedule('audit', { type: 'periodic' }).start();
  site.run(manager, 'inspection.edit', { inspectionId, dueDate: '2027-03-01' });
  expect(site.inspection.dueDate).toBe('2027-03-01');
  expect(() =>
    site.run(manager, 'inspection.edit', { inspectionId, type: 'annual_audit' }),
  ).toThrow('has started');
});

test('an audit done offline while it was cancelled loses nothing, and finishes once reinstated', () => {
  const site = new AuditedSite('a').schedule('audit');
  site.run(manager, 'inspection.cancel', { inspectionId });
  site.start().give(ann, 'a', 'fail');
  expect([site.inspection.status, site.status('a')]).toEqual(['cancelled', 'defective']);
  expect(() => site.finish()).toThrow('was cancelled');

  site.run(manager, 'inspection.reinstate', { inspectionId });
  site.finish();
  expect(site.inspection).toMatchObject({ status: 'completed', counts: { fail: 1 } });
  expect(() => site.run(manager, 'inspection.cancel', { inspectionId })).toThrow('has finished');
});

test('two devices finishing a quarterly check schedule one repeat, three months after the due date', () => {
  const site = new AuditedSite('a').schedule('doors', {
    type: 'periodic',
    repeatMonths: 3,
    extent: sample,
  });
  site.start().give(ann, 'a', 'pass');
  const offline = site.fork();
  offline.run(bob, 'inspection.finish', { inspectionId: 'doors' }, { arrivedAt: null });
  site.finish();
  site.finish({}, bob);

  const [, repeat, ...more] = site.all('inspections');
  expect(more).toEqual([]);
  expect(repeat).toMatchObject({
    status: 'scheduled',
    dueDate: '2027-04-30',
    extent: sample,
    marks: [],
  });
  expect(offline.all('inspections')[1]?.id).toBe(repeat?.id);
});

test('a repeat skips the rounds that a late finish has overtaken', () => {
  const site = new AuditedSite().schedule('doors', {
    type: 'periodic',
    repeatMonths: 3,
    dueDate: '2026-05-31',
  });
  site.start().finish();
  expect(site.all('inspections')[1]?.dueDate).toBe('2027-02-28');
});

test('the agenda groups by date, and puts my teams first', () => {
  const { inspection } = new AuditedSite().schedule('audit');
  const days = ['2026-12-01', '2027-01-31', '2027-02-01'];
  expect(days.map((today) => agendaGroupOf(inspection, today))).toEqual([
    'later',
    'due',
    'overdue',
  ]);

  const theirs = { ...inspection, id: 'theirs', teamId: 'other', dueDate: '2027-01-10' };
  const sooner = { ...inspection, id: 'sooner', dueDate: '2027-01-20' };
  expect(inAgendaOrder([theirs, inspection, sooner], [TEAM])).toEqual([sooner, inspection, theirs]);
});
