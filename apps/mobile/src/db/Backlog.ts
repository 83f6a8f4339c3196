import { StoreClosed } from './errors';
import { nextSlice } from './slices';

/** Enough for an ordinary day's work. */
const STRETCHES_AT_LAUNCH = 5;

/**
 * Sites with so much unsent work, such as an import, that it is replayed after the app has opened.
 * Until that ends, nothing of them is shown or changed. To name no scopes is to name them all.
 */
export class Backlog {
  private readonly replays = new Map<string, Promise<void>>();
  private closed = false;

  constructor(private readonly onCleared: (scope: string) => void) {}

  /** Resolves when the app can open. `replayStretch` gives whether more is left. */
  async begin(scope: string, replayStretch: () => Promise<boolean>): Promise<void> {
    for (let done = 0; done < STRETCHES_AT_LAUNCH; done += 1) if (!(await replayStretch())) return;
    const replay = this.clear(scope, replayStretch);
    this.replays.set(scope, replay);
    // A failure leaves the site shut, and reaches whoever next asks for it.
    replay.catch(() => undefined);
  }

  has(scopes?: readonly string[]): boolean {
    return this.replaysOf(scopes).length > 0;
  }

  after<T>(scopes: readonly string[] | undefined, task: () => Promise<T>): Promise<T> {
    return this.has(scopes) ? Promise.all(this.replaysOf(scopes)).then(task) : task();
  }

  close(): void {
    this.closed = true;
  }

  private replaysOf(scopes: readonly string[] = [...this.replays.keys()]): Promise<void>[] {
    return scopes.flatMap((scope) => this.replays.get(scope) ?? []);
  }

  private async clear(scope: string, replayStretch: () => Promise<boolean>): Promise<void> {
    do {
      await nextSlice();
      if (this.closed) throw new StoreClosed();
    } while (await replayStretch());
    this.replays.delete(scope);
    this.onCleared(scope);
  }
}
