import { dequal } from 'dequal';

import type { Role } from '@emberseal/domain/access/model';
import {
  addressKey,
  COLLECTION_NAMES,
  SHARED,
  type Address,
  type Collection,
  type Row,
  type Rows,
} from '@emberseal/domain/commands/collections';
import type { Lookup } from '@emberseal/domain/commands/transaction';
import type { HistoryEvent } from '@emberseal/domain/history/model';
import { INDEXES, type IndexEntry, type IndexName } from '@emberseal/domain/indexes/registry';
import type { Item } from '@emberseal/domain/items/model';
import { itemsOn } from '@emberseal/domain/plans/planItems';
import type { Site } from '@emberseal/domain/sites/model';

import { Backlog } from './Backlog';
import type { Copy } from './Copy';
import type { Watchable } from './Observable';
import type { Overlay } from './Overlay';
import { itemsByPlan, type Wanted } from './pages';
import { indexesOn, type Indexed } from './projections';
import { BLANK_COVER } from './ScopeCopy';
import { summarise, type SiteSummary } from './summaries';
import type { Table } from './Table';
import { Topics } from './Topics';

/** `get` gives undefined until the answer has been loaded from storage. */
export interface Query<T> extends Watchable<T | undefined> {
  load(): Promise<T>;
}

/** Runs work that reads storage, one piece at a time. */
export type TakeTurn = <T>(work: () => Promise<T>) => Promise<T>;

type Borrow = <C extends Collection>(collection: C, wanted?: Wanted) => Promise<Rows[C][]>;

const SUMMARIES = 'summaries';
const indexTopic = (name: IndexName) => `index:${name}`;
const summaryTopic = (scope: string) => `${scope}/summary`;

/** Sites that stay in memory after their screens have closed. */
const SITES_KEPT_WARM = 2;
/** Past this many changed rows, it is quicker to have all who show their scope look again. */
const ROWS_ANNOUNCED = 5000;

/** What screens show: the server's copy, with the outbox replayed on top. */
export class View {
  readonly overlays = new Map<string, Overlay>();
  readonly backlog = new Backlog((scope) => this.announceAll(scope));
  private readonly topics = new Topics();
  private readonly loaded = new Set<string>();
  private lastSites: readonly Site[] = [];

  constructor(
    private readonly copy: Copy,
    private readonly takeTurn: TakeTurn,
    private readonly role: () => Role,
  ) {}

  readonly peek: Lookup = (address) =>
    (this.overlays.get(address.scope) ?? this.copy).peek(address);

  readonly summaries: Watchable<readonly SiteSummary[]> = {
    subscribe: (listener) => this.topics.subscribe(SUMMARIES, listener),
    get: () =>
      this.topics.remember(SUMMARIES, '', () =>
        this.scopes().flatMap((scope) => this.summary(scope).get() ?? []),
      ),
  };

  /** The same list until a site's own row changes, whatever is saved or downloaded inside it. */
  readonly sites: Watchable<readonly Site[]> = {
    subscribe: this.summaries.subscribe,
    get: () => {
      const sites = this.summaries.get().map(({ site }) => site);
      if (!dequal(sites, this.lastSites)) this.lastSites = sites;
      return this.lastSites;
    },
  };

  summary(scope: string): Watchable<SiteSummary | null> {
    const cover = () => this.copy.scopes.get(scope)?.cover ?? BLANK_COVER;
    return {
      subscribe: (listener) => this.topics.subscribe(summaryTopic(scope), listener),
      get: () =>
        this.topics.remember(summaryTopic(scope), '', () => {
          const summary = summarise(cover(), this.overlays.get(scope), this.role());
          const opening = summary && this.backlog.has([scope]);
          return opening ? { ...summary, tallies: {}, opening } : summary;
        }),
    };
  }

  row<C extends Collection>(scope: string, collection: C, id: string): Query<Rows[C] | null> {
    const address = { scope, collection, id };
    const get = () => this.peek(address) as Rows[C] | null | undefined;
    return this.query([scope], addressKey(address), get, () =>
      this.use(scope)?.table(collection).fetch([id]),
    );
  }

