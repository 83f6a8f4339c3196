/** Of members with the same key, the last is kept, in the place of the first. */
export function keyBy<T, K>(list: Iterable<T>, keyOf: (member: T) => K): Map<K, T> {
  const members = new Map<K, T>();
  for (const member of list) members.set(keyOf(member), member);
  return members;
}

export const byId = <T extends { id: string }>(list: Iterable<T>) => keyBy(list, ({ id }) => id);

export function distinctBy<T>(list: Iterable<T>, keyOf: (member: T) => unknown): T[] {
  return [...keyBy(list, keyOf).values()];
}
