import fc from 'fast-check';

import { CodedMap } from '../CodedMap';

/** These two have the same hash. */
const TWINS = ['b\u0001', 'a\u0084'];

const id = fc.oneof(fc.constantFrom('', 'seal', 'seal_1', ...TWINS), fc.uuid());
const value = fc.option(fc.nat(3));
const change = fc.tuple(fc.constantFrom('set', 'delete'), id, value);

test('it answers as a Map does', () => {
  fc.assert(
    fc.property(fc.array(change), (changes) => {
      const [ours, plain] = [new CodedMap<number | null>(), new Map<string, number | null>()];
      for (const [kind, key, given] of changes) {
        for (const map of [ours, plain]) {
          if (kind === 'set') map.set(key, given);
          else map.delete(key);
        }
      }

      expect(ours.size).toBe(plain.size);
      expect([...ours.values()].sort()).toEqual([...plain.values()].sort());
      for (const key of [...TWINS, ...changes.map(([, changed]) => changed)]) {
        expect([ours.has(key), ours.get(key)]).toEqual([plain.has(key), plain.get(key)]);
      }
    }),
  );
});
