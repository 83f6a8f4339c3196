import { ann, AuditedSite, bob } from '../../../../../test/support/AuditedSite';
import { person } from '../../../../../test/support/World';
import type { Verdict } from '../model';

const started = () => new AuditedSite('a', 'b').schedule('audit').start();

/** Ann and then Bob judge one item offline. Gives the site after each order of arrival. */
function inBothOrders(first: Verdict, second: Verdict): AuditedSite[] {
  return [false, true].map((reversed) => {
    const site = started();
    const { now } = site;
    const arrivals = [
      () => site.give(ann, 'a', first, { at: now + 1 }),
      () => site.give(bob, 'a', second, { at: now + 2 }),
    ];
    for (const arrive of reversed ? arrivals.reverse() : arrivals) arrive();
    return site;
  });
}

test('a pass is counted, verifies the item and joins its history', () => {
  const site = started();
  site.give(ann, 'a', 'pass');
  expect(site.inspection.counts).toEqual({ pass: 1, fail: 0, not_accessible: 0, pending: 1 });
  expect(site.get('items', 'a')).toMatchObject({ verified: true, lastResult: { verdict: 'pass' } });
  expect(site.all('events').at(-1)).toMatchObject({ subjectId: 'a', title: 'Passed annual audit' });
});

test('a result needs a writer, a start, an item of the site and, if not accessible, a reason', () => {
  const site = new AuditedSite('a').schedule('audit');
  expect(() => site.give(ann, 'a', 'pass')).toThrow('has not been started');
  site.start(['a', 'stranger']);
  expect(() => site.give(person('viewer'), 'a', 'pass')).toThrow('role');
  expect(() => site.give(ann, 'stranger', 'pass')).toThrow('not on this site');
  expect(() => site.give(ann, 'a', 'not_accessible', { reason: '  ' })).toThrow('Say why');
});

test.each<[Verdict, Verdict, Verdict]>([
  ['pass', 'fail', 'fail'],
  ['fail', 'pass', 'pass'],
  ['pass', 'not_accessible', 'pass'],
  ['fail', 'not_accessible', 'fail'],
  ['not_accessible', 'pass', 'pass'],
])('%s and then %s on two devices gives %s, whichever syncs first', (first, second, verdict) => {
  for (const site of inBothOrders(first, second)) {
    expect(site.result('a').values).toEqual({ verdict });
    expect(site.inspection.counts).toEqual({
      pass: 0,
      fail: 0,
      not_accessible: 0,
      pending: 1,
      [verdict]: 1,
    });
    expect(site.all('conflicts')).toMatchObject([{ kept: { value: verdict } }]);
    expect(site.status('a') === 'defective').toBe([first, second].includes('fail'));
  }
});

test('two devices that agree make one result and no conflict', () => {
  for (const site of inBothOrders('pass', 'pass')) {
    expect([site.inspection.counts.pass, site.all('conflicts')]).toEqual([1, []]);
  }
});

test('Not accessible replaces a device’s own pass, but never another’s even when it was seen', () => {
  const site = started();
  const seen = site.give(ann, 'a', 'pass');
  site.give(bob, 'a', 'not_accessible', { seen });
  expect(site.result('a').values.verdict).toBe('pass');
  site.give(ann, 'a', 'not_accessible', { seen });
  expect(site.result('a').values).toEqual({ verdict: 'not_accessible', reason: 'Locked' });
  expect(site.get('items', 'a').verified).toBe(false);
});

describe('a fail is put right', () => {
  test('by a pass from someone who has seen it, and Undo brings it back', () => {
    const site = started();
    const fail = site.give(ann, 'a', 'fail');
    site.give(bob, 'a', 'pass', { seen: fail, seenFails: [fail] });
    expect([site.status('a'), site.all('conflicts')]).toEqual(['inProgress', []]);
    site.undo(bob, 'a', 'pass');
    expect([site.status('a'), site.result('a').values.verdict]).toEqual(['defective', 'fail']);
  });

  test('by closing its issue, but not by closing an unrelated one', () => {
    const site = started();
    site.give(ann, 'a', 'fail');
    site.raise('label', { itemId: 'a' });
    site.close('label');
    expect(site.status('a')).toBe('defective');
    site.raise('gap', { itemId: 'a', inspectionId: 'audit' });
    site.close('gap');
    expect(site.status('a')).toBe('inProgress');
  });

  test('by an approved repair, but not by approving the installation or a check', () => {
    const site = started();
    site.give(ann, 'a', 'fail');
    site.approve('a');
    site.followUp('a', 'door_1');
    site.approve('a');
    site.followUp('a');
    expect(site.status('a')).toBe('defective');
    site.approve('a');
    expect(site.status('a')).toBe('approved');
  });

  test('not by approving work that was done before it was found', () => {
    const site = started();
    site.approve('a');
    site.followUp('a');
    site.give(ann, 'a', 'fail');
    site.approve('a');
    expect(site.status('a')).toBe('defective');
  });
});

