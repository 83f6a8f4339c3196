import {
  COMPLETE,
  dossierOf,
  fitter,
  manager,
  mate,
  photo,
  SealWorld,
} from '../../../../../test/support/SealWorld';
import { DAY } from '../../calendar/dates';
import { arrivedBy, currentIn, replay } from '../asAt';
import { eventHash } from '../hashing';
import type { HistoryEvent } from '../model';
import { timelineOf } from '../timeline';
import { historyBreak } from '../verify';

let world: SealWorld;

/** One event a day, from 8 January 2027. */
beforeEach(() => {
  world = new SealWorld();
  const life = [
    () => world.as(fitter).create(),
    () => world.as(fitter).edit({ rating: 'EI 90' }),
    () => world.as(manager).move('approved'),
    () => world.as(mate).newWork({ room: 'Riser', rating: 'EI 120', after: [photo('repair')] }),
  ];
  for (const step of life) {
    step();
    world.now += DAY;
  }
});

const event = (position: number) => world.get('events', `seal_${position}`);
const verdict = (events?: HistoryEvent[]) =>
  historyBreak({ ...dossierOf(world), ...(events && { events }) });

function alterRating(rating: string, { id } = world.current) {
  const record = world.get('records', id);
  world.put('records', { ...record, values: { ...record.values, rating } });
}

describe('verification', () => {
  test('passes an untouched history', () => {
    expect(verdict()).toBeNull();
  });

  test('names an altered event', () => {
    world.put('events', { ...event(3), by: { id: 'mate', name: 'Test mate' } });
    expect(verdict()).toMatchObject({
      position: 3,
      message: 'Event 3, “Installation approved”, has been altered.',
    });
  });

  test('catches an altered event whose own hash was made good, at the next link', () => {
    const forged = { ...event(2), editedAt: 0 };
    world.put('events', { ...forged, hash: eventHash(forged) });
    expect(verdict()?.message).toMatch(/^Event 3.*does not follow/);
  });

  test('catches a re-hashed last event by the head on the item', () => {
    const forged = { ...event(4), title: 'Nothing' };
    world.put('events', { ...forged, hash: eventHash(forged) });
    expect(verdict()?.message).toBe('Event 4 does not match the stored fingerprint.');
  });

  test.each([1, 2, 4])('names event %i when it is removed', (position) => {
    const left = [1, 2, 3, 4].filter((each) => each !== position).map(event);
    expect(verdict(left)).toEqual({ position, message: `Event ${position} is missing.` });
  });

  test('names the first of two events that changed places', () => {
    const swapped = [
      event(1),
      { ...event(3), position: 2 },
      { ...event(2), position: 3 },
      event(4),
    ];
    expect(verdict(swapped)?.message).toMatch(/^Event 2.*out of order/);
  });

  test('names an altered answer, on a record that is no longer current too', () => {
    alterRating('EI 240', world.get('records', 'seal-first'));
    expect(verdict()?.message).toBe(
      '“Rating” on the record of 8 Jan 2027 is not what its events add up to.',
    );
  });

  test('is not fooled when an honest edit later overwrites the altered answer', () => {
    alterRating('EI 240');
    world.as(mate).edit({ rating: 'EI 30' });
    expect(verdict()).toMatchObject({
      position: 5,
      message: expect.stringContaining('no earlier event'),
    });
  });

  test('is not fooled when an answer is altered for an approval and then put back', () => {
    alterRating('EI 240');
    world.as(manager).move('approved');
    alterRating('EI 120');
    expect(verdict()?.position).toBe(5);
  });

  test('names a forged approval, a moved pin and a missing record', () => {
    const { item, records, ...rest } = dossierOf(world);
    const approved = records.map((record) => ({ ...record, stage: 'approved' }));
    expect(historyBreak({ ...rest, item, records: approved })?.message).toMatch(/^The stage of/);
    expect(historyBreak({ ...rest, records, item: { ...item, pin: null } })?.message).toMatch(
      /item’s pin/,
    );
    expect(historyBreak({ ...rest, item, records: [] })?.message).toMatch(/which is missing/);
  });

  test('accepts events with no hash only from this device’s own outbox', () => {
    const dossier = dossierOf(world.offline(mate).edit({ notes: 'Second coat' }).world);
    const unsentIds = new Set(dossier.events.slice(4).map(({ commandId }) => commandId));
    expect(historyBreak({ ...dossier, unsentIds })).toBeNull();
    expect(historyBreak(dossier)?.position).toBe(5);
  });
});

describe('as at a day', () => {
  const asAt = (day: string, zone = 'Europe/London') =>
    replay(arrivedBy(dossierOf(world).events, day, zone));

  test('the item stands as it did at the end of that day', () => {
    expect(asAt('2027-01-07').records.size).toBe(0);
    expect(currentIn(asAt('2027-01-08'))?.values).toEqual(COMPLETE);
    expect(asAt('2027-01-10')).toMatchObject({ status: 'approved', recordId: 'seal-first' });
    expect(currentIn(asAt('2027-01-11'))).toMatchObject({
      final: null,
      values: { rating: 'EI 120' },
    });
  });

  test('an edit counts from its arrival, whenever its device says that it was made', () => {
    const late = world.offline(mate).edit({ notes: 'Second coat' });
    world.now += 5 * DAY;
    late.sync();
    expect(currentIn(asAt('2027-01-16'))?.values.notes).toBeUndefined();
    expect(currentIn(asAt('2027-01-17'))?.values.notes).toBe('Second coat');
  });

  test('days end in the organisation’s time zone', () => {
    expect(asAt('2027-01-07', 'Pacific/Honolulu').records.size).toBe(1);
  });
});

test('the timeline tells old and new values, photos, and what lost a conflict', () => {
  const loser = world.offline(fitter).edit({ notes: 'One coat' });
  world.as(mate).edit({ notes: 'Two coats' });
  loser.sync();
  const { events, templates } = dossierOf(world);
  expect(timelineOf(events, templates)).toMatchObject([
    { lines: [], photos: [{ id: 'first' }] },
    { lines: [{ label: 'Rating', from: 'EI 60', to: 'EI 90' }] },
    { lines: [] },
    { lines: [{ label: 'Rating', from: 'EI 90', to: 'EI 120' }], photos: [{ id: 'repair' }] },
    { lines: [{ label: 'Notes', to: 'Two coats' }] },
    { losers: [{ label: 'Notes', text: 'One coat', by: { id: 'fitter' } }] },
  ]);
});
