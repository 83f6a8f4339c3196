import type { Progress } from '@emberseal/reports/source';

import { nextSlice, sliceIsSpent } from '../../db/slices';

const SHOWN_EVERY_MS = 100;

export class Cancelled extends Error {}

/** A report's `progress`: it lets taps through, and now and then tells the screen. */
export function pacing(signal: AbortSignal, show?: (progress: Progress) => void) {
  let shownAt = performance.now();
  return async (progress?: Progress) => {
    if (progress && !signal.aborted && performance.now() - shownAt > SHOWN_EVERY_MS) {
      shownAt = performance.now();
      show?.(progress);
    }
    if (sliceIsSpent()) await nextSlice();
    if (signal.aborted) throw new Cancelled();
  };
}
