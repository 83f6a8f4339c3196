import type { Collection, Row } from '@emberseal/domain/commands/collections';
import type { IndexName } from '@emberseal/domain/indexes/registry';
import type { IdMap } from '@emberseal/domain/lists/IdMap';
import { inBatches } from '@emberseal/domain/lists/inBatches';
import { atOnce } from '@emberseal/domain/lists/steps';
import type { StoredRow } from '@emberseal/domain/sync/wire';

import { PAGES_A_READ, type Disk, type Entry } from './Disk';
import { idMap } from './idMap';
import {
  directoryOf,
  idsIn,
  NO_CONTENTS,
  PAGE_SIZE,
  pageKey,
  pagesHolding,
  readParts,
  rowsIn,
  type Contents,
  type Page,
  type Parsed,
  type Part,
  type Slot,
  type Wanted,
} from './pages';
import { entriesOf, indexesOn, recount, type Indexed } from './projections';
import { shareAlikeParts } from './sharing';
import { eachInSlices, inSlices } from './slices';

export class Damaged extends Error {
  constructor(readonly table: Table) {
    super(`A stored page of ${table.collection} is damaged.`);
  }
}

/** A change that is ready to write. Memory follows only once the write has succeeded. */
export interface Staged {
  entries: Entry[];
  contents: Contents;
  changed: Slot[];
  adopt(): void;
}

/** A page is the same object until one of its rows changes, so a picker may remember its answer. */
type Picker = (page: Page) => readonly Row[];

/** One collection of one scope, as the server last gave it, in pages that load on demand. */
export class Table {
  private pages = new Map<number, Page>();
  /** The ids on each page, which is all that a search by a test needs. */
  private ids: string[][] | undefined;
  /** Made only once a row is asked for by its id. */
  private directory: IdMap<number> | undefined;
  private readonly indexes = new Map<IndexName, Map<number, Indexed[]>>();
  /** Someone asked for every row, so new pages stay in memory too. */
  private wanted = false;

  constructor(
    private readonly disk: Disk,
    readonly scope: string,
    readonly collection: Collection,
    private readonly contents: () => Contents,
  ) {}

  peek(id: string): Row | null | undefined {
    if (!this.directory) return this.contents().pages ? undefined : null;
    const number = this.directory.get(id);
    if (number === undefined) return null;
    const page = this.pages.get(number);
    return page && (page.slots.find((slot) => slot[0] === id)?.[2] ?? null);
  }

  /** Every row, or those picked from each page, once all pages have been fetched. */
  peekAll(pick: Picker = ({ slots }) => rowsIn(slots)): Row[] | undefined {
    if (this.pages.size < this.contents().pages) return undefined;
    this.wanted = true;
    return this.rowsOn(this.numbers(), pick);
  }

  /** The rows whose ids pass a test, once their pages have been fetched. */
  peekSome(wanted: Wanted): Row[] | undefined {
    if (!this.ids) return this.contents().pages ? undefined : [];
    return this.rowsOn(atOnce(pagesHolding(this.ids, wanted)), ({ slots }) =>
      rowsIn(slots, wanted),
    );
  }

  peekIndex(name: IndexName): Iterable<Indexed[]> | undefined {
    if (!this.contents().indexed[name]?.length) this.indexes.set(name, new Map());
    return this.indexes.get(name)?.values();
  }

  async fetch(ids: readonly string[]): Promise<void> {
    const directory = await this.fetchDirectory();
    await this.fetchPages(ids.flatMap((id) => directory.get(id) ?? []));
  }

  async fetchSome(wanted: Wanted): Promise<void> {
    await this.fetchPages(await this.findPages(wanted));
  }

  async fetchAll(): Promise<void> {
    const held = this.pages;
    await this.fetchPages(this.numbers());
    // Made afresh from the rows' own ids, so that none is held twice.
    const ids = this.numbers().map((number) => idsIn(held.get(number)?.slots ?? []));
    const directory = await directoryOf(ids);
    if (held === this.pages) [this.ids, this.directory] = [ids, directory];
  }

  /** The rows whose ids pass a test, or all. Pages that are read for them do not stay in memory. */
  async borrow(wanted?: Wanted): Promise<Row[]> {
    const rows: Row[] = [];
    const numbers = wanted ? await this.findPages(wanted) : this.numbers();
    for (const some of inBatches(numbers, PAGES_A_READ)) {
      const held = some.flatMap((number) => this.pages.get(number)?.slots ?? []);
      const missing = some.filter((number) => !this.pages.has(number));
      const read = (await this.read<Slot[]>('rows', missing)).flatMap(([, { value }]) => value);
      for (const row of rowsIn([...held, ...read], wanted)) rows.push(row);
    }
    return rows;
  }

  async fetchIndex(name: IndexName): Promise<void> {
    if (this.peekIndex(name)) return;
    const parts = await this.read<Indexed[]>(`index-${name}`, this.contents().indexed[name] ?? []);
    this.indexes.set(name, new Map(parts.map(([number, { value }]) => [number, value])));
  }

  /** Frees the memory. Everything can be fetched again. */
  forget(): void {
    this.pages = new Map();
    this.ids = this.directory = undefined;
    this.wanted = false;
  }

