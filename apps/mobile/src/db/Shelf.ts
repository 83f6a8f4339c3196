import { Mutex } from 'async-mutex';

import type { Disk } from './Disk';
import { Observable, type Watchable } from './Observable';

/**
 * Things that exist only on this device, such as queued commands or form drafts, each under a key
 * of its own. What it shows has always been stored: memory changes only after the write.
 */
export class Shelf<T extends { id: string }> implements Watchable<readonly T[]> {
  private readonly turn = new Mutex();
  private readonly byId: Map<string, T>;
  private readonly list: Observable<readonly T[]>;

  constructor(
    private readonly disk: Disk,
    private readonly name: string,
    things: readonly T[],
  ) {
    this.byId = new Map(things.map((thing) => [thing.id, thing]));
    this.list = new Observable(things);
  }

  readonly get = () => this.list.get();

  readonly subscribe = (listener: () => void) => this.list.subscribe(listener);

  find(id: string): T | undefined {
    return this.byId.get(id);
  }

  put(...things: T[]): Promise<void> {
    return this.turn.runExclusive(async () => {
      if (things.length === 0) return;
      await this.disk.write(things.map((thing) => [this.key(thing.id), JSON.stringify(thing)]));
      for (const thing of things) this.byId.set(thing.id, thing);
      this.list.set([...this.byId.values()]);
    });
  }

  remove(...ids: string[]): Promise<void> {
    return this.turn.runExclusive(async () => {
      if (!ids.some((id) => this.byId.has(id))) return;
      await this.disk.remove(ids.map((id) => this.key(id)));
      for (const id of ids) this.byId.delete(id);
      this.list.set([...this.byId.values()]);
    });
  }

  /** Resolves once every write asked for so far has ended. */
  settled(): Promise<void> {
    return this.turn.runExclusive(() => undefined);
  }

  private key(id: string): string {
    return `${this.name}/${id}`;
  }
}
