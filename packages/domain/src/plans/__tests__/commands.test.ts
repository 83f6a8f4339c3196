import { person, World } from '../../../../../test/support/World';
import type { FileRef } from '../../media/model';
import type { NewDrawing } from '../drawings';
import { layerSizes, TILE_SIZE, tilesIn } from '../tiles';

const manager = person('manager');
const tile: FileRef = { hash: 'a'.repeat(64), type: 'image/jpeg', bytes: 10 };

function drawing(id: string, width = 3000, height = 2000): NewDrawing {
  const layers = layerSizes({ width, height }).map((size) => ({
    ...size,
    tiles: tilesIn(size).map(() => tile),
  }));
  return { id, fileName: `${id}.pdf`, tileSize: TILE_SIZE, layers, thumbnail: tile };
}

const newPlan = (planId: string, given = drawing(`${planId}-a`)) => ({
  planId,
  buildingId: 'block',
  name: ' Ground floor ',
  level: ' Ground',
  order: 0,
  drawing: given,
});

function siteWithPlan() {
  const world = new World();
  world.run(manager, 'building.add', { buildingId: 'block', name: 'A', floors: null, order: 0 });
  world.run(manager, 'plan.add', newPlan('ground'));
  return world;
}

test('a new plan takes its size from its drawing, and is logged on the site', () => {
  const world = siteWithPlan();
  expect(world.get('plans', 'ground')).toMatchObject({
    name: 'Ground floor',
    level: 'Ground',
    width: 3000,
    height: 2000,
  });
  expect(world.get('drawings', 'ground-a').by.id).toBe('manager');
  expect(world.all('events').at(-1)?.title).toBe('Plan Ground floor added');
});

test.each(['inspector', 'viewer'] as const)('an %s cannot add or remove a plan', (role) => {
  const world = siteWithPlan();
  expect(() => world.run(person(role), 'plan.add', newPlan('first'))).toThrow('Your role');
  expect(() => world.run(person(role), 'plan.remove', { planId: 'ground' })).toThrow('Your role');
});

test('a plan cannot take a used id, a used drawing or a building of another site', () => {
  const add = (payload: ReturnType<typeof newPlan>) => () =>
    siteWithPlan().run(manager, 'plan.add', payload);
  expect(add(newPlan('ground'))).toThrow('already exists');
  expect(add(newPlan('first', drawing('ground-a')))).toThrow('already been added');
  expect(add({ ...newPlan('first'), buildingId: 'elsewhere' })).toThrow('not on this site');
});

test('a drawing that is too large or lacks tiles is refused', () => {
  const replaceWith = (given: NewDrawing) => () =>
    siteWithPlan().run(manager, 'plan.replace', { planId: 'ground', drawing: given });
  const whole = drawing('b');
  const gapped = whole.layers.map((layer) => ({ ...layer, tiles: [tile] }));
  expect(replaceWith(drawing('b', 8001, 100))).toThrow('8,000 pixels');
  expect(replaceWith({ ...whole, layers: gapped })).toThrow('missing');
  expect(replaceWith({ ...whole, layers: whole.layers.slice(1) })).toThrow('missing');
});

test('replacing a drawing keeps the earlier one, and notes a change of shape', () => {
  const world = siteWithPlan();
  world.run(manager, 'plan.replace', { planId: 'ground', drawing: drawing('b', 6000, 4000) });
  expect(world.all('events').at(-1)?.note).toBeUndefined();
  world.run(manager, 'plan.replace', { planId: 'ground', drawing: drawing('c', 2000, 3000) });
  expect(world.all('events').at(-1)?.note).toContain('different shape');
  expect(world.get('plans', 'ground')).toMatchObject({
    drawingIds: ['ground-a', 'b', 'c'],
    width: 2000,
  });
  expect(world.all('drawings')).toHaveLength(3);
});

test('plans are renamed and put in order', () => {
  const world = siteWithPlan();
  world.run(manager, 'plan.add', newPlan('first'));
  world.run(manager, 'plan.edit', { planId: 'first', name: 'Basement ', level: '-1' });
  world.run(manager, 'plan.order', { planIds: ['first', 'ground'] });
  expect(world.get('plans', 'first')).toMatchObject({ name: 'Basement', level: '-1', order: 0 });
  expect(world.get('plans', 'ground').order).toBe(1);
});

test('a plan with pins stays, and an empty one frees its building when it goes', () => {
  const world = siteWithPlan();
  const pinned = world.fork();
  pinned.put('census', { id: 'census', auditable: 1, holds: { block: 2, ground: 1 } });
  expect(() => pinned.run(manager, 'plan.remove', { planId: 'ground' })).toThrow('still has pins');

  expect(() => world.run(manager, 'building.remove', { buildingId: 'block' })).toThrow('still has');
  world.run(manager, 'plan.remove', { planId: 'ground' });
  world.run(manager, 'plan.remove', { planId: 'ground' });
  world.run(manager, 'building.remove', { buildingId: 'block' });
  expect(world.get('buildings', 'block').removed).toBe(true);
});

test('a drawing replaced offline brings back a plan that was removed meanwhile', () => {
  const world = siteWithPlan();
  world.run(manager, 'plan.remove', { planId: 'ground' });
  world.run(manager, 'plan.replace', { planId: 'ground', drawing: drawing('b') });
  expect(world.get('plans', 'ground').removed).toBe(false);
  expect(world.get('census', 'census').holds).toEqual({ block: 1 });
});
