/** Text goes by its code units, so that every device gives the same order. */
export const ascending = <K extends string | number>(a: K, b: K) => (a < b ? -1 : Number(a > b));

/** Works out each member's key once. */
export function sortedBy<T>(list: readonly T[], keyOf: (member: T) => string | number): T[] {
  return list
    .map((member) => ({ member, key: keyOf(member) }))
    .sort((a, b) => ascending(a.key, b.key))
    .map(({ member }) => member);
}