  /** Places rows from the server. A row replaces only one with a lower sequence number. */
  async stage(incoming: readonly StoredRow[]): Promise<Staged> {
    const contents = { ...this.contents(), tallies: { ...this.contents().tallies } };
    const directory = await this.fetchDirectory();
    const homes = incoming.flatMap(({ id }) => directory.get(id) ?? []);
    await this.fetchPages(contents.pages ? [...homes, contents.pages - 1] : []);

    const drafts = new Map<number, Page>();
    const moved = idMap<number>();
    const changed: Slot[] = [];
    const pageAt = (number: number) => drafts.get(number) ?? this.pages.get(number);
    const draftOf = (number: number): Page => {
      const { slots = [], size = 0 } = pageAt(number) ?? {};
      const draft = drafts.get(number) ?? { slots: [...slots], size };
      drafts.set(number, draft);
      return draft;
    };

    await eachInSlices(incoming, ({ id, seq, json }) => {
      const size = id.length + (json?.length ?? 0);
      const home = moved.get(id) ?? directory.get(id) ?? -1;
      const old = pageAt(home)?.slots.find((slot) => slot[0] === id);
      if (old && old[1] >= seq) return;
      const slot: Slot = [id, seq, json === null ? null : JSON.parse(json)];
      recount(contents.tallies, this.collection, old?.[2] ?? null, slot[2]);
      changed.push(slot);

      if (old) {
        const page = draftOf(home);
        page.size -= id.length + JSON.stringify(old[2]).length;
        // Rows grow as they are filled in, so one that would swell its page moves to the end.
        const stays = page.slots.length === 1 || page.size + size <= 2 * PAGE_SIZE;
        page.slots.splice(page.slots.indexOf(old), 1, ...(stays ? [slot] : []));
        if (stays) {
          page.size += size;
          return;
        }
      }
      if ((pageAt(contents.pages - 1)?.size ?? PAGE_SIZE) >= PAGE_SIZE) contents.pages += 1;
      const last = draftOf(contents.pages - 1);
      last.slots.push(slot);
      last.size += size;
      moved.set(id, contents.pages - 1);
    });
    return { ...(await this.staged(drafts, contents)), changed };
  }

  /** Remakes all that is derived from the rows. A page that cannot be read is downloaded again. */
  async rebuild(): Promise<Staged> {
    const keys = this.numbers().map((number) => this.key('rows', number));
    const parts = await readParts<Slot[]>(this.disk, keys);
    const { cursor } = parts.includes(null) ? NO_CONTENTS : this.contents();
    const contents = { pages: parts.length, cursor, tallies: {}, indexed: {} };
    const pages = parts.map((part) => ({ slots: part?.value ?? [], size: part?.size ?? 0 }));
    await eachInSlices(pages, ({ slots }) => {
      for (const slot of slots) recount(contents.tallies, this.collection, null, slot[2]);
    });
    this.forget();
    this.indexes.clear();
    return { ...(await this.staged(new Map(pages.entries()), contents)), changed: [] };
  }

  private async staged(drafts: Map<number, Page>, contents: Contents) {
    const entries: Entry[] = [];
    const afterwards: (() => void)[] = [];
    const indexed = { ...contents.indexed };

    await eachInSlices(drafts, ([number, { slots }]) => {
      const text = JSON.stringify(slots);
      const ids = idsIn(slots);
      entries.push(
        [this.key('rows', number), text],
        [this.key('ids', number), JSON.stringify(ids)],
      );
      afterwards.push(() => {
        if (this.ids) this.ids[number] = ids;
        for (const id of ids) this.directory?.set(id, number);
        // A long download passes through memory without staying in it.
        const passing = !this.wanted && !this.pages.has(number) && drafts.size > 2;
        if (!passing) this.pages.set(number, { slots, size: text.length });
      });

      const rows = slots.map((slot) => slot[2]);
      for (const name of indexesOn(this.collection)) {
        const found = entriesOf(name, this.scope, rows);
        afterwards.push(() => this.indexes.get(name)?.set(number, found));
        const others = indexed[name]?.filter((other) => other !== number) ?? [];
        indexed[name] = found.length ? [...others, number] : others;
        if (found.length) entries.push([this.key(`index-${name}`, number), JSON.stringify(found)]);
      }
    });

    const adopt = () => afterwards.forEach((step) => step());
    return { entries, contents: { ...contents, indexed }, adopt };
  }

  private async fetchIds(): Promise<string[][]> {
    this.ids ??= (await this.read<string[]>('ids', this.numbers())).map(([, { value }]) => value);
    return this.ids;
  }

  private async fetchDirectory(): Promise<IdMap<number>> {
    return (this.directory ??= await directoryOf(await this.fetchIds()));
  }

  private async findPages(wanted: Wanted): Promise<number[]> {
    return inSlices(pagesHolding(await this.fetchIds(), wanted));
  }

  private async fetchPages(numbers: number[]): Promise<void> {
    const missing = [...new Set(numbers)].filter((number) => !this.pages.has(number));
    for (const [number, { value, size }] of await this.read('rows', missing, shareAlikeParts)) {
      this.pages.set(number, { slots: value, size });
    }
  }

  private rowsOn(numbers: readonly number[], pick: Picker): Row[] | undefined {
    const rows: Row[] = [];
    for (const number of numbers) {
      const page = this.pages.get(number);
      if (!page) return undefined;
      rows.push(...pick(page));
    }
    return rows;
  }

  private async read<T>(part: Part, numbers: number[], finish?: (value: T) => void) {
    const keys = numbers.map((number) => this.key(part, number));
    const batches = inBatches(keys, PAGES_A_READ).map((some) => readParts(this.disk, some, finish));
    const parts = (await Promise.all(batches)).flat();
    return numbers.map((number, index): [number, Parsed<T>] => {
      const parsed = parts[index];
      if (!parsed) throw new Damaged(this);
      return [number, parsed];
    });
  }

  private numbers(): number[] {
    return Array.from({ length: this.contents().pages }, (_, number) => number);
  }

  private key(part: Part, page: number): string {
    return pageKey(this.scope, this.collection, part, page);
  }
}
