import type { Item } from '../../items/model';
import type { Plan } from '../model';
import { detailsFromFileName } from '../naming';
import { byStatus, itemsOn, itemsToPlaceOn } from '../planItems';

const item = (number: string, given: Partial<Item> = {}): Item => ({
  id: number,
  number,
  labelCode: null,
  buildingId: 'block',
  level: '',
  pin: null,
  recordIds: [],
  current: null,
  deleted: false,
  removed: false,
  verified: false,
  openIssueIds: [],
  openFails: [],
  lastResult: null,
  createdAt: 0,
  ...given,
});

const plan = (level: string): Plan => ({
  id: level,
  buildingId: 'block',
  name: level,
  level,
  order: 0,
  drawingIds: [],
  width: 1,
  height: 1,
  thumbnail: { hash: '', type: 'image/jpeg', bytes: 1 },
  removed: false,
});

const numbers = (items: readonly Item[] = []) => items.map(({ number }) => number);

test('a plan shows its own pins by status, and hides those of deleted items', () => {
  const pin = { planId: 'Ground', x: 0, y: 0 };
  const shown = itemsOn('Ground', [
    item('1', { pin }),
    item('2', { pin, openIssueIds: ['issue'] }),
    item('3', { pin, deleted: true }),
    item('4', { pin: { ...pin, planId: 'Roof' } }),
  ]);
  expect(numbers(shown)).toEqual(['1', '2']);
  expect(numbers(byStatus(shown).defective)).toEqual(['2']);
});

test('placing starts with this level in number order, and leaves what belongs elsewhere', () => {
  const ground = plan('Ground');
  const queue = itemsToPlaceOn(
    ground,
    [ground, plan('Roof')],
    [
      item('1', { buildingId: null }),
      item('10', { level: 'Ground' }),
      item('9', { level: 'ground' }),
      item('2', { level: 'Roof' }),
      item('3', { level: 'Ground', buildingId: 'annexe' }),
      item('4', { level: 'Ground', removed: true }),
      item('5', { level: 'GF' }),
    ],
  );
  expect(numbers(queue)).toEqual(['9', '10', '1', '5']);
});

test.each([
  ['Block_A_L03_rev B.pdf', 'Block A L03 rev B', 'Level 3'],
  ['a0-flats-ground.PDF', 'a0 flats ground', 'Ground'],
  ['Xcel_1st floor plan.png', 'Xcel 1st floor plan', 'Level 1'],
  ['A-101.jpeg', 'A-101', ''],
])('the file %s suggests a name and a level', (file, name, level) => {
  expect(detailsFromFileName(file)).toEqual({ name, level });
});