  /** In no particular order. */
  rows<C extends Collection>(scope: string, collection: C): Query<readonly Rows[C][]> {
    const topic = `${scope}/${collection}`;
    const all = () => this.shown(scope, collection, (table) => table.peekAll());
    const get = () => this.topics.remember(topic, '', all);
    return this.query([scope], topic, get, () => this.use(scope)?.table(collection).fetchAll());
  }

  /** In no particular order. After a save, the rest of the site is not looked through again. */
  itemsOn(siteId: string, planId: string): Query<readonly Item[]> {
    const topic = `${siteId}/items`;
    const pinned = () => {
      const items = this.shown(siteId, 'items', (table) =>
        table.peekAll((page) => itemsByPlan(page).get(planId) ?? []),
      );
      return items && itemsOn(planId, items);
    };
    const get = () => this.topics.remember(topic, `plan:${planId}`, pinned);
    return this.query([siteId], topic, get, () => this.use(siteId)?.table('items').fetchAll());
  }

  /** Every stored event of an item or other subject, oldest first. */
  history(scope: string, subjectId: string): Query<readonly HistoryEvent[]> {
    return this.rowsUnder(scope, scope === SHARED ? 'activity' : 'events', subjectId, (events) =>
      events
        .filter((event) => event.subjectId === subjectId)
        .sort((a, b) => a.position - b.position),
    );
  }

  /** The rows whose ids begin with their owner's, as results do. Only their pages are read. */
  rowsUnder<C extends Collection>(
    scope: string,
    collection: C,
    ownerId: string,
    arrange = (rows: Rows[C][]) => rows,
  ): Query<readonly Rows[C][]> {
    const prefix = `${ownerId}_`;
    const wanted = (id: string) => id.startsWith(prefix);
    const rows = () => {
      const found = this.shown(scope, collection, (table) => table.peekSome(wanted), wanted);
      return found && arrange(found);
    };
    const topic = `${scope}/${collection}`;
    const get = () => this.topics.remember(topic, prefix, rows);
    return this.query([scope], topic, get, () =>
      this.use(scope)?.table(collection).fetchSome(wanted),
    );
  }

  /** One index of a site, or else of every site, read without loading any rows. */
  index<N extends IndexName>(name: N, siteId?: string): Query<readonly IndexEntry<N>[]> {
    const { collection } = INDEXES[name];
    const only = siteId ? [siteId] : undefined;
    const scopes = () => only ?? this.scopes();
    const topic = siteId ? `${siteId}/${collection}` : indexTopic(name);
    const all = () => this.allEntries(name, scopes()) as IndexEntry<N>[] | undefined;
    const get = () => this.topics.remember(topic, name, all);
    return this.query(only, topic, get, async () => {
      const tables = scopes().map((scope) => this.copy.scopes.get(scope)?.table(collection));
      await Promise.all(tables.map((table) => table?.fetchIndex(name)));
      for (const scope of scopes()) await this.overlays.get(scope)?.fetchIndex(name);
    });
  }

  /** For work that passes over a whole site: no row changes while it runs, and none is kept after. */
  borrowing<T>(scope: string, work: (borrow: Borrow) => Promise<T>): Promise<T> {
    const borrow: Borrow = async (collection, wanted) => {
      const stored = (await this.use(scope)?.table(collection).borrow(wanted)) ?? [];
      return this.withUnsent(scope, collection, stored, wanted);
    };
    return this.backlog.after([scope], () => this.takeTurn(() => work(borrow)));
  }

  /** Tells the screens that show these rows of a scope, or its summary. */
  announce(scope: string, addresses: readonly Address[]): void {
    if (addresses.length > ROWS_ANNOUNCED) return this.announceAll(scope);
    const collections = [...new Set(addresses.map(({ collection }) => collection))];
    const shown = collections.filter((name) => this.topics.isHeardUnder(`${scope}/${name}/`));
    this.topics.announce([
      ...addresses.filter(({ collection }) => shown.includes(collection)).map(addressKey),
      ...collections.map((collection) => `${scope}/${collection}`),
      ...collections.flatMap(indexesOn).map(indexTopic),
      summaryTopic(scope),
      SUMMARIES,
    ]);
  }

