import fc from 'fast-check';

import { atOnce, MEMBERS_A_STEP, sorting } from '../steps';

test('sorting in steps gives the order that Array.sort gives, ties included', () => {
  const byRank = (a: { rank: number }, b: { rank: number }) => a.rank - b.rank;
  const ranks = fc.array(fc.nat(50), { maxLength: 5 * MEMBERS_A_STEP, size: 'max' });
  fc.assert(
    fc.property(ranks, (list) => {
      const members = list.map((rank, place) => ({ rank, place }));
      expect(atOnce(sorting(members, byRank))).toEqual([...members].sort(byRank));
    }),
    { numRuns: 20 },
  );
});

test.each([
  ['in order', (place: number) => place],
  ['in reverse', (place: number) => -place],
  ['shuffled', (place: number) => (place * 7919) % 10_007],
])('no step in sorting 10,000 members that are %s makes many comparisons', (_, rankAt) => {
  let compared = 0;
  const steps = sorting(
    Array.from({ length: 10_000 }, (_unused, place) => rankAt(place)),
    (a, b) => {
      compared += 1;
      return a - b;
    },
  );
  for (let done = false; !done; compared = 0) {
    done = steps.next().done === true;
    expect(compared).toBeLessThan(16 * MEMBERS_A_STEP);
  }
});
