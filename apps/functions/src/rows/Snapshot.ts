import { addressKey, SHARED, type Address, type Row } from '@emberseal/domain/commands/collections';
import { distinctBy } from '@emberseal/domain/lists/keyBy';
import type { HeadDocument, RowDocument } from '@emberseal/domain/sync/layout';
import type { StoredRow } from '@emberseal/domain/sync/wire';

import type { Backend } from '../Backend';
import { Contended, type Stored } from '../database/Database';
import { headPath, isDocumentId, rowPath } from '../database/paths';
import type { Fetched } from './SharedRows';

const parsed = (id: string, { seq, json }: RowDocument): Fetched => ({
  stored: { id, seq, json },
  row: JSON.parse(json ?? 'null'),
});

/** Some of an organisation's scopes, exactly as they stood when their heads were read. */
export class Snapshot {
  private readonly fetched = new Map<string, Fetched>();
  private guessed: Address[] = [];

  private constructor(
    private readonly backend: Backend,
    readonly orgId: string,
    private readonly heads: ReadonlyMap<string, Stored<HeadDocument>>,
  ) {}

  /** Any command may use the organisation's own rows, so that scope is always included. */
  static async open(backend: Backend, orgId: string, sites: readonly string[] = []) {
    const scopes = [...new Set([SHARED, ...sites])];
    const found = await backend.database.read(scopes.map((scope) => headPath(orgId, scope)));
    const heads = found.filter((head) => head !== null);
    return new Snapshot(backend, orgId, new Map(heads.map((head) => [head.data.siteId, head])));
  }

  head(scope: string): Stored<HeadDocument> | null {
    return this.heads.get(scope) ?? null;
  }

  /** For use inside `evaluate`, as is `stored`. */
  row(address: Address): Row | null {
    return this.find(address)?.row ?? null;
  }

  stored(address: Address): StoredRow | null {
    return this.find(address)?.stored ?? null;
  }

  /** Reads the rows that it lacks in one round trip, and says whether any of those exists. */
  async fetch(addresses: readonly Address[]): Promise<boolean> {
    const lacking = distinctBy(addresses, addressKey).filter(
      (address) => !this.fetched.has(addressKey(address)) && isDocumentId(address.id),
    );
    const unread = lacking.filter((address) => this.known(address) === undefined);
    if (unread.length) await this.read(unread);
    // Another call may have read one of them since it was guessed to be absent.
    return lacking.some((address) => this.known(address));
  }

  /**
   * Runs pure work that finds its rows as it goes. A row not yet fetched is guessed to be absent,
   * so one run gathers many needs; they are read together, and it runs again if a guess was wrong.
   */
  async evaluate<T>(work: () => T): Promise<T> {
    for (;;) {
      this.guessed = [];
      const [run] = await Promise.allSettled([Promise.resolve().then(work)]);
      if (await this.fetch(this.guessed)) continue;
      if (run.status === 'rejected') throw run.reason;
      return run.value;
    }
  }

  private async read(addresses: readonly Address[]): Promise<void> {
    const { database, sharedRows } = this.backend;
    const found = await database.read(addresses.map((address) => rowPath(this.orgId, address)));
    for (const [index, address] of addresses.entries()) {
      const document = found[index]?.data;
      const head = this.head(address.scope);
      // Judged on a mixture of two moments, a command could be refused for its own twin's work.
      if (document && document.seq > (head?.data.seq ?? 0)) throw new Contended();
      const fetched = document ? parsed(address.id, document) : null;
      this.fetched.set(addressKey(address), fetched);
      if (head && address.scope === SHARED) sharedRows.keep(head, address, fetched);
    }
  }

  private find(address: Address) {
    const found = this.known(address);
    if (found === undefined) this.guessed.push(address);
    return found;
  }

  private known(address: Address): Fetched | undefined {
    const key = addressKey(address);
    const head = address.scope === SHARED && !this.fetched.has(key) && this.head(SHARED);
    const recalled = head ? this.backend.sharedRows.recall(head, address) : undefined;
    if (recalled !== undefined) this.fetched.set(key, recalled);
    return this.fetched.get(key);
  }
}
