import { dequal } from 'dequal';

import type { Access } from '@emberseal/domain/access/model';
import { levelOn } from '@emberseal/domain/access/permissions';
import { COLLECTIONS, SHARED } from '@emberseal/domain/commands/collections';
import {
  headOf,
  LAYOUT,
  rowOf,
  type HeadDocument,
  type RowDocument,
} from '@emberseal/domain/sync/layout';
import type { OwnedDocuments, Owner } from '@emberseal/domain/sync/owned';
import type { Cursor, StoredRow } from '@emberseal/domain/sync/wire';
import { BadCall } from '@emberseal/functions/calls';
import { accessPath, headPath, headsPath } from '@emberseal/functions/database/paths';
import { HANDLERS } from '@emberseal/functions/handlers';

import { headTracker } from '@emberseal/mobile/src/sync/headTracker';
import {
  SignInRefused,
  TokenLost,
  Unreachable,
  type Calls,
  type RowQuery,
  type Server,
  type Watcher,
} from '@emberseal/mobile/src/sync/Server';
import type { MemoryBackend } from './memoryBackend';

type RequestName = keyof Calls | 'signIn' | 'readRows' | 'readOwned' | 'writeOwned' | 'snapshot';

/** Stands between a device and the server. It may drop, delay or repeat a request, or its reply. */
export type Network = <T>(name: RequestName, send: () => Promise<T>) => Promise<T>;

export const WORKING: Network = (_, send) => send();
export const DEAD: Network = () => Promise.reject(new Unreachable());

export const overTheWire = <T>(value: T): T => JSON.parse(JSON.stringify(value));

const isPast = (row: StoredRow, { seq, id }: Cursor) =>
  row.seq > seq || (row.seq === seq && id !== null && row.id > id);

const reaches = (access: Access, head: HeadDocument | undefined) =>
  head?.siteId === SHARED || levelOn(head?.teams ?? {}, access) !== null;

/** One device's connection to the real handlers, with the rules' part played in memory. */
export class MemoryServer implements Server {
  network = WORKING;
  private session: { userId: string; since: number } | null = null;

  constructor(private readonly backend: MemoryBackend) {}

  signIn(email: string, password: string): Promise<string> {
    return this.network('signIn', async () => {
      const account = this.backend.accounts.withEmail(email);
      if (!account) throw new SignInRefused('noAccount');
      if (account.disabled) throw new SignInRefused('deactivated');
      if (account.password !== password) throw new SignInRefused('wrongPassword');
      this.session = { userId: account.id, since: this.backend.now() };
      return account.id;
    });
  }

  async signOut(): Promise<void> {
    this.session = null;
  }

  setPassword(password: string): Promise<void> {
    return this.network('setPassword', async () => {
      const userId = this.userId();
      if (!userId) throw new TokenLost();
      this.session = { userId, since: this.backend.now() };
      await this.backend.accounts.setPassword(userId, password);
    });
  }

  call<N extends keyof Calls>(name: N, request: Calls[N]['request']): Promise<Calls[N]['reply']> {
    const call = { userId: this.userId(), data: overTheWire(request) };
    return this.network(name, () =>
      HANDLERS[name](this.backend, call).then(overTheWire, (error) => {
        const needsUser = error instanceof BadCall && error.code === 'unauthenticated';
        throw needsUser ? new TokenLost() : new Unreachable(error);
      }),
    );
  }

  readRows({ orgId, scope, collection, after, limit }: RowQuery): Promise<StoredRow[]> {
    const { database } = this.backend;
    return this.network('readRows', async () => {
      const access = this.memberOf(orgId);
      const reached = reaches(access, database.peek(headPath(orgId, scope))?.data);
      if (!reached || !COLLECTIONS[collection].readers.includes(access.role))
        throw new Unreachable();
      return database
        .peekAll<RowDocument>(LAYOUT.rows(orgId, scope, collection))
        .map(([id, document]) => rowOf(id, document))
        .filter((row) => isPast(row, after))
        .sort((a, b) => (isPast(a, b) ? 1 : -1))
        .slice(0, limit);
    });
  }

  watch(access: Access, watcher: Watcher) {
    const { database } = this.backend;
    const track = headTracker(watcher, 1);
    const report = async () => {
      if (!database.listeners.has(look)) return;
      if (!dequal(database.peek(accessPath(access.id))?.data, access)) return watcher.onDoubt();
      const heads = database
        .peekAll(headsPath(access.orgId))
        .flatMap(([, head]) => (reaches(access, head) ? headOf(head) : []));
      track(0, heads);
    };
    const look = () => {
      Promise.resolve()
        .then(() => this.network('snapshot', report))
        .catch(() => database.listeners.has(look) && watcher.onDoubt());
    };
    database.listeners.add(look);
    look();
    return () => void database.listeners.delete(look);
  }

  writeOwned<N extends keyof OwnedDocuments>(
    owner: Owner,
    name: N,
    id: string,
    data: OwnedDocuments[N] | null,
  ): Promise<void> {
    return this.network('writeOwned', async () => {
      const writer = this.memberOf(owner.orgId);
      const forAdmins = name === 'drafts' && data !== null;
      if (writer.id !== owner.id || (forAdmins && writer.role !== 'admin')) throw new Unreachable();
      await this.backend.database.commit([{ path: `${LAYOUT.personal(owner, name)}/${id}`, data }]);
    });
  }

  readOwned<N extends keyof OwnedDocuments>(owner: Owner, name: N) {
    return this.network('readOwned', async () => {
      const reader = this.memberOf(owner.orgId);
      const oversees = name === 'deviceStatus' && reader.role === 'admin';
      if (reader.id !== owner.id && !oversees) throw new Unreachable();
      return this.backend.database
        .peekAll<OwnedDocuments[N]>(LAYOUT.personal(owner, name))
        .map(([id, document]) => ({ ...document, id }));
    });
  }

  /** As if every token had just expired, so that an ended session shows at once. */
  private userId(): string | null {
    if (!this.session) return null;
    const account = this.backend.accounts.all.get(this.session.userId);
    const good = account && !account.disabled && account.sessionsValidFrom <= this.session.since;
    return good ? account.id : null;
  }

  private memberOf(orgId: string): Access {
    const userId = this.userId();
    if (!userId) throw new TokenLost();
    const access = this.backend.database.peek(accessPath(userId))?.data;
    if (!access?.active || access.orgId !== orgId) throw new Unreachable();
    return access;
  }
}
