import { SHARED } from '@emberseal/domain/commands/collections';

import type { Store } from '../db/Store';
import type { Gap } from '../db/summaries';
import type { PageSizes } from './PageSizes';
import { Unreachable, type Server } from './Server';

const REQUESTS_AT_ONCE = 6;

interface Source {
  server: Server;
  orgId: string;
  pageSizes: PageSizes;
}

interface Need {
  scope: string;
  gap: Gap;
}

/** Forms first, then every site's name, then each site's work, and history last. */
function urgency({ scope, gap: { collection } }: Need): number {
  if (collection === 'events' || collection === 'activity') return 3;
  if (scope === SHARED) return 0;
  return collection === 'sites' ? 1 : 2;
}

export function needsOf(store: Store): Need[] {
  return store.scopes().flatMap((scope) => store.gaps(scope).map((gap) => ({ scope, gap })));
}

async function pullPage({ server, orgId, pageSizes }: Source, store: Store, { scope, gap }: Need) {
  const { collection, cursor: after, latest } = gap;
  const limit = pageSizes.of(collection);
  const rows = await server.readRows({ orgId, scope, collection, after, limit }).catch((error) => {
    pageSizes.failed(collection, limit);
    throw error;
  });
  const last = rows.at(-1) ?? after;
  const isFull = rows.length === limit;
  if (isFull) pageSizes.filled(collection, rows);
  // The SDK passes over an error part-way through a reply, so the last page must reach the head.
  if (!isFull && last.seq < latest) throw new Unreachable();
  const cursor = { seq: last.seq, id: isFull ? last.id : null };
  await store.receive(scope, gap, { collection, rows, cursor });
}

/** Downloads the next few pages that the device lacks. False when there were none. */
export async function pullSome(source: Source, store: Store): Promise<boolean> {
  const needs = needsOf(store);
  const first = needs.reduce((lowest, need) => Math.min(lowest, urgency(need)), Infinity);
  const next = needs.filter((need) => urgency(need) === first).slice(0, REQUESTS_AT_ONCE);
  // All are awaited even when one fails, so that a pull never overlaps the push that follows.
  const results = await Promise.allSettled(next.map((need) => pullPage(source, store, need)));
  for (const result of results) if (result.status === 'rejected') throw result.reason;
  return next.length > 0;
}
