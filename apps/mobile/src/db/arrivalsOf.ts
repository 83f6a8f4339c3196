import type { Collection } from '@emberseal/domain/commands/collections';
import type { Delivery } from '@emberseal/domain/sync/wire';

import type { Arrival, ScopeCopy } from './ScopeCopy';

/** Joins a reply's rows by collection, moving each cursor over the commits that follow on from it. */
export function arrivalsOf(held: ScopeCopy, deliveries: readonly Delivery[]): Arrival[] {
  const arrivals = new Map<Collection, Arrival>();
  for (const { scope, collection, rows, span } of deliveries) {
    if (scope !== held.scope) continue;
    const before = arrivals.get(collection) ?? { rows: [], ...held.contents(collection) };
    const follows = span && before.cursor.id === null && before.cursor.seq >= span.from;
    const cursor = follows
      ? { seq: Math.max(span.to, before.cursor.seq), id: null }
      : before.cursor;
    arrivals.set(collection, { collection, rows: [...before.rows, ...rows], cursor });
  }
  return [...arrivals.values()];
}
