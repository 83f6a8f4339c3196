import fc from 'fast-check';

import { BLANK, editsBetween, type Fields } from '../cells';
import { merge } from '../merge';
import type { Stamp, Stamped } from '../model';

const stamp = (id: string, at: number): Stamp => ({ id, at, by: { id, name: id }, device: id });

function created(values: Fields): Stamped<Fields> {
  return merge<Fields>(BLANK, editsBetween<Fields>(BLANK, values), stamp('first', 0));
}

/** An edit made on a device that was showing `showing`, ready to arrive at any later state. */
function edit(showing: Stamped<Fields>, changed: Fields, by: Stamp) {
  const edits = editsBetween(showing, { ...showing.values, ...changed });
  return (state: Stamped<Fields>) => merge(state, edits, by);
}

describe('merging edits', () => {
  const start = created({ rating: 'EI 30', depth: 50, photos: [{ id: 'p1' }] });

  it('keeps both changes when two people edit different fields', () => {
    const mine = edit(start, { rating: 'EI 60' }, stamp('a', 2));
    const theirs = edit(start, { depth: 100 }, stamp('b', 1));
    const merged = theirs(mine(start));
    expect(merged.values).toMatchObject({ rating: 'EI 60', depth: 100 });
    expect(merged.clashes).toEqual([]);
  });

  it('gives one field to the later edit, whichever arrives first, and names the loser', () => {
    const earlier = edit(start, { rating: 'EI 60' }, stamp('a', 1));
    const later = edit(start, { rating: 'EI 120' }, stamp('b', 2));
    for (const merged of [later(earlier(start)), earlier(later(start))]) {
      expect(merged.values.rating).toBe('EI 120');
      expect(merged.clashes).toMatchObject([
        { field: 'rating', kept: { value: 'EI 120', at: 2 }, lost: { value: 'EI 60', at: 1 } },
      ]);
    }
  });

  it('lets someone who saw a value replace it, even with a slower clock', () => {
    const seen = edit(start, { rating: 'EI 60' }, stamp('a', 100))(start);
    const merged = edit(seen, { rating: 'EI 90' }, stamp('b', 5))(seen);
    expect(merged).toMatchObject({ values: { rating: 'EI 90' }, clashes: [] });
  });

  it('finds no clash when both people gave the same answer', () => {
    const first = edit(start, { rating: 'EI 60' }, stamp('a', 1));
    const second = edit(start, { rating: 'EI 60' }, stamp('b', 2));
    expect(second(first(start))).toMatchObject({ changes: [], clashes: [] });
  });

  it('keeps every photo when one person adds and another adds and removes', () => {
    const adds = edit(start, { photos: [{ id: 'p1' }, { id: 'p2' }] }, stamp('a', 1));
    const swaps = edit(start, { photos: [{ id: 'p3' }] }, stamp('b', 2));
    const merged = swaps(adds(start));
    expect(merged.values.photos).toEqual([{ id: 'p2' }, { id: 'p3' }]);
    expect(merged.clashes).toEqual([]);
  });

  it('treats 0 and No as answers, and an emptied field as none', () => {
    const changed = { depth: 0, moves: false, rating: undefined, photos: [] };
    expect(edit(start, changed, stamp('a', 1))(start).values).toEqual({ depth: 0, moves: false });
  });

  it('lets a higher rank win a clash even when it is the earlier edit', () => {
    const rank = (_: unknown, value: unknown) => (value === 'EI 60' ? 1 : 0);
    const to = (rating: string) => editsBetween(start, { ...start.values, rating });
    const first = merge(start, to('EI 60'), stamp('a', 1), rank);
    expect(merge(first, to('EI 90'), stamp('b', 2), rank).values.rating).toBe('EI 60');
  });

  it('refuses a member filed under another id, and one cell set twice', () => {
    const misnamed = { field: 'photos', member: 'p2', value: { id: 'p1' }, seen: null };
    const depth = { field: 'depth', value: 1, seen: 'first' };
    expect(() => merge(start, [misnamed], stamp('a', 1))).toThrow('not in a readable form');
    expect(() => merge(start, [depth, depth], stamp('a', 1))).toThrow('not in a readable form');
  });

  it('ends with the same answers in every order of arrival', () => {
    const answer = fc.record({
      field: fc.constantFrom('rating', 'depth', 'constructor'),
      value: fc.option(fc.nat(3), { nil: undefined }),
      at: fc.integer({ min: 1, max: 4 }),
    });
    fc.assert(
      fc.property(fc.array(answer, { maxLength: 6 }), (answers) => {
        const edits = answers.map(({ field, value, at }, index) =>
          edit(start, { [field]: value }, stamp(`device-${index}`, at)),
        );
        const outcome = (order: typeof edits) =>
          order.reduce<Stamped<Fields>>((state, arrive) => arrive(state), start).values;
        expect(outcome([...edits].reverse())).toEqual(outcome(edits));
      }),
    );
  });
});
