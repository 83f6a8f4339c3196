import type { Address, Collection } from '@emberseal/domain/commands/collections';
import { INDEX_VERSION } from '@emberseal/domain/indexes/registry';
import type { Site } from '@emberseal/domain/sites/model';
import type { Cursor, Head, StoredRow } from '@emberseal/domain/sync/wire';

import type { Disk, Entry } from './Disk';
import { NO_CONTENTS, scopePrefix, type Contents } from './pages';
import { Table } from './Table';

/** All that start-up reads of a scope. It is written in one transaction with the rows it sums up. */
export interface Cover {
  indexVersion: number;
  site: Site | null;
  /** How far the server had got when last heard from. */
  latest: Head['collections'];
  /** The last commit of which any row is held. A reply can bring one before its head is heard of. */
  glimpsed?: number;
  tables: Partial<Record<Collection, Contents>>;
  /** Commands whose results these rows hold, in case the app stopped before they left the outbox. */
  settled: string[];
}

export const BLANK_COVER: Cover = {
  indexVersion: INDEX_VERSION,
  site: null,
  latest: {},
  tables: {},
  settled: [],
};

export const coverKey = (scope: string) => `${scopePrefix(scope)}cover`;

/** At most one for each collection in a call. */
export interface Arrival {
  collection: Collection;
  rows: readonly StoredRow[];
  cursor: Cursor;
  /** Set where the server's rows end before its head says that they do. */
  latest?: number;
}

/** The server's rows for one site, or for the organisation. */
export class ScopeCopy {
  private readonly tables = new Map<Collection, Table>();

  constructor(
    private readonly disk: Disk,
    readonly scope: string,
    public cover: Cover,
  ) {}

  contents(collection: Collection): Contents {
    return this.cover.tables[collection] ?? NO_CONTENTS;
  }

  table(collection: Collection): Table {
    let table = this.tables.get(collection);
    if (!table) {
      table = new Table(this.disk, this.scope, collection, () => this.contents(collection));
      this.tables.set(collection, table);
    }
    return table;
  }

  /** Stores rows, cursors and receipts together, and gives the rows that changed. */
  async receive(arrivals: readonly Arrival[], settled = this.cover.settled): Promise<Address[]> {
    const cover = { ...this.cover, tables: { ...this.cover.tables }, settled };
    const steps = await Promise.all(
      arrivals.map(async ({ collection, rows, cursor, latest }) => {
        const staged = await this.table(collection).stage(rows);
        cover.tables[collection] = { ...staged.contents, cursor };
        if (latest !== undefined) cover.latest = { ...cover.latest, [collection]: latest };
        for (const { seq } of rows) cover.glimpsed = Math.max(cover.glimpsed ?? 0, seq);
        const site = collection === 'sites' ? staged.changed.at(-1) : undefined;
        if (site) cover.site = site[2] as Site | null;
        return { ...staged, collection };
      }),
    );

    await this.save(
      cover,
      steps.flatMap(({ entries }) => entries),
    );
    for (const step of steps) step.adopt();
    return steps.flatMap(({ collection, changed }) =>
      changed.map(([id]) => ({ scope: this.scope, collection, id })),
    );
  }

  async rebuild(collection: Collection): Promise<void> {
    const { entries, contents } = await this.table(collection).rebuild();
    const cover = { ...this.cover, tables: { ...this.cover.tables, [collection]: contents } };
    // A large table takes several writes. Until the last, the scope stays marked for rebuilding.
    await this.save({ ...cover, indexVersion: 0 });
    await this.save(cover, entries);
  }

  async updateIndexes(): Promise<void> {
    if (this.cover.indexVersion === INDEX_VERSION) return;
    for (const collection of Object.keys(this.cover.tables)) {
      await this.rebuild(collection as Collection);
    }
    await this.save({ ...this.cover, indexVersion: INDEX_VERSION });
  }

  forget(): void {
    for (const table of this.tables.values()) table.forget();
  }

  /** The cover goes first, so that a crash part-way leaves an empty scope and not a holed one. */
  async erase(): Promise<void> {
    await this.disk.remove([coverKey(this.scope)]);
    this.cover = BLANK_COVER;
    this.tables.clear();
    const prefix = scopePrefix(this.scope);
    await this.disk.remove((await this.disk.keys()).filter((key) => key.startsWith(prefix)));
  }

  private async save(cover: Cover, entries: Entry[] = []): Promise<void> {
    await this.disk.write([...entries, [coverKey(this.scope), JSON.stringify(cover)]]);
    this.cover = cover;
  }
}
