import { addressKey, SHARED, type Address, type Row } from '@emberseal/domain/commands/collections';
import { keyBy } from '@emberseal/domain/lists/keyBy';
import type { HeadDocument } from '@emberseal/domain/sync/layout';
import type { StoredRow } from '@emberseal/domain/sync/wire';

import { Contended, type Database, type Stored } from '../database/Database';
import { headPath, isDocumentId, rowPath } from '../database/paths';

/** Some of an organisation's scopes, exactly as they stood when their heads were read. */
export class Snapshot {
  private readonly fetched = new Map<string, { stored: StoredRow; row: Row | null } | null>();
  private guessed: Address[] = [];

  private constructor(
    private readonly database: Database,
    readonly orgId: string,
    private readonly heads: ReadonlyMap<string, Stored<HeadDocument>>,
  ) {}

  /** Any command may use the organisation's own rows, so that scope is always included. */
  static async open(database: Database, orgId: string, sites: readonly string[] = []) {
    const scopes = [...new Set([SHARED, ...sites])];
    const found = await database.read(scopes.map((scope) => headPath(orgId, scope)));
    const heads = found.filter((head) => head !== null);
    return new Snapshot(database, orgId, new Map(heads.map((head) => [head.data.siteId, head])));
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
    const wanted = [...keyBy(addresses, addressKey)].filter(
      ([key, { id }]) => !this.fetched.has(key) && isDocumentId(id),
    );
    if (wanted.length === 0) return false;

    const found = await this.database.read(
      wanted.map(([, address]) => rowPath(this.orgId, address)),
    );
    for (const [index, [key, { scope, id }]] of wanted.entries()) {
      const document = found[index];
      this.fetched.set(key, null);
      if (!document) continue;
      const { seq, json } = document.data;
      // Judged on a mixture of two moments, a command could be refused for its own twin's work.
      if (seq > (this.head(scope)?.data.seq ?? 0)) throw new Contended();
      this.fetched.set(key, { stored: { id, seq, json }, row: JSON.parse(json ?? 'null') });
    }
    return found.some(Boolean);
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

  private find(address: Address) {
    const found = this.fetched.get(addressKey(address));
    if (found === undefined) this.guessed.push(address);
    return found;
  }
}
