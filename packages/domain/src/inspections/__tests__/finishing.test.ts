import { ann, AuditedSite, bob, manager } from '../../../../../test/support/AuditedSite';
import { SITE } from '../../../../../test/support/World';
import { DAY } from '../../calendar/dates';

const inspectionId = 'audit';

const remove = (site: AuditedSite, itemId: string) =>
  site.run(manager, 'record.delete', { itemId, recordId: `${itemId}-record`, reason: 'Twice' });

function passed(...itemIds: string[]) {
  const site = new AuditedSite(...itemIds).schedule('audit').start();
  site.give(ann, 'a', 'pass');
  return site;
}

test('two offline starts make one checklist, and keep the results so far', () => {
  const site = new AuditedSite('a', 'b', 'c').schedule('audit').start(['a', 'b']);
  site.give(ann, 'b', 'pass');
  site.start(['c', 'b', 'a'], bob);
  expect(site.all('checklists')).toMatchObject([{ itemIds: ['a', 'b', 'c'] }]);
  expect(site.inspection.counts).toMatchObject({ pass: 1, pending: 2 });
});

test('a result finds its item although another start put it on a different page', () => {
  const site = new AuditedSite('a').schedule('audit');
  site
    .start(
      Array.from({ length: 1000 }, (_, index) => `other-${index}`),
      bob,
    )
    .start(['a']);
  site.give(ann, 'a', 'pass', { page: 0 });
  expect(site.all('checklists').map(({ itemIds }) => itemIds.length)).toEqual([1000, 1]);
  expect(site.inspection.counts).toMatchObject({ pass: 1, pending: 1000 });
});

test('it does not finish with an item pending, even one found on the way', () => {
  const site = passed('a');
  site.record('found');
  site.run(bob, 'inspection.add', { inspectionId, itemIds: ['found'] });
  expect(() => site.finish()).toThrow('1 item pending');
  expect(site.get('sites', SITE).nextAuditDate).toBeNull();
});

test('an empty annual audit cannot finish', () => {
  expect(() => new AuditedSite().schedule('audit').start().finish()).toThrow('no items');
});

test('an annual audit that leaves items out cannot finish, however its list is padded', () => {
  const site = new AuditedSite('a', 'b').schedule('audit').start(['a', 'invented']);
  site.give(ann, 'a', 'pass');
  expect(() => site.finish()).toThrow('lacks 1 item');
  site.give(ann, 'b', 'pass');
  site.finish();
  expect(site.get('sites', SITE).lastAudit).toMatchObject({ seen: 2, total: 2 });
});

test('items deleted, followed up or recorded meanwhile never leave it stuck', () => {
  const site = passed('a', 'deleted', 'repaired');
  remove(site, 'deleted');
  site.approve('repaired');
  site.followUp('repaired');
  site.record('new');
  site.give(ann, 'repaired', 'not_accessible');
  site.finish();
  expect(site.get('sites', SITE).lastAudit).toMatchObject({ seen: 1, total: 2 });
});

test('a drop takes off only the items that have really gone', () => {
  const site = passed('a', 'b', 'c');
  remove(site, 'a');
  remove(site, 'b');
  site.run(ann, 'inspection.drop', { inspectionId, itemIds: ['a', 'b', 'c'] });
  site.give(bob, 'b', 'pass');
  expect(site.inspection.counts).toEqual({ pass: 0, fail: 0, not_accessible: 0, pending: 1 });
});

test('a finished audit keeps its figures when a start arrives late or an item is deleted', () => {
  const site = passed('a');
  site.finish();
  site.record('b');
  site.start(['a', 'b'], bob);
  remove(site, 'a');
  expect(site.summary).toMatchObject({
    coverage: { seen: 1, total: 1 },
    lines: [{ item: { id: 'a' } }],
  });
});

test.each([
  ['an ordinary day', '2027-03-10T12:00Z', '2028-03-10'],
  ['29 February', '2028-02-29T12:00Z', '2029-02-28'],
  ['a summer night, past midnight in London', '2027-08-26T23:15Z', '2028-08-27'],
])('an audit finished offline on %s is next due 12 months on', (_, finished, nextAuditDate) => {
  const site = passed('a');
  site.now = Date.parse('2028-03-20T09:00Z');
  site.finish({ at: Date.parse(finished) });
  expect(site.get('sites', SITE).nextAuditDate).toBe(nextAuditDate);
  expect(site.inspection.completedAt).toBe(Date.parse(finished));
});

test('an audit that syncs after a later one leaves the date alone', () => {
  const site = passed('a');
  const at = site.now;
  site.now = Date.parse('2027-02-01T09:00Z');
  site.schedule('later').start().give(bob, 'a', 'pass');
  site.finish();
  site.run(ann, 'inspection.finish', { inspectionId }, { at });
  expect(site.get('inspections', inspectionId).status).toBe('completed');
  expect(site.get('sites', SITE)).toMatchObject({
    nextAuditDate: '2028-02-01',
    lastAudit: { inspectionId: 'later' },
  });
});

test('other inspections leave the audit date alone', () => {
  const site = new AuditedSite('a').schedule('doors', { type: 'periodic' }).start();
  site.give(ann, 'a', 'pass');
  site.finish();
  expect(site.get('sites', SITE)).toMatchObject({ nextAuditDate: null, lastAudit: null });
});

test('an audit done offline finishes though colleagues added items, and says how many it lacks', () => {
  const site = new AuditedSite('a').schedule('audit');
  site.record('added');
  site.run(ann, 'inspection.start', { inspectionId, page: 0, itemIds: ['a'], seenItems: 1 });
  site.give(ann, 'a', 'pass');
  site.finish();
  expect(site.get('sites', SITE).nextAuditDate).toBe('2028-01-08');
  expect(site.all('events').find(({ action }) => action === 'site.audited')?.note).toBe(
    'The site has 1 item that the checklist did not list.',
  );
});

describe('an audit begun on a phone that had missed yesterday’s seal', () => {
  function begun(...known: string[]) {
    const site = new AuditedSite(...known, 'missed').schedule('audit');
    site.now += DAY;
    const start = { inspectionId, page: 0, itemIds: known, seenItems: known.length };
    site.run(ann, 'inspection.start', start);
    site.give(ann, 'a', 'pass');
    return site;
  }

  test('finishes only once that seal has a result, and is owed none for today’s', () => {
    const site = begun('a');
    site.record('today');
    expect(() => site.finish()).toThrow('lacks 1 item');
    site.give(ann, 'missed', 'pass');
    site.finish();
    expect(site.get('sites', SITE).lastAudit).toMatchObject({ seen: 2, total: 2 });
  });

  test('cannot make up the number with seals that were found on the way, or have gone', () => {
    const site = begun('a', 'gone');
    for (const itemId of ['found', 'added', 'twice']) site.record(itemId);
    site.run(ann, 'inspection.add', { inspectionId, itemIds: ['added', 'twice'] });
    for (const itemId of ['found', 'added']) site.give(ann, itemId, 'pass');
    for (const itemId of ['gone', 'twice']) remove(site, itemId);
    expect(() => site.finish()).toThrow('lacks 1 item');
  });

  test('still finishes if release 1.0 began it', () => {
    const site = begun('a');
    site.put('inspections', { ...site.inspection, newcomers: undefined });
    site.finish();
    expect(site.inspection.status).toBe('completed');
  });
});
