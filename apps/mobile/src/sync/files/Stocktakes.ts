import { Mutex } from 'async-mutex';

import type { Collection, Row } from '@emberseal/domain/commands/collections';
import {
  filesWanted,
  TIERS,
  WITH_FILES,
  type Tier,
  type WantedFile,
} from '@emberseal/domain/media/wanted';

import { readParts, scopePrefix } from '../../db/pages';
import { eachInSlices } from '../../db/slices';
import type { Store } from '../../db/Store';
import type { Library } from './Library';
import { Stocktake } from './Stocktake';

/** What a finished stocktake found, true for as long as the site's rows stay at these cursors. */
interface Note {
  cursors: string;
  missing: WantedFile[];
}

const noteKey = (scope: string, tier: Tier) => `${scopePrefix(scope)}files-${tier}`;

/** Each site's stocktakes. They are noted on disk, so a launch reads no rows that have not changed. */
export class Stocktakes {
  /** Sites whose files are wiped and whose rows are about to be. */
  readonly withdrawn = new Set<string>();
  private readonly open = new Map<string, Stocktake>();
  private readonly turn = new Mutex();

  constructor(
    private readonly store: Store,
    private readonly library: Library,
  ) {
    store.arrived.subscribe(() => {
      const arrived = store.arrived.get();
      if (!arrived) return;
      this.withdrawn.delete(arrived.scope);
      for (const tier of TIERS) this.find(arrived.scope, tier)?.hear(arrived.arrivals);
    });
    library.lastDownloaded.subscribe(() => {
      const file = library.lastDownloaded.get();
      if (!file) return;
      for (const tier of TIERS) this.find(file.scope, tier)?.downloaded(file.hash);
    });
  }

  find(scope: string, tier: Tier): Stocktake | undefined {
    return this.open.get(noteKey(scope, tier));
  }

  /** Starts the stocktake if need be, and takes it as far as the next missing files. */
  advance(scope: string, tier: Tier, signal: AbortSignal): Promise<void> {
    return this.turn.runExclusive(async () => {
      try {
        await (this.find(scope, tier) ?? (await this.resume(scope, tier))).advance(signal);
      } catch (error) {
        this.open.delete(noteKey(scope, tier));
        throw error;
      }
    });
  }

  note(scope: string, tier: Tier): Promise<void> {
    return this.turn.runExclusive(async () => {
      const stocktake = this.find(scope, tier);
      if (!stocktake?.finished) return;
      stocktake.noted = true;
      const note: Note = { cursors: this.cursors(scope), missing: [...stocktake.missing.values()] };
      await this.store.copyDisk.write([[noteKey(scope, tier), JSON.stringify(note)]]);
    });
  }

  /** Runs something that removes a site's files. The notes go first, so none outlives its truth. */
  forgetting<T>(scope: string, remove: () => Promise<T>): Promise<T> {
    return this.turn.runExclusive(async () => {
      const keys = TIERS.map((tier) => noteKey(scope, tier));
      for (const key of keys) this.open.delete(key);
      await this.store.copyDisk.remove(keys);
      return remove();
    });
  }

  async hashesWanted(scope: string, tiers: readonly Tier[]): Promise<Set<string>> {
    const hashes = new Set<string>();
    await this.eachRow(scope, WITH_FILES, (row) => {
      for (const { file } of tiers.flatMap((tier) => filesWanted(row, tier))) hashes.add(file.hash);
    });
    return hashes;
  }

  async marksAwaited(scope: string): Promise<Set<string>> {
    const marks = new Set<string>();
    await this.eachRow(scope, ['awaited'], (row) => {
      if ('marks' in row) for (const mark of row.marks) marks.add(mark);
    });
    return marks;
  }

  private async eachRow(scope: string, among: readonly Collection[], visit: (row: Row) => void) {
    for (const collection of among) {
      for (let read = 0; ; read += 1) {
        const pages = await this.store.storedPages(scope, collection, read);
        if (pages.length === 0) break;
        await eachInSlices(pages, (rows) => rows.forEach(visit));
      }
    }
  }

  private async resume(scope: string, tier: Tier): Promise<Stocktake> {
    const [note] = await readParts<Note>(this.store.copyDisk, [noteKey(scope, tier)]);
    const missing = note?.value.cursors === this.cursors(scope) ? note.value.missing : undefined;
    const stocktake = new Stocktake(this.store, this.library.files, scope, tier, missing);
    this.open.set(noteKey(scope, tier), stocktake);
    return stocktake;
  }

  private cursors(scope: string): string {
    return JSON.stringify(WITH_FILES.map((collection) => this.store.cursor(scope, collection)));
  }
}
