import { AuditedSite } from '../../../../../test/support/AuditedSite';
import { photoNamed } from '../../../../../test/support/forms';
import { hashOf } from '../../history/hashing';
import type { Item } from '../../items/model';
import { atOnce } from '../../lists/steps';
import { itemsToInspect } from '../extent';
import { WHOLE_SITE } from '../model';
import { pendingAfter, walkOf } from '../walk/walk';
import { walkingOrder } from '../walk/walkingOrder';

const seal = new AuditedSite('seal').get('items', 'seal');
const item = (id: string, given: Partial<Item> = {}): Item => ({
  ...seal,
  id,
  number: id,
  ...given,
});
const many = (count: number) => Array.from({ length: count }, (_, index) => item(`S${index}`));
const ids = (items: readonly Item[]) => items.map(({ id }) => id);
const building = (id: string, order: number) => ({
  id,
  name: id,
  order,
  floors: null,
  removed: false,
});
const noLayout = { buildings: [], plans: [] };
const plan = {
  ...building('plan', 0),
  buildingId: 'A',
  level: '',
  drawingIds: [],
  width: 100,
  height: 100,
  thumbnail: photoNamed('plan').original,
};
const onePlan = { buildings: [], plans: [plan] };

test('the walk goes by building, then up the levels', () => {
  const levels = ['Roof', 'Level 10', 'Ground', 'Level 2', 'Basement 2', 'B1'];
  const items = [
    item('annexe', { buildingId: 'Annexe' }),
    ...levels.map((level) => item(level, { buildingId: 'Tower', level })),
  ];
  const floors = atOnce(
    walkingOrder(items, {
      buildings: [building('Annexe', 1), building('Tower', 0)],
      plans: [],
    }),
  );
  expect(floors.flatMap((floor) => ids(floor.items))).toEqual([
    'Basement 2',
    'B1',
    'Ground',
    'Level 2',
    'Level 10',
    'Roof',
    'annexe',
  ]);
});

test('the route between scattered pins is short, and unpinned items follow in number order', () => {
  const fraction = (seed: string) => parseInt(hashOf(seed).slice(0, 4), 16) / 0xffff;
  const pinned = many(400).map((each) => ({
    ...each,
    pin: { planId: 'plan', x: fraction(`${each.id}x`), y: fraction(`${each.id}y`) },
  }));
  const route = atOnce(walkingOrder([item('D10'), item('D9'), ...pinned], onePlan))[0]?.items ?? [];
  expect(ids(route.slice(-2))).toEqual(['D9', 'D10']);

  const pins = route.flatMap(({ pin }) => pin ?? []);
  const steps = pins.map(({ x, y }, index) =>
    Math.hypot(x - (pins[index + 1]?.x ?? x), y - (pins[index + 1]?.y ?? y)),
  );
  // The best tour of 400 random points in a unit square is about 14.7 long, and a random one 208.
  expect(steps.reduce((sum, step) => sum + step)).toBeLessThan(18);
});

test('a corridor with seals on both walls is walked once, from end to end', () => {
  const items = many(12).map((each, index) => ({
    ...each,
    pin: { planId: 'plan', x: 0.05 + index * 0.08, y: index % 2 ? 0.48 : 0.52 },
  }));
  expect(ids(atOnce(walkingOrder(items, onePlan))[0]?.items ?? [])).toEqual(ids(items));
});

test('the next item is the next pending one, going round to any that were skipped', () => {
  const items = many(4);
  const checklists = [{ id: 'audit_0', inspectionId: 'audit', itemIds: ids(items) }];
  const walk = atOnce(walkOf('audit', { ...noLayout, items, checklists }, null));
  expect(pendingAfter(walk, ['--p-'], 1, 5).map(({ itemId }) => itemId)).toEqual(['S3', 'S0']);
});

test('an inspection takes in only standing items of its buildings, levels and forms', () => {
  const place = { buildingId: 'A', level: '1' };
  const items = [
    item('in', place),
    item('removed', { ...place, removed: true }),
    item('no form', { ...place, current: null }),
    item('upstairs', { ...place, level: '2' }),
    item('next door', { ...place, buildingId: 'B' }),
  ];
  const extent = { buildingIds: ['A'], levels: ['1'], formIds: ['seal'], samplePercent: 100 };
  expect(ids(atOnce(itemsToInspect({ id: 'doors', extent }, items)))).toEqual(['in']);
});

describe('a 10% sample', () => {
  const extent = { ...WHOLE_SITE, samplePercent: 10 };
  const draw = (id: string, items: Item[]) => ids(atOnce(itemsToInspect({ id, extent }, items)));

  test('is the same on every device, and different for the next inspection', () => {
    expect(draw('spring', many(200))).toHaveLength(20);
    expect(draw('spring', many(200).reverse())).toEqual(draw('spring', many(200)));
    expect(draw('summer', many(200))).not.toEqual(draw('spring', many(200)));
    expect(draw('spring', many(3))).toHaveLength(1);
  });

  test.each(['fail', 'not_accessible'] as const)(
    'includes all whose last result was %s',
    (verdict) => {
      const lastResult = { inspectionId: 'winter', verdict, at: 1 };
      const items = many(200).map((each, index) => (index < 50 ? { ...each, lastResult } : each));
      expect(draw('spring', items)).toEqual(expect.arrayContaining(ids(items.slice(0, 50))));
    },
  );
});

describe('pins from before and after their level was renamed', () => {
  const plans = [{ ...plan, level: 'Level 3' }];
  const pin = { planId: 'plan', x: 0, y: 0 };
  const items = ['L3', 'Level 3'].map((level) => item(level, { buildingId: 'A', level, pin }));

  test('are walked as one floor', () => {
    expect(atOnce(walkingOrder(items, { buildings: [], plans }))).toMatchObject([
      { name: 'Level 3' },
    ]);
  });

  test.each(['L3', 'Level 3'])('are all in an inspection of %s', (level) => {
    const extent = { ...WHOLE_SITE, levels: [level] };
    expect(atOnce(itemsToInspect({ id: 'doors', extent }, items, plans))).toEqual(items);
  });
});
