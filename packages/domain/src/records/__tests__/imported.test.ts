import { fitter, manager, SealWorld } from '../../../../../test/support/SealWorld';
import { itemIndexes } from '../../items/indexes';
import { statusOf } from '../../items/status';

test('an imported record is in neither drafts nor Review, and changes only by a follow-up', () => {
  const world = new SealWorld();
  world.as(fitter).create({ submit: false }, { room: 'Riser' });
  world.put('records', { ...world.current, status: 'imported' });
  const imported = world.current;

  expect(() => world.as(manager).move('approved')).toThrow('only by a follow-up');
  world.as(fitter).edit({ rating: 'EI 60' });
  expect(world.current.follows).toEqual({ recordId: imported.id, kind: 'correction' });

  world.as(manager).delete();
  expect(world.current).toEqual(imported);
  expect(statusOf(world.item)).toBe('unverified');
  expect(itemIndexes.unfinished.of(world.item)).toBeNull();
  expect(itemIndexes.review.of(world.item)).toBeNull();
});
