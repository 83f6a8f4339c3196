import type { Steps } from '@emberseal/domain/lists/steps';

export interface Progress {
  message: string;
  done: number;
  total: number;
}

/** Gives the screen a turn, with any news of how far the work has got. It throws to cancel. */
export type Pace = (progress?: Progress) => Promise<void>;

export async function paced<T>(steps: Steps<T>, pace: Pace): Promise<T> {
  await pace();
  for (;;) {
    const step = steps.next();
    await pace();
    if (step.done) return step.value;
  }
}
