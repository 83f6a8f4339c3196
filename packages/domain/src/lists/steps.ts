import { inBatches } from './inBatches';

/** Long work that can be paused between its steps, each of which is over in a moment. */
export type Steps<T> = Generator<void, T, void>;

export const MEMBERS_A_STEP = 250;

export function atOnce<T>(steps: Steps<T>): T {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}

export function* visiting<T>(
  list: readonly T[],
  visit: (member: T, place: number) => unknown,
): Steps<void> {
  for (let place = 0; place < list.length; place += 1) {
    visit(list[place] as T, place);
    if (place % MEMBERS_A_STEP === MEMBERS_A_STEP - 1) yield;
  }
}

export function* mapping<T, U>(list: readonly T[], turn: (member: T) => U): Steps<U[]> {
  const turned: U[] = [];
  yield* visiting(list, (member) => turned.push(turn(member)));
  return turned;
}

export function* filtering<T>(list: readonly T[], suits: (member: T) => unknown): Steps<T[]> {
  const kept: T[] = [];
  yield* visiting(list, (member) => suits(member) && kept.push(member));
  return kept;
}

type Compare<T> = (a: T, b: T) => number;

function* merging<T>(first: readonly T[], second: readonly T[], compare: Compare<T>): Steps<T[]> {
  const merged: T[] = [];
  let [left, right] = [0, 0];
  while (left < first.length && right < second.length) {
    const overtakes = compare(second[right] as T, first[left] as T) < 0;
    merged.push((overtakes ? second[right++] : first[left++]) as T);
    if (merged.length % MEMBERS_A_STEP === 0) yield;
  }
  return merged.concat(first.slice(left), second.slice(right));
}

/** Gives the very order that `Array.sort` would: members that tie stay as they were. */
export function* sorting<T>(list: readonly T[], compare: Compare<T>): Steps<T[]> {
  if (list.length <= MEMBERS_A_STEP) return [...list].sort(compare);
  const [first = [], second = []] = inBatches(list, Math.ceil(list.length / 2));
  yield;
  return yield* merging(yield* sorting(first, compare), yield* sorting(second, compare), compare);
}
