import seedrandom from 'seedrandom';

export type Dice = ReturnType<typeof diceFrom>;

/** A list's members in turn, without end. */
export function nth<T>(list: readonly T[], index: number): T {
  const member = list[index % list.length];
  if (member === undefined) throw new Error('The list is empty.');
  return member;
}

export const times = <T>(length: number, make: (index: number) => T) =>
  Array.from({ length }, (_, index) => make(index));

/** The same seed gives the same throws. */
export function diceFrom(...seed: (string | number)[]) {
  const next = seedrandom.xor4096(seed.join('/'));
  const between = (least: number, most: number) => least + next() * (most - least);
  const whole = (least: number, most: number) => Math.floor(between(least, most + 1));
  return {
    between,
    whole,
    pick: <T>(list: readonly T[]) => nth(list, whole(0, list.length - 1)),
    id: () => Buffer.from(Int32Array.from(times(4, next.int32)).buffer).toString('hex'),
  };
}
