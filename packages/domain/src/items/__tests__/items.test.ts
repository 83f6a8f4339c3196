import {
  breaksIn,
  dossierOf,
  fitter,
  manager,
  mate,
  PIN,
  SealWorld,
} from '../../../../../test/support/SealWorld';
import { statusOf } from '../status';

let world: SealWorld;
beforeEach(() => void (world = new SealWorld()));
afterEach(() => expect(breaksIn(world)).toEqual([]));

const census = () => world.get('census', 'census');
const label = (itemId: string, labelCode: string | null) =>
  world.as(fitter).run('item.label', { itemId, labelCode });

describe('numbers', () => {
  test('a repeated number gets a suffix, and only its author is told', () => {
    world.as(fitter).create();
    world.as(mate).create({ itemId: 'second', number: 'k7-0001' }).create({ itemId: 'third' });
    expect(world.all('items').map(({ number }) => number)).toEqual([
      'K7-0001',
      'k7-0001-2',
      'K7-0001-3',
    ]);
    expect(world.all('conflicts')[1]).toMatchObject({
      cause: 'renumbered',
      kept: { text: 'K7-0001-3' },
      lost: { text: 'K7-0001' },
      userIds: ['mate'],
    });
  });

  test('a deleted item keeps its number, so that it can be restored', () => {
    world.as(manager).create().delete().create({ itemId: 'second' });
    expect(world.get('items', 'second').number).toBe('K7-0001-2');
  });
});

describe('labels', () => {
  beforeEach(() => {
    world
      .as(fitter)
      .create({ labelCode: 'ACME 77' })
      .create({ itemId: 'second', number: 'K7-0002' });
  });

  test.each(['acme77', 'K7-0001'])('%s is refused, naming the item that has it', (code) => {
    expect(() => label('second', code)).toThrow('already in use on this site, on K7-0001');
  });

  test('a code is free again once its sticker is replaced', () => {
    label('seal', 'ACME 78');
    label('second', 'ACME 77');
    expect(world.get('items', 'second').labelCode).toBe('ACME 77');
  });

  test('unbinding a sticker that repeats the item’s number does not free the number', () => {
    label('seal', 'K7-0001');
    label('seal', null);
    expect(() => label('second', 'K7-0001')).toThrow('already in use');
  });

  test('a deleted item gives up its sticker', () => {
    world.as(manager).delete();
    label('second', 'ACME 77');
    expect(world.item.labelCode).toBeNull();
  });

  test('a new record with a label that was taken meanwhile is kept without it', () => {
    world.as(mate).create({ itemId: 'third', number: 'M2-0001', labelCode: 'ACME 77' });
    expect(world.get('items', 'third').labelCode).toBeNull();
    expect(world.all('conflicts')).toMatchObject([{ title: 'M2-0001 · Label', userIds: ['mate'] }]);
  });
});

describe('pins', () => {
  const elsewhere = { planId: 'other-plan', x: 0.9, y: 0.1 };

  test('a pin moved to another plan takes its building and level, and history keeps both places', () => {
    world.approved().as(fitter).run('item.place', { itemId: 'seal', pin: elsewhere });
    expect(world.item).toMatchObject({ pin: elsewhere, buildingId: 'annex', level: 'Level 2' });
    expect(census().holds).toEqual({ block: 1, annex: 2, 'other-plan': 1 });
    expect(dossierOf(world).events.at(-1)).toMatchObject({
      title: 'Pin moved to Level 2',
      detail: { item: { from: { pin: PIN }, to: { pin: elsewhere } } },
    });
  });

  test('the later of two moves wins, even if it arrives first', () => {
    const earlier = world
      .approved()
      .offline(mate)
      .run('item.place', { itemId: 'seal', pin: { ...PIN, x: 0 } });
    world.as(fitter).run('item.place', { itemId: 'seal', pin: elsewhere });
    earlier.sync();
    expect(world.item.pin).toEqual(elsewhere);
  });

  test('a pin that arrives for a plan and building removed meanwhile brings both back', () => {
    const late = world.offline(fitter).create();
    world
      .as(manager)
      .run('plan.remove', { planId: 'plan' })
      .run('building.remove', { buildingId: 'block' });
    late.sync();
    expect(world.get('plans', 'plan').removed).toBe(false);
    expect(world.get('buildings', 'block').removed).toBe(false);
    expect(census().holds).toMatchObject({ block: 2, plan: 1 });
  });
});

test('a manager marks an item as removed, with a reason, and can take that back', () => {
  const removal = { itemId: 'seal', removed: true, reason: 'Wall taken down' };
  world.approved();
  expect(() => world.as(fitter).run('item.remove', removal)).toThrow('role');
  expect(() => world.as(manager).run('item.remove', { ...removal, reason: '' })).toThrow(
    'Give a reason',
  );
  world.as(manager).run('item.remove', removal);
  expect([statusOf(world.item), census().auditable]).toEqual(['removed', 0]);
  world.as(manager).run('item.remove', { itemId: 'seal', removed: false });
  expect([statusOf(world.item), census().auditable]).toEqual(['approved', 1]);
});

test('an item with no pin can be given a building and level, until its plan decides them', () => {
  const located = { itemId: 'seal', buildingId: 'annex', level: ' Roof ' };
  world.as(fitter).create({ pin: null }).run('item.locate', located);
  expect(world.item).toMatchObject({ buildingId: 'annex', level: 'Roof' });

  const offline = world.offline(mate).run('item.locate', { ...located, level: 'Loft' });
  world.as(fitter).run('item.place', { itemId: 'seal', pin: PIN });
  offline.sync();
  expect(world.item).toMatchObject({ buildingId: 'block', level: 'Level 1', pin: PIN });
});
