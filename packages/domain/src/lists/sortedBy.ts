import { atOnce, mapping, sorting, type Steps } from './steps';

/** Text goes by its code units, so that every device gives the same order. */
export const ascending = <K extends string | number>(a: K, b: K) => (a < b ? -1 : Number(a > b));

type KeyOf<T> = (member: T) => string | number;

/** Works out each member's key once. */
export function* sortingBy<T>(list: readonly T[], keyOf: KeyOf<T>): Steps<T[]> {
  const keyed = yield* mapping(list, (member) => ({ member, key: keyOf(member) }));
  const sorted = yield* sorting(keyed, (a, b) => ascending(a.key, b.key));
  return sorted.map(({ member }) => member);
}

export const sortedBy = <T>(list: readonly T[], keyOf: KeyOf<T>) => atOnce(sortingBy(list, keyOf));
