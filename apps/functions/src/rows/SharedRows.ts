import { dequal } from 'dequal';
import { LRUCache } from 'lru-cache';

import type { Address, Row } from '@emberseal/domain/commands/collections';
import type { HeadDocument } from '@emberseal/domain/sync/layout';
import type { StoredRow } from '@emberseal/domain/sync/wire';

import type { Stored } from '../database/Database';
import { rowPath } from '../database/paths';

/** Null where the database has no such document. */
export type Fetched = { stored: StoredRow; row: Row | null } | null;

const MOST_CHARACTERS = 20_000_000;

/**
 * The forms, workflows and other rows of an organisation's own that earlier calls read. No row
 * changes without its head, so each is good for exactly as long as the head it was read under.
 */
export class SharedRows {
  private readonly kept = new LRUCache<string, { under: unknown; fetched: Fetched }>({
    maxSize: MOST_CHARACTERS,
    sizeCalculation: ({ fetched }, path) => path.length + (fetched?.stored.json?.length ?? 0),
  });

  recall(head: Stored<HeadDocument>, address: Address): Fetched | undefined {
    const kept = this.kept.get(rowPath(head.data.orgId, address));
    // Not by sequence number, which a database restored from a backup gives out again.
    return kept && dequal(kept.under, head.version) ? kept.fetched : undefined;
  }

  keep(head: Stored<HeadDocument>, address: Address, fetched: Fetched): void {
    this.kept.set(rowPath(head.data.orgId, address), { under: head.version, fetched });
  }
}
