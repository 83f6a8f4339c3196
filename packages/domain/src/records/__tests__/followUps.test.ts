import {
  breaksIn,
  COMPLETE,
  dossierOf,
  fitter,
  manager,
  mate,
  photo,
  PIN,
  SealWorld,
} from '../../../../../test/support/SealWorld';
import { itemIndexes } from '../../items/indexes';
import { statusOf } from '../../items/status';

let world: SealWorld;
beforeEach(() => void (world = new SealWorld()));
afterEach(() => expect(breaksIn(world)).toEqual([]));

const signed = { name: 'Test fitter', at: 1, path: 'M0 0L9 9', width: 10, height: 10 };
const REPAIR = { room: 'Riser', after: [photo('repair')] };

describe('once a record is approved', () => {
  let first: unknown;
  beforeEach(() => void (first = world.approved({ ...COMPLETE, signed }).current));
  afterEach(() => {
    expect(world.get('records', 'seal-first')).toEqual(first);
    expect(world.item).toMatchObject({ number: 'K7-0001', pin: PIN });
  });

  test('a correction starts in the first stage with every answer but the signature', () => {
    world.as(mate).correct({ rating: 'EI 90' });
    expect(world.current).toMatchObject({
      stage: 'recorded',
      follows: { recordId: 'seal-first', kind: 'correction' },
    });
    expect(world.current.values).toEqual({ ...COMPLETE, rating: 'EI 90' });
    expect(world.all('conflicts')).toEqual([]);
  });

  test('signing a correction is no conflict with the signature that it dropped', () => {
    world.as(mate).correct({ signed: { ...signed, name: 'Test mate' } });
    expect(world.all('conflicts')).toEqual([]);
  });

  test('new work holds only what its author gave', () => {
    expect(world.as(mate).newWork(REPAIR).current.values).toEqual(REPAIR);
  });

  describe.each([
    ['in the order they were made', <T>(a: T, b: T) => [a, b]],
    ['in the other order', <T>(a: T, b: T) => [b, a]],
  ])('two offline follow-ups that sync %s', (_, inOrder) => {
    test('make one follow-up, under the id that both devices derived', () => {
      const one = world.offline(fitter).correct({ rating: 'EI 90' }).edit({ notes: 'Relabelled' });
      const other = world.offline(mate).correct({ rating: 'EI 120', room: 'Hall' });
      for (const device of inOrder(one, other)) device.sync();

      expect(world.item.recordIds).toEqual(['seal-first', one.current.id]);
      expect(other.current.id).toBe(one.current.id);
      expect(world.current.values).toMatchObject({
        rating: 'EI 120',
        room: 'Hall',
        notes: 'Relabelled',
      });
      expect(world.all('conflicts')).toMatchObject([{ lost: { text: 'EI 90' } }]);
    });

    test('take the form of the first to arrive, and list the answers that have no field on it', () => {
      const seal = world.offline(fitter).newWork(REPAIR);
      const joint = world
        .offline(mate)
        .newWork({ room: 'Riser', gap: 20 }, { templateId: 'joint_1' });
      for (const device of inOrder(seal, joint)) device.sync();

      const [templateId] = inOrder('seal_1', 'joint_1');
      const [text] = inOrder('20 mm', '1 photo');
      expect(world.current.templateId).toBe(templateId);
      expect(world.all('conflicts')).toMatchObject([{ cause: 'noField', lost: { text } }]);
      expect(dossierOf(world).events.at(-1)?.clashes).toHaveLength(1);
    });
  });

  test('markup of an old photo never becomes proof of new work', () => {
    const late = world.offline(mate).correct({ after: [{ ...photo('first'), name: 'marked' }] });
    world.as(fitter).newWork(REPAIR);
    late.sync();
    expect(world.current.values).toEqual(REPAIR);
    expect(world.all('conflicts')).toMatchObject([{ cause: 'noField', member: 'first' }]);
  });

  test('a follow-up whose rival is already locked follows that one in turn, with its later edits', () => {
    const late = world.offline(mate).newWork({ room: 'Riser' }, { submit: false });
    late.edit({ after: [photo('repair')] }, true);
    world.as(fitter).correct({ rating: 'EI 90' });
    const rival = world.as(manager).move('approved').current;
    late.sync();

    expect(world.item.recordIds).toHaveLength(3);
    expect(world.get('records', rival.id)).toEqual(rival);
    expect(world.current).toMatchObject({
      status: 'submitted',
      values: REPAIR,
      follows: { recordId: rival.id },
    });
  });

  describe.each([
    ['deleted', () => world.as(manager).delete()],
    ['made void', () => world.as(manager).move('void', 'Not needed')],
  ])('a follow-up that is %s', (_, withdraw) => {
    test('makes the earlier record current again, and the next follow-up gets a new id', () => {
      const withdrawn = world.as(fitter).correct({ rating: 'EI 90' }).current;
      withdraw();
      expect(world.current.id).toBe('seal-first');
      expect(statusOf(world.item)).toBe('approved');
      expect(world.as(fitter).newWork(REPAIR).current.id).not.toBe(withdrawn.id);
    });

    test('does not swallow the work of a device that derived the same id', () => {
      const late = world.offline(mate).newWork({ room: 'Riser' }, { submit: false });
      late.edit({ after: [photo('repair')] }, true);
      world.as(fitter).correct({ rating: 'EI 90' });
      withdraw();
      late.sync();
      expect(world.current).toMatchObject({ status: 'submitted', values: REPAIR });
      expect(world.all('conflicts')).toEqual([]);
    });
  });

  test('a follow-up made offline joins one that was restored meanwhile', () => {
    const { id } = world.as(fitter).correct({ rating: 'EI 90' }).current;
    world.as(manager).delete();
    const late = world.offline(mate).correct({ room: 'Hall' }).edit({ notes: 'Moved' });
    world.as(manager).restore(id);
    late.sync();
    expect(world.current).toMatchObject({
      id,
      values: { rating: 'EI 90', room: 'Hall', notes: 'Moved' },
    });
  });

  test('a late edit to a follow-up that was made void is a correction of that follow-up', () => {
    world.as(fitter).newWork(REPAIR);
    const late = world.offline(fitter).edit({ notes: 'Second coat' });
    world.as(manager).move('void', 'Not ordered');
    late.sync();
    expect(world.current.values).toEqual({ ...REPAIR, notes: 'Second coat' });
  });
});

