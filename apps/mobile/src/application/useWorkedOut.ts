import { startTransition, useEffect, useState } from 'react';

import type { Steps } from '@emberseal/domain/lists/steps';

import { nextSlice, sliceIsSpent } from '../db/slices';
import { useRedraw } from './watching';

type Job<T> = Readonly<{ steps: Steps<T>; turn: number }>;

/** Finishes the job in hand before it takes up the newest, so that a download cannot starve it. */
class Workbench<T> {
  /** Steps run only once, and the same ones may be handed in again. */
  private readonly outcomes = new WeakMap<Steps<T>, IteratorReturnResult<T>>();
  private newest?: Job<T>;
  private turns = 0;
  private answer: { turn: number; value?: T } = { turn: 0 };
  private failure?: { error: unknown };
  private working = false;
  private onAnswer?: () => void;

  answerTo(steps: Steps<T> | undefined, onInput: boolean): T | undefined {
    if (steps !== this.newest?.steps) {
      const turn = ++this.turns;
      this.newest = steps && { steps, turn };
      // Only a first answer is worth a whole slice of a render, to save showing a spinner.
      if (this.newest) this.advance(this.newest, onInput || this.answer.value !== undefined);
      else this.answer = { turn };
    }
    if (this.failure) throw this.failure.error;
    return this.answer.value;
  }

  carryOn(onAnswer: () => void): () => void {
    this.onAnswer = onAnswer;
    if (!this.working) void this.work();
    return () => (this.onAnswer = undefined);
  }

  private isWanted({ turn }: Job<T>): boolean {
    return Boolean(this.onAnswer) && !this.failure && turn > this.answer.turn;
  }

  private async work() {
    this.working = true;
    for (let job = this.newest; job && this.isWanted(job); job = this.newest) {
      while (this.isWanted(job)) {
        await nextSlice();
        if (this.isWanted(job)) this.advance(job);
      }
      this.onAnswer?.();
    }
    this.working = false;
  }

  private advance({ steps, turn }: Job<T>, oneStep = false) {
    try {
      let step = this.outcomes.get(steps) ?? steps.next();
      while (!step.done && !oneStep && !sliceIsSpent()) step = steps.next();
      if (!step.done) return;
      this.outcomes.set(steps, step);
      this.answer = { turn, value: step.value };
    } catch (error) {
      this.failure = { error };
    }
  }
}

/**
 * The outcome of long work, such as sorting a site's items. Short work is answered in the same
 * render. Longer work goes on in slices, and the last outcome stands meanwhile. Memoise `steps`.
 * `onInput` is for work that a tap or a key begins, whose render must not wait for it.
 */
export function useWorkedOut<T>(
  steps: Steps<T> | undefined,
  { onInput = false } = {},
): T | undefined {
  const [workbench] = useState(() => new Workbench<T>());
  const redraw = useRedraw();
  // After every render, since one that React threw away may have handed in other work.
  useEffect(() => workbench.carryOn(() => startTransition(redraw)));
  return workbench.answerTo(steps, onInput);
}
