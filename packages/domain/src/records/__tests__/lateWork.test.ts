import {
  breaksIn,
  COMPLETE,
  fitter,
  manager,
  mate,
  photo,
  SealWorld,
} from '../../../../../test/support/SealWorld';
import { statusOf } from '../../items/status';

let world: SealWorld;
beforeEach(() => void (world = new SealWorld()));
afterEach(() => expect(breaksIn(world)).toEqual([]));

describe('an installation that still waits for review takes none of', () => {
  const REPAIR = { room: 'Hall', after: [photo('repair')] };
  beforeEach(() => void world.as(fitter).create().newWork(REPAIR));
  afterEach(() => expect(world.get('records', 'seal-first').values).toEqual(COMPLETE));

  test('the new work that followed a repair which has since been deleted', () => {
    const again = { room: 'Hall', after: [photo('again')] };
    const offline = world.offline(mate).newWork(again);
    world.as(manager).delete();
    offline.sync();
    expect(world.current).toMatchObject({ follows: { kind: 'work' }, values: again });
  });

  test('the edits to a repair that has since been made void', () => {
    const offline = world.offline(mate).edit({ notes: 'Second coat' });
    world.as(manager).move('void', 'Not needed');
    offline.sync();
    expect(world.current.values).toEqual({ ...REPAIR, notes: 'Second coat' });
  });
});

test('a late submit of the very answers that were approved leaves the seal approved', () => {
  world.as(fitter).create({ submit: false });
  const offline = world.offline(mate).edit({ rating: 'EI 90' }, true);
  world.as(fitter).edit({ rating: 'EI 90' }, true);
  world.as(manager).move('approved');
  offline.sync();
  expect([statusOf(world.item), world.item.recordIds]).toEqual(['approved', ['seal-first']]);
});

test('a malformed answer is refused even where it would lose, since history shows losers', () => {
  world.as(fitter).create();
  const edits = [{ field: 'after', member: 'first', value: { id: 'first' }, seen: null }];
  const edit = { itemId: 'seal', recordId: 'seal-first', edits, submit: false };
  expect(() => world.run(mate, 'record.edit', edit, { at: 1 })).toThrow('After: ');
});