  announceSummaries(scopes: readonly string[]): void {
    this.topics.announce([...scopes.map(summaryTopic), SUMMARIES]);
  }

  announceAll(scope: string): void {
    const indexes = COLLECTION_NAMES.flatMap(indexesOn).map(indexTopic);
    this.topics.announce([...this.topics.under(`${scope}/`), ...indexes, SUMMARIES]);
  }

  /** Whether anything has asked for a scope's rows lately, shows them or has changed them. */
  isInUse(scope: string): boolean {
    return scope === SHARED || this.loaded.has(scope) || this.isNeeded(scope);
  }

  private isNeeded(scope: string): boolean {
    const shows = (topic: string) => topic.startsWith(`${scope}/`) && topic !== summaryTopic(scope);
    return this.overlays.has(scope) || this.topics.heard().some(shows);
  }

  private scopes(): string[] {
    return [...new Set([...this.copy.scopes.keys(), ...this.overlays.keys()])];
  }

  private query<T>(
    scopes: readonly string[] | undefined,
    topic: string,
    get: () => T | undefined,
    fetch: () => unknown,
  ): Query<T> {
    const fetched = async (): Promise<T> => {
      for (;;) {
        const value = get();
        if (value !== undefined) return value;
        await fetch();
      }
    };
    return {
      get: () => (this.backlog.has(scopes) ? undefined : get()),
      subscribe: (listener) => this.topics.subscribe(topic, listener),
      load: () =>
        this.backlog.after(scopes, () =>
          get() === undefined ? this.takeTurn(fetched) : fetched(),
        ),
    };
  }

  /** Marks a scope as the latest in use, and frees those that nothing shows or has changed. */
  private use(scope: string) {
    const isNew = !this.loaded.delete(scope);
    if (scope !== SHARED) this.loaded.add(scope);
    for (const idle of isNew ? [...this.loaded].slice(0, -SITES_KEPT_WARM) : []) {
      if (this.isNeeded(idle)) continue;
      this.loaded.delete(idle);
      this.copy.scopes.get(idle)?.forget();
      this.topics.announce(this.topics.under(`${idle}/`));
    }
    return this.copy.scopes.get(scope);
  }

  private shown<C extends Collection>(
    scope: string,
    collection: C,
    peek: (table: Table) => Row[] | undefined,
    wanted?: Wanted,
  ) {
    const table = this.copy.scopes.get(scope)?.table(collection);
    const stored = table ? peek(table) : [];
    return stored && this.withUnsent(scope, collection, stored, wanted);
  }

  private withUnsent<C extends Collection>(
    scope: string,
    collection: C,
    stored: Row[],
    wanted: Wanted = () => true,
  ) {
    const changed = this.overlays.get(scope)?.rows.get(collection);
    const rows = changed ? stored.filter(({ id }) => !changed.has(id)) : stored;
    for (const row of changed?.values() ?? []) if (row && wanted(row.id)) rows.push(row);
    return rows as Rows[C][];
  }

  private allEntries(name: IndexName, scopes: readonly string[]): Indexed[] | undefined {
    const { collection } = INDEXES[name];
    const lists: Indexed[][] = [];
    for (const scope of scopes) {
      const held = this.copy.scopes.get(scope);
      const pages = held ? held.table(collection).peekIndex(name) : [];
      const overlay = this.overlays.get(scope);
      const unsent = overlay ? overlay.peekIndex(name) : [];
      if (!pages || !unsent) return undefined;
      const changed = overlay?.rows.get(collection);
      for (const page of pages)
        lists.push(changed ? page.filter(({ id }) => !changed.has(id)) : page);
      lists.push([...unsent]);
    }
    // Several times quicker than `flat`.
    return new Array<Indexed>().concat(...lists);
  }
}