describe('an edit that arrives after its record was locked', () => {
  test('becomes one correction, however many edits there were', () => {
    world.as(fitter).create();
    const late = world.offline(fitter).edit({ rating: 'EI 90' }).edit({ notes: 'Two coats' }, true);
    const locked = world.as(manager).move('approved').current;
    late.sync();

    expect(world.get('records', 'seal-first')).toEqual(locked);
    expect(world.item.recordIds).toHaveLength(2);
    expect(world.current).toMatchObject({ status: 'submitted', follows: { kind: 'correction' } });
    expect(world.current.values).toEqual({ ...COMPLETE, rating: 'EI 90', notes: 'Two coats' });
    expect(world.all('conflicts')).toEqual([]);
  });

  test('corrects the latest record, if the first correction is locked too', () => {
    world.as(fitter).create();
    const late = world.offline(mate).edit({ notes: 'Two coats' });
    const corrected = world
      .as(manager)
      .move('approved')
      .correct({ room: 'Hall' })
      .move('approved').current;
    late.sync();
    expect(world.current).toMatchObject({
      follows: { recordId: corrected.id, kind: 'correction' },
      values: { room: 'Hall', notes: 'Two coats' },
    });
  });
});

test('new work on an item whose last record is not yet approved leaves both in Review, oldest first', () => {
  world.as(fitter).create();
  const office = world.offline(manager).move('approved');
  const { id } = world.as(mate).newWork(REPAIR).current;
  expect(itemIndexes.review.of(world.item)?.recordId).toBe('seal-first');
  office.sync();
  expect(world.current.id).toBe(id);
  expect(itemIndexes.review.of(world.item)?.recordId).toBe(id);
  expect(world.item.overtaken).toBeUndefined();
});
