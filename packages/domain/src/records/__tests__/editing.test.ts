import {
  breaksIn,
  COMPLETE,
  dossierOf,
  fitter,
  manager,
  mate,
  photo,
  SealWorld,
} from '../../../../../test/support/SealWorld';
import { person } from '../../../../../test/support/World';
import { statusOf } from '../../items/status';

let world: SealWorld;
beforeEach(() => void (world = new SealWorld()));
afterEach(() => expect(breaksIn(world)).toEqual([]));

describe('a new record', () => {
  test('makes an item on its plan, in the first stage, with one event', () => {
    world.as(fitter).create();
    expect(world.item).toMatchObject({ number: 'K7-0001', buildingId: 'block', level: 'Level 1' });
    expect(world.current).toMatchObject({
      stage: 'recorded',
      status: 'submitted',
      values: COMPLETE,
      version: 1,
    });
    expect(statusOf(world.item)).toBe('inProgress');
    expect(dossierOf(world).events).toHaveLength(1);
  });

  test('saves as a draft with answers missing, but cannot be submitted so', () => {
    expect(() => world.as(fitter).create({}, { room: 'Riser' })).toThrow('not complete');
    world.as(fitter).create({ submit: false }, { room: 'Riser' });
    expect(() => world.as(fitter).edit({ notes: 'Later' }, true)).toThrow('not complete');
    world.as(fitter).edit({ after: [photo('late')] }, true);
    expect(world.current.status).toBe('submitted');
  });

  test.each([
    ['an answer with no field', {}, { ...COMPLETE, colour: 'Red' }, 'no field'],
    ['an unpublished form', { templateId: 'seal_2' }, COMPLETE, 'not been published'],
    [
      'a plan of another site',
      { pin: { planId: 'elsewhere', x: 0, y: 0 } },
      COMPLETE,
      'not on this site',
    ],
    [
      'a building of another site',
      { pin: null, buildingId: 'elsewhere' },
      COMPLETE,
      'not on this site',
    ],
  ])('is refused with %s', (_, given, values, reason) => {
    expect(() => world.as(fitter).create(given, values)).toThrow(reason);
  });

  test('cannot take the id of an item or a record that exists', () => {
    world.approved();
    expect(() => world.as(mate).create({ recordId: 'new' })).toThrow('already exists');
    expect(() => world.as(mate).create({ itemId: 'new', recordId: 'seal-first' })).toThrow(
      'already exists',
    );
  });

  test('is not for viewers', () => {
    expect(() => world.as(person('viewer')).create()).toThrow('role');
  });
});

describe.each([
  ['in the order they were made', <T>(a: T, b: T) => [a, b]],
  ['in the other order', <T>(a: T, b: T) => [b, a]],
])('two offline edits that sync %s', (_, inOrder) => {
  beforeEach(() => void world.as(fitter).create());

  test('the later value wins, the loser stays in history, and both authors are told', () => {
    const first = world.offline(fitter).edit({ rating: 'EI 90' });
    const second = world.offline(mate).edit({ rating: 'EI 120' });
    for (const device of inOrder(first, second)) device.sync();

    expect(world.current.values.rating).toBe('EI 120');
    expect(dossierOf(world).events.at(-1)?.clashes).toMatchObject([{ lost: { value: 'EI 90' } }]);
    expect(world.all('conflicts')).toMatchObject([
      {
        title: 'K7-0001 · Rating',
        kept: { text: 'EI 120' },
        lost: { text: 'EI 90' },
        userIds: ['mate', 'fitter'],
      },
    ]);
  });

  test('different fields, and photos added to one field, never conflict', () => {
    const first = world
      .offline(fitter)
      .edit({ notes: 'Tight', after: [photo('first'), photo('a')] });
    const second = world.offline(mate).edit({ room: 'Hall', after: [photo('first'), photo('b')] });
    for (const device of inOrder(first, second)) device.sync();

    expect(world.current.values).toMatchObject({ notes: 'Tight', room: 'Hall' });
    expect(world.current.values.after).toHaveLength(3);
    expect(world.all('conflicts')).toEqual([]);
  });

  test('a submit that the other edit leaves incomplete is kept, as a draft', () => {
    const first = world.offline(mate).edit({ after: null });
    const second = world.offline(fitter).edit({ notes: 'Done' }, true);
    for (const device of inOrder(first, second)) device.sync();
    expect(world.current).toMatchObject({ status: 'draft', values: { notes: 'Done' } });
  });
});

test('an edit that leaves a submitted record incomplete takes it out of Review', () => {
  world.as(fitter).create().edit({ after: null });
  expect(world.item.current).toMatchObject({ state: 'draft' });
  expect(world.item.current?.review).toBeUndefined();
  expect(() => world.as(manager).move('approved')).toThrow('complete, submitted');
});

test('a record cannot be edited through another item', () => {
  world.as(fitter).create().create({ itemId: 'other', number: 'K7-0002' });
  const edit = { itemId: 'seal', recordId: 'other-first', edits: [], submit: false };
  expect(() => world.as(fitter).run('record.edit', edit)).toThrow('not on K7-0001');
});

describe('changing the form of a draft', () => {
  const change = { itemId: 'seal', recordId: 'seal-first', templateId: 'joint_1' };

  test('keeps the answers that fit, and the rest in history', () => {
    world.as(fitter).create({ submit: false }).run('record.changeForm', change);
    expect(world.current).toMatchObject({ templateId: 'joint_1', workflowId: 'two-step' });
    expect(world.current.values).toEqual({ room: 'Riser' });
    expect(dossierOf(world).events.at(-1)?.changes).toContainEqual({
      field: 'rating',
      from: 'EI 60',
      to: null,
    });
  });

  test('is only for its author, before it is submitted', () => {
    world.as(fitter).create({ submit: false });
    expect(() => world.as(mate).run('record.changeForm', change)).toThrow('Only its author');
    world.as(fitter).edit({}, true);
    expect(() => world.as(fitter).run('record.changeForm', change)).toThrow('before submitting');
  });

  test('lists a colleague’s late answer to the old form as a conflict', () => {
    world.as(fitter).create({ submit: false });
    const late = world.offline(mate).edit({ room: 'Hall', notes: 'Two cables' });
    world.as(fitter).run('record.changeForm', change);
    late.sync();
    expect(world.current.values).toEqual({ room: 'Hall' });
    expect(world.all('conflicts')).toMatchObject([
      { cause: 'noField', title: 'K7-0001 · Notes', lost: { text: 'Two cables' } },
    ]);
  });
});
