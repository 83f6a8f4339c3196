import { person, World } from '../../../../../test/support/World';
import type { Documents } from '../../commands/define';
import { inOrder } from '../buildings';
import { censusOf, countAuditable, countHeld } from '../census';

const manager = person('manager');

let world: World;
const docs: Pick<Documents, 'get' | 'put'> = {
  get: (collection, id) => world.find(collection, id),
  put: (collection, row) => world.put(collection, row),
};
const add = (buildingId: string, order: number) =>
  world.run(manager, 'building.add', {
    buildingId,
    name: `Block ${buildingId}`,
    floors: null,
    order,
  });
const shown = () => inOrder(world.all('buildings')).map(({ name }) => name);

beforeEach(() => {
  world = new World();
  add('A', 0);
  add('B', 1);
});

it('renames and reorders buildings', () => {
  world.run(manager, 'building.edit', { buildingId: 'A', name: ' Tower ', floors: 12 });
  world.run(manager, 'building.order', { buildingIds: ['B', 'A'] });
  expect(shown()).toEqual(['Block B', 'Tower']);
  expect(world.get('buildings', 'A').floors).toBe(12);
});

it('shows buildings that two offline devices put in the same place in one order everywhere', () => {
  add('D', 2);
  add('C', 2);
  expect(shown()).toEqual(['Block A', 'Block B', 'Block C', 'Block D']);
});

it('refuses to overwrite a building, or to order one from another site', () => {
  expect(() => add('A', 5)).toThrow('already exists');
  expect(() => world.run(manager, 'building.order', { buildingIds: ['B', 'elsewhere'] })).toThrow(
    'not on this site',
  );
  expect(shown()).toEqual(['Block A', 'Block B']);
});

it('removes a building only once it is empty', () => {
  countHeld(docs, 'buildings', 'A', 1);
  expect(() => world.run(manager, 'building.remove', { buildingId: 'A' })).toThrow(
    'Block A still has plans or items',
  );
  countHeld(docs, 'buildings', 'A', -1);
  world.run(manager, 'building.remove', { buildingId: 'A' });
  expect(shown()).toEqual(['Block B']);
});

it('brings back a removed plan and its building when a pin placed offline arrives', () => {
  const thumbnail = { hash: 'a'.repeat(64), type: 'image/png', bytes: 1 } as const;
  world.put('plans', {
    id: 'plan',
    buildingId: 'A',
    name: 'Level 1',
    level: '1',
    order: 0,
    drawingIds: [],
    width: 10,
    height: 10,
    thumbnail,
    removed: true,
  });
  world.run(manager, 'building.remove', { buildingId: 'A' });

  countHeld(docs, 'plans', 'plan', 1);
  countAuditable(docs, world.now, 1);

  expect(world.get('plans', 'plan').removed).toBe(false);
  expect(shown()).toEqual(['Block A', 'Block B']);
  expect(censusOf(docs)).toMatchObject({ auditable: 1, holds: { plan: 1, A: 1 } });
});
