type Method = readonly [owner: object, name: string];

/** Counts the calls of some methods: all of them, and the most with no turn for the screen between. */
export function callsBetweenTurns<Name extends string>(methods: Record<Name, Method>) {
  const watched = Object.entries<Method>(methods).map(([name, [owner, method]]) => ({
    name,
    spy: jest.spyOn(owner as Record<string, () => unknown>, method),
    count: { all: 0, most: 0 },
  }));

  async function pace() {
    for (const { spy, count } of watched) {
      count.all += spy.mock.calls.length;
      count.most = Math.max(count.most, spy.mock.calls.length);
      spy.mockClear();
    }
  }
  const counts = Object.fromEntries(watched.map(({ name, count }) => [name, count]));
  return { pace, counts: counts as Record<Name, { all: number; most: number }> };
}
