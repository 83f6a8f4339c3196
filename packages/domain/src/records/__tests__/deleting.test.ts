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
import { itemIndexes } from '../../items/indexes';

let world: SealWorld;
beforeEach(() => void (world = new SealWorld()));
afterEach(() => expect(breaksIn(world)).toEqual([]));

test('only a manager deletes, with a reason; the item is hidden and its history stays', () => {
  world.approved();
  const blank = { itemId: 'seal', recordId: 'seal-first', reason: ' ' };
  expect(() => world.as(fitter).delete()).toThrow('role');
  expect(() => world.as(manager).run('record.delete', blank)).toThrow('Give a reason');
  world.as(manager).delete();

  expect(itemIndexes.items.of(world.item)).toBeNull();
  expect(world.get('census', 'census').auditable).toBe(0);
  expect(dossierOf(world).events.at(-1)).toMatchObject({ position: 3, note: 'Recorded twice' });
});

test('restoring brings back the item, and a plan that was removed once it was empty', () => {
  const { chain, ...before } = world.approved().item;
  world.as(manager).delete().run('plan.remove', { planId: 'plan' }).restore();
  expect(world.item).toEqual({ ...before, chain: expect.anything() });
  expect(world.get('plans', 'plan').removed).toBe(false);
});

test('an edit that arrives after a delete is kept on the deleted record, and listed', () => {
  world.as(fitter).create();
  const late = world.offline(mate).edit({ rating: 'EI 90' });
  world.as(manager).delete();
  late.sync();

  expect(world.item.deleted).toBe(true);
  expect(world.current).toMatchObject({ deleted: true, values: { rating: 'EI 90' } });
  expect(world.all('conflicts')).toMatchObject([{ cause: 'deleted', lost: { text: 'EI 90' } }]);
});

test('late edits to a record that was locked and then deleted wait in one deleted correction', () => {
  world.as(fitter).create();
  const late = world.offline(mate).edit({ rating: 'EI 90' }).edit({ notes: 'Two coats' });
  world.as(manager).move('approved').delete();
  late.sync();
  expect(world.item).toMatchObject({ deleted: true, recordIds: { length: 2 } });
  expect(world.current.values).toEqual(COMPLETE);

  const correctionId = world.item.recordIds[1];
  expect(() => world.as(manager).restore(correctionId)).toThrow('Restore the first record');
  world.as(manager).restore().restore(correctionId);
  expect(world.current.values).toMatchObject({ rating: 'EI 90', notes: 'Two coats' });
});

test('new work that arrives after a delete is kept, and does not bring the item back', () => {
  const late = world
    .approved()
    .offline(mate)
    .newWork({ room: 'Riser', after: [photo('repair')] });
  world.as(manager).delete();
  late.sync();
  expect(world.item.deleted).toBe(true);
  expect(world.get('records', late.current.id)).toMatchObject({
    deleted: true,
    values: late.current.values,
  });
  expect(world.all('conflicts')).toHaveLength(2);
});

test('an approval that arrives after a delete is refused', () => {
  world.as(fitter).create();
  const late = world.offline(manager).move('approved');
  world.as(manager).delete();
  expect(() => late.sync()).toThrow('was deleted');
});

test('a delete that arrives after a follow-up is refused, and hides nobody’s work', () => {
  const late = world.approved().offline(manager).delete();
  world.as(fitter).correct({ rating: 'EI 90' });
  expect(() => late.sync()).toThrow('no longer the current record');
});

test('a deleted follow-up cannot be restored beside a later one', () => {
  const { id } = world.approved().as(fitter).correct({ rating: 'EI 90' }).current;
  world.as(manager).delete().correct({ rating: 'EI 120' });
  expect(() => world.as(manager).restore(id)).toThrow('only while the record before it');
  expect(world.as(manager).delete().restore(id).current.values.rating).toBe('EI 90');
});
