import type { Access } from '@emberseal/domain/access/model';
import { levelOn } from '@emberseal/domain/access/permissions';
import { COLLECTIONS, SHARED, type Address } from '@emberseal/domain/commands/collections';
import type { Delivery, StoredRow } from '@emberseal/domain/sync/wire';

import type { Batch } from './Batch';

/** The rows behind a batch's applied commands, as they now stand, that its sender may read. */
export function deliveriesOf({ commit, resent }: Batch, sender: Access): Delivery[] {
  const { snapshot, writes } = commit;
  const deliveries = new Map<string, Delivery>();
  const deliver = ({ scope, collection }: Address, row: StoredRow, span: Delivery['span']) => {
    const key = `${scope}/${collection}`;
    const delivery = deliveries.get(key) ?? { scope, collection, rows: [], span };
    delivery.rows.push(row);
    deliveries.set(key, delivery);
  };

  for (const write of writes.values()) {
    const from = snapshot.head(write.scope)?.data.collections[write.collection] ?? 0;
    const to = commit.seqOf(write.scope);
    deliver(write, { id: write.id, seq: to, json: write.json }, { from, to });
  }
  for (const [key, address] of resent) {
    const row = writes.has(key) ? null : snapshot.stored(address);
    if (row) deliver(address, row, null);
  }

  const reader = commit.newAccessOf(sender.id) ?? sender;
  return [...deliveries.values()].filter(
    ({ scope, collection }) =>
      COLLECTIONS[collection].readers.includes(reader.role) &&
      (scope === SHARED || levelOn(commit.teamsOn(scope), reader) !== null),
  );
}
