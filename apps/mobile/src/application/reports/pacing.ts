import type { Pace, Progress } from '@emberseal/reports/paced';

import { nextSlice, sliceIsSpent } from '../../db/slices';

const SHOWN_EVERY_MS = 100;

export class Cancelled extends Error {}

/** Lets taps through while a file is read or made, and now and then tells the screen. */
export function pacing(signal?: AbortSignal, show?: (progress: Progress) => void): Pace {
  let shownAt = performance.now();
  return async (progress) => {
    if (progress && !signal?.aborted && performance.now() - shownAt > SHOWN_EVERY_MS) {
      shownAt = performance.now();
      show?.(progress);
    }
    if (sliceIsSpent()) await nextSlice();
    if (signal?.aborted) throw new Cancelled();
  };
}
