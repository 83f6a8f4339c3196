/** Something being edited, with what Undo and Redo would bring back. */
export type Steps<T> = Readonly<{
  past: readonly T[];
  present: T;
  future: readonly T[];
  /** Names the box that was last typed in. */
  box?: string;
}>;

const REMEMBERED = 100;

export const firstStep = <T>(present: T): Steps<T> => ({ past: [], present, future: [] });

/** A run of typing in one box is one step. */
export function stepTo<T>(steps: Steps<T>, present: T, box?: string): Steps<T> {
  const continues = box !== undefined && box === steps.box;
  const past = continues ? steps.past : [...steps.past, steps.present].slice(-REMEMBERED);
  return { past, present, future: [], box };
}

export function undone<T>(steps: Steps<T>): Steps<T> {
  const present = steps.past.at(-1);
  if (present === undefined) return steps;
  return { past: steps.past.slice(0, -1), present, future: [steps.present, ...steps.future] };
}

export function redone<T>(steps: Steps<T>): Steps<T> {
  const [present, ...future] = steps.future;
  return present === undefined ? steps : { past: [...steps.past, steps.present], present, future };
}
