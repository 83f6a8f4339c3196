import type { Description } from '@emberseal/domain/commands/define';
import { Holdups } from '@emberseal/domain/commands/ordering';
import type { ClockReading } from '@emberseal/domain/sync/clock';
import type { Command, Outcome } from '@emberseal/domain/sync/wire';

import type { Shelf } from './Shelf';
import type { Work } from './Work';

export interface Queued {
  id: string;
  position: number;
  command: Command;
  clock: ClockReading;
  /** Kept with it, because it must still read well once its site has been wiped. */
  description: Description & { site: string };
  /** Why the server refused it. */
  refusal?: string;
  /** The refused command that it waits with. */
  behind?: string;
}

export type Remedy = 'retry' | 'skip' | 'discard';

export const isDue = (queued: Queued) => !queued.refusal && !queued.behind;

const released = ({ refusal, behind, ...queued }: Queued): Queued => queued;

/** Commands that the server has not yet applied, in the order in which they were made. */
export class Outbox {
  readonly shelf: Shelf<Queued>;

  constructor(work: Work) {
    this.shelf = work.shelf<Queued>('outbox', (a, b) => a.position - b.position);
  }

  scopes(): Set<string> {
    return new Set(this.shelf.get().map(({ command }) => command.scope));
  }

  dueOn(scope: string): Command[] {
    const due = this.shelf
      .get()
      .filter((queued) => queued.command.scope === scope && isDue(queued));
    return due.map(({ command }) => command);
  }

  add(entries: readonly Omit<Queued, 'id' | 'position'>[]): Promise<void> {
    const last = this.shelf.get().at(-1)?.position ?? 0;
    return this.shelf.put(
      ...entries.map((entry, index) => ({
        ...entry,
        id: entry.command.id,
        position: last + index + 1,
      })),
    );
  }

  async settle(outcomes: readonly Outcome[]): Promise<void> {
    const applied = outcomes.filter(({ status }) => status === 'applied');
    await this.shelf.remove(...applied.map(({ id }) => id));

    const refusals = new Map<string, string>();
    for (const outcome of outcomes) {
      if (outcome.status === 'refused') refusals.set(outcome.id, outcome.reason);
    }
    if (refusals.size) await this.shelf.put(...this.stoppedBy(refusals));
  }

  retry(id: string): Promise<void> {
    const stopped = this.shelf.get().filter((queued) => queued.id === id || queued.behind === id);
    return this.shelf.put(...stopped.map(released));
  }

  retryAll(): Promise<void> {
    return this.shelf.put(
      ...this.shelf.get().flatMap((queued) => (isDue(queued) ? [] : released(queued))),
    );
  }

  /** Those that waited with it go on, to be judged by themselves. */
  skip(id: string): Promise<void> {
    const waiting = this.shelf.get().filter((queued) => queued.behind === id);
    return this.shelf.put(...waiting.map(released));
  }

  async discard(id: string): Promise<void> {
    await this.skip(id);
    await this.shelf.remove(id);
  }

  private stoppedBy(refusals: Map<string, string>): Queued[] {
    const holdups = new Holdups();
    const stopped: Queued[] = [];
    for (const queued of this.shelf.get().filter(isDue)) {
      const refusal = refusals.get(queued.id);
      const behind = refusal ? undefined : holdups.blocking(queued.command);
      if (!refusal && !behind) continue;
      holdups.add(queued.command, behind);
      stopped.push({ ...queued, refusal, behind });
    }
    return stopped;
  }
}
