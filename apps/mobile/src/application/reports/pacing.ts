import type { Progress } from '@emberseal/reports/source';

import { pause } from '../../db/pause';

const WORK_MS = 50;

export class Cancelled extends Error {}

/** A report's `progress`: now and then it tells the screen, and lets taps through. */
export function pacing(signal: AbortSignal, show?: (progress: Progress) => void) {
  let since = Date.now();
  return async (progress: Progress) => {
    if (Math.abs(Date.now() - since) > WORK_MS && !signal.aborted) {
      show?.(progress);
      await pause();
      since = Date.now();
    }
    if (signal.aborted) throw new Cancelled();
  };
}
