import { fitter, manager, mate, SealWorld } from '../../../../../test/support/SealWorld';
import { DAY, localDay } from '../../calendar/dates';
import { atOnce } from '../../lists/steps';
import { filteringItems, optionsAmong, sortItems, type Facets, type ItemFilters } from '../listing';
import type { Item } from '../model';

const world = new SealWorld();
world.as(manager).create({ number: 'A-1' }).delete();
world.as(fitter).create({ itemId: 'ten', number: 'A-10' });
world.now += 2 * DAY;
world.as(mate).create({ itemId: 'nine', number: 'A-9', pin: null, level: 'Level 10' });
const lastDay = localDay(world.now);

const none = (): [] => [];
const facets: Facets = {
  ...{ status: none, building: none, form: none, stage: none },
  level: ({ level }) => [level],
  person: ({ current }) => [current?.by.id, current?.by.name],
};
const numbers = (items: Item[]) => items.map(({ number }) => number);

test.each<[ItemFilters, string[]]>([
  [{}, ['A-10', 'A-9']],
  [{ deleted: true }, ['A-1']],
  [{ unpinned: true }, ['A-9']],
  [{ person: 'fitter', level: 'Level 1' }, ['A-10']],
  [{ person: 'fitter', level: 'Level 10' }, []],
  [{ from: lastDay, until: lastDay }, ['A-9']],
])('the filters %j leave %j', (filters, expected) => {
  expect(numbers(atOnce(filteringItems(world.all('items'), filters, facets)))).toEqual(expected);
});

test('a removed item is not among those with no pin, since nobody can place it', () => {
  const removed = world.all('items').map((item) => ({ ...item, removed: true }));
  expect(atOnce(filteringItems(removed, { unpinned: true }, facets))).toEqual([]);
});

test('numbers and the choices of a filter sort as people count', () => {
  expect(numbers(sortItems(world.all('items'), 'number'))).toEqual(['A-1', 'A-9', 'A-10']);
  const levels = optionsAmong(['Level 10', '', 'Level 2', 'Level 2'], (level) => [level]);
  expect(levels.map(({ label }) => label)).toEqual(['Level 2', 'Level 10']);
});
