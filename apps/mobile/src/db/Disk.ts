import { Semaphore } from 'async-mutex';

import { inBatches } from '@emberseal/domain/lists/inBatches';

import { NotSaved, StoreClosed } from './errors';
import type { KeyValues } from './KeyValues';
import { nextSlice, sliceIsSpent } from './slices';

/** SQLite on older phones binds at most 999 values to a statement. */
export const ATOMIC_KEYS = 900;

/** Each read costs a little to start, and an index of every site asks for hundreds. */
const READS_AT_ONCE = 12;
/** A browser takes a moment to ask for each key, and a large site has hundreds. */
const KEYS_A_READ = 50;
/** What one read gives arrives in one piece. */
export const PAGES_A_READ = 12;

type SharedRead = Readonly<{ keys: string[]; found: ReturnType<KeyValues['getMany']> }>;

export type Entry = [key: string, text: string];

/** One named AsyncStorage, in batches that a phone accepts. Once closed, it writes nothing more. */
export class Disk {
  private closed = false;
  private waiting: SharedRead | undefined;
  private readonly reading = new Semaphore(READS_AT_ONCE);

  constructor(private readonly storage: KeyValues) {}

  keys(): Promise<string[]> {
    return this.storage.getAllKeys();
  }

  async read(keys: readonly string[]): Promise<(string | null)[]> {
    const texts = await Promise.all(
      inBatches(keys, KEYS_A_READ).map(async (batch) => {
        const found = await this.inTurn(() => this.storage.getMany(batch));
        return batch.map((key) => found[key] ?? null);
      }),
    );
    return texts.flat();
  }

  /** Small reads that wait at the same time share one transaction, and fail together. */
  async readWithOthers(keys: readonly string[]): Promise<(string | null)[]> {
    if (keys.length === 0 || keys.length >= PAGES_A_READ) return this.read(keys);
    const hasRoom = this.waiting && this.waiting.keys.length + keys.length <= PAGES_A_READ;
    const shared = (hasRoom && this.waiting) || this.beginShared();
    shared.keys.push(...keys);
    const found = await shared.found;
    return keys.map((key) => found[key] ?? null);
  }

  /** In order, and all or nothing up to `ATOMIC_KEYS` entries. */
  async write(entries: readonly Entry[]): Promise<void> {
    for (const batch of inBatches(entries, ATOMIC_KEYS)) {
      await this.change(() => this.storage.setMany(Object.fromEntries(batch)));
    }
  }

  async remove(keys: readonly string[]): Promise<void> {
    for (const batch of inBatches(keys, ATOMIC_KEYS))
      await this.change(() => this.storage.removeMany(batch));
  }

  close(): void {
    this.closed = true;
  }

  private beginShared(): SharedRead {
    const keys: string[] = [];
    const found = this.inTurn(() => {
      if (this.waiting?.keys === keys) this.waiting = undefined;
      return this.storage.getMany(keys);
    });
    return (this.waiting = { keys, found });
  }

  private inTurn<T>(read: () => Promise<T>): Promise<T> {
    return this.reading.runExclusive(async () => {
      while (sliceIsSpent()) await nextSlice();
      return read();
    });
  }

  private async change(work: () => Promise<void>): Promise<void> {
    if (this.closed) throw new StoreClosed();
    try {
      await work();
    } catch (cause) {
      throw new NotSaved(cause);
    }
  }
}
