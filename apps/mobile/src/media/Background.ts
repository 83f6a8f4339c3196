import { wrap, type Remote } from 'comlink';

import { Refusal } from '@emberseal/domain/commands/define';

const NOT_STARTED = 'Part of the app did not load. Reload the page, with a signal, and try again.';

/** A browser's Worker, for a library call or a canvas that cannot be worked in slices. */
export class Background<Api> {
  private readonly api: Remote<Api>;

  constructor(private readonly worker: Worker) {
    this.api = wrap(worker);
  }

  /** Comlink alone would wait for ever on a Worker that has failed. */
  ask<Answer>(question: (api: Remote<Api>) => Promise<Answer>): Promise<Answer> {
    return new Promise((resolve, reject) => {
      const fail = (cause: Event) => reject(new Refusal(NOT_STARTED, { cause }));
      this.worker.addEventListener('error', fail);
      question(this.api)
        .then(resolve, reject)
        .finally(() => this.worker.removeEventListener('error', fail));
    });
  }

  /** Frees all that the Worker held. */
  readonly close = (): void => this.worker.terminate();
}