describe('Undo', () => {
  test.each<Verdict>(['pass', 'fail', 'not_accessible'])(
    'of %s leaves the item as it was',
    (verdict) => {
      const site = started();
      const [{ chain: _chain, ...item }, inspection] = [site.get('items', 'a'), site.inspection];
      site.give(ann, 'a', verdict);
      site.undo(ann, 'a', verdict);
      expect(site.get('items', 'a')).toMatchObject(item);
      expect(site.inspection).toEqual(inspection);
    },
  );

  test('of a slip on one device leaves the pass that another gave', () => {
    const site = started();
    site.give(ann, 'a', 'pass');
    site.give(bob, 'a', 'fail');
    site.undo(bob, 'a', 'fail');
    expect([site.result('a').values.verdict, site.status('a')]).toEqual(['pass', 'inProgress']);
    expect(() => site.undo(bob, 'a', 'pass')).toThrow('no result of yours');
  });
});

test('a fail that arrives after the finish counts for the item, as a dated addendum', () => {
  const site = started();
  const at = site.now + 1;
  site.give(ann, 'a', 'pass');
  site.give(ann, 'b', 'pass');
  site.finish();
  const finished = site.inspection;

  site.give(bob, 'a', 'fail', { at });
  expect(site.inspection).toEqual(finished);
  expect([site.result('a').values.verdict, site.status('a')]).toEqual(['pass', 'defective']);
  expect(site.summary.addenda).toMatchObject([
    { item: { id: 'a' }, verdict: 'fail', at, arrivedAt: site.now },
  ]);
});

test('last year’s result, synced after this year’s, does not become the last result', () => {
  const site = started();
  const at = site.now + 1;
  site.schedule('next').start().give(ann, 'a', 'pass');
  site.give(bob, 'a', 'not_accessible', { inspectionId: 'audit', at });
  expect(site.get('items', 'a')).toMatchObject({
    verified: true,
    lastResult: { inspectionId: 'next' },
  });
});

test('notes merge beside the verdict, and cannot set one', () => {
  const site = started();
  const note = (who: typeof ann, field: string, value: unknown) =>
    site.run(who, 'result.note', {
      inspectionId: 'audit',
      itemId: 'a',
      edits: [{ field, value, seen: null }],
    });
  note(ann, 'note', 'Dusty');
  site.give(ann, 'a', 'pass');
  note(bob, 'note', 'Damp');
  expect(site.result('a').values).toEqual({ verdict: 'pass', note: 'Damp' });
  expect(site.all('conflicts')).toMatchObject([{ lost: { text: 'Dusty' } }]);
  expect(() => note(bob, 'verdict', 'fail')).toThrow('only a note and photos');
  expect(() => note(bob, 'note', 'x'.repeat(10_001))).toThrow('over 10,000 characters');
});

test('the summary compares with last time, and never counts the unreached as seen', () => {
  const site = new AuditedSite('fresh', 'still', 'mended', 'disputed');
  site.record('locked', 'Level 2');
  site.schedule('last').start();
  site.give(ann, 'still', 'fail');
  const fail = site.give(ann, 'mended', 'fail');

  site.schedule('audit').start();
  for (const itemId of ['fresh', 'still', 'disputed']) site.give(ann, itemId, 'fail');
  site.give(bob, 'disputed', 'pass');
  site.give(ann, 'mended', 'pass', { seenFails: [fail] });
  site.give(ann, 'locked', 'not_accessible');

  const only = (id: string) => [{ item: { id } }];
  expect(site.summary).toMatchObject({
    coverage: { seen: 4, total: 5 },
    floors: [
      { name: 'Level 2', counts: { pass: 0, not_accessible: 1 } },
      { name: 'No location', counts: { pass: 2, fail: 2 } },
    ],
    newlyFailed: only('fresh'),
    stillFailing: only('still'),
    putRight: only('mended'),
    disputed: only('disputed'),
    reasons: [{ reason: 'Locked', count: 1 }],
    inspectors: [{ id: 'ann' }, { id: 'bob' }],
  });
});

test('a malformed note is refused even where it would lose', () => {
  const site = started();
  const note = (value: unknown) => ({
    inspectionId: 'audit',
    itemId: 'a',
    edits: [{ field: 'note', value, seen: null }],
  });
  site.run(ann, 'result.note', note('Cracked'));
  expect(() => site.run(bob, 'result.note', note([]), { at: 1 })).toThrow('The note is not');
});

test('a pass in one inspection still stands after a result in another that began earlier', () => {
  const site = started();
  site.give(ann, 'a', 'not_accessible');
  site.schedule('doors', { type: 'periodic' }).start().give(bob, 'a', 'pass');
  site.give(ann, 'a', 'not_accessible', { inspectionId: 'audit' });
  expect(site.get('items', 'a').verified).toBe(true);
});
