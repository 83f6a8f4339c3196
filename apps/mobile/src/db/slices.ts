import {
  unstable_LowPriority as BEHIND_DRAWING,
  unstable_scheduleCallback as schedule,
} from 'scheduler';

import type { Steps } from '@emberseal/domain/lists/steps';

/** Short enough that a slow phone still answers a tap at once, with a step or two of overrun. */
const SLICE_MS = 6;

/** All long work shares one slice, so that two jobs at once block no longer than one. */
let slice: { endsAt: number; over: Promise<void> } | undefined;

/** React's scheduler needs no timer, which a hidden tab and a backgrounded Android app hold back. */
function currentSlice() {
  slice ??= {
    endsAt: performance.now() + SLICE_MS,
    over: new Promise((resolve) =>
      schedule(BEHIND_DRAWING, () => {
        slice = undefined;
        resolve();
      }),
    ),
  };
  return slice;
}

export const sliceIsSpent = () => currentSlice().endsAt < performance.now();

/** Lets taps and drawing through now, as before one step that is known to be long. */
export async function nextSlice(): Promise<void> {
  // Jobs that wait together take a slice each, in turn.
  do await currentSlice().over;
  while (slice);
  currentSlice();
}

/** Await it between the steps of a long job. A job that is over within a slice never waits. */
export const giveWay = () => (sliceIsSpent() ? nextSlice() : undefined);

/** A loop over any number of things. They must not change meanwhile. */
export async function eachInSlices<T>(things: Iterable<T>, visit: (thing: T) => void) {
  for (const thing of things) {
    if (sliceIsSpent()) await nextSlice();
    visit(thing);
  }
}

export async function inSlices<T>(steps: Steps<T>): Promise<T> {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
    await giveWay();
  }
}
