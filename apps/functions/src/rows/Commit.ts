import type { Access, Level } from '@emberseal/domain/access/model';
import {
  addressKey,
  addressOf,
  SHARED,
  type Address,
  type Collection,
  type Row,
  type Rows,
} from '@emberseal/domain/commands/collections';
import type { Write } from '@emberseal/domain/commands/transaction';
import { keyBy } from '@emberseal/domain/lists/keyBy';
import { sortedBy } from '@emberseal/domain/lists/sortedBy';
import { sumOf } from '@emberseal/domain/lists/sumOf';
import type { RowDocument } from '@emberseal/domain/sync/layout';
import { byteLength } from '@emberseal/domain/text/counting';

import { writing, type DocumentWrite } from '../database/Database';
import { accessPath, headPath, rowPath } from '../database/paths';
import type { Snapshot } from './Snapshot';

export interface EncodedWrite extends Write {
  key: string;
  json: string | null;
  /** All that it adds to a commit. */
  bytes: number;
}

const ENVELOPE_BYTES = 200;

export function encode(write: Write): EncodedWrite {
  const key = addressKey(write);
  const json = write.row && JSON.stringify(write.row);
  // The key is in the row's path and again in the receipt, which so stays under half of a commit.
  const bytes = byteLength(json ?? '') + 2 * key.length + ENVELOPE_BYTES;
  return { ...write, key, json, bytes };
}

/** Changes on top of a snapshot, with the heads and access documents that follow from them. */
export class Commit {
  readonly writes = new Map<string, EncodedWrite>();
  private bytes = 0;
  private readonly scopes = new Set<string>();

  constructor(readonly snapshot: Snapshot) {}

  readonly lookup = (address: Address): Row | null => {
    const written = this.writes.get(addressKey(address));
    return written ? written.row : this.snapshot.row(address);
  };

  /** A row that several commands write is stored, and counted, once. */
  bytesWith(writes: readonly EncodedWrite[]): number {
    const growth = sumOf(writes, ({ key, bytes }) => bytes - (this.writes.get(key)?.bytes ?? 0));
    return this.bytes + growth;
  }

  /** The command's own head moves even if it wrote nothing, so that a racing copy of it loses. */
  add(scope: string, writes: readonly EncodedWrite[]): void {
    this.bytes = this.bytesWith(writes);
    this.scopes.add(scope);
    for (const write of writes) {
      this.writes.set(write.key, write);
      this.scopes.add(write.scope);
    }
  }

  seqOf(scope: string): number {
    return (this.snapshot.head(scope)?.data.seq ?? 0) + 1;
  }

  teamsOn(scope: string): Record<string, Level> {
    return (this.written(scope, 'sites', scope) ?? this.snapshot.head(scope)?.data)?.teams ?? {};
  }

  /** The person's access, if this commit gives them a new one. */
  newAccessOf(userId: string): Access | null {
    const user = this.written(SHARED, 'users', userId);
    if (!user) return null;
    const { id, name, role, active, teamIds } = user;
    return { orgId: this.snapshot.orgId, id, name, role, active, teamIds };
  }

  /** Only the heads carry preconditions: no row changes without its head, so they guard the rest. */
  documents(): DocumentWrite[] {
    const { orgId } = this.snapshot;
    const documents = [...this.scopes].map((scope) => this.headWrite(scope));
    const lastOfEach = new Set(
      keyBy(
        sortedBy([...this.writes.values()], ({ id }) => id),
        ({ scope, collection }) => `${scope}/${collection}`,
      ).values(),
    );
    for (const write of this.writes.values()) {
      const { scope, collection, id, json } = write;
      const row: RowDocument = { orgId, siteId: scope, seq: this.seqOf(scope), json };
      if (lastOfEach.has(write)) row.endsCommit = true;
      documents.push(writing(rowPath(orgId, write), row));
      if (collection === 'users') documents.push(writing(accessPath(id), this.newAccessOf(id)));
    }
    return documents;
  }

  private headWrite(scope: string): DocumentWrite {
    const { orgId } = this.snapshot;
    const before = this.snapshot.head(scope);
    const seq = this.seqOf(scope);
    const collections = { ...before?.data.collections };
    for (const write of this.writes.values()) {
      if (write.scope === scope) collections[write.collection] = seq;
    }
    const teams = this.teamsOn(scope);
    const head = { orgId, siteId: scope, seq, collections, teams, teamIds: Object.keys(teams) };
    return writing(headPath(orgId, scope), head, before);
  }

  private written<C extends Collection>(scope: string, collection: C, id: string) {
    const write = this.writes.get(addressKey(addressOf(scope, [collection, id])));
    return (write?.row ?? null) as Rows[C] | null;
  }
}
