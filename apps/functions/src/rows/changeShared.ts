import type { Access } from '@emberseal/domain/access/model';
import { SHARED } from '@emberseal/domain/commands/collections';
import type { Context, Documents } from '@emberseal/domain/commands/define';
import { Transaction } from '@emberseal/domain/commands/transaction';

import type { Backend } from '../Backend';
import { retrying } from '../database/retrying';
import { Commit, encode } from './Commit';
import { Snapshot } from './Snapshot';

/** What history shows as the device when the server itself made a change. */
export const SERVER_DEVICE = 'server';

/**
 * Changes the organisation's own rows in one commit, for jobs that cannot be commands. Like a
 * command's `apply`, `change` must be pure, as it may run several times. It checks its own
 * permission: the actor's `users` row, read inside it, is proof against races.
 */
export function changeShared<T>(
  backend: Backend,
  actor: Access,
  change: (docs: Documents, context: Context) => T,
): Promise<T> {
  return retrying(backend, async () => {
    const snapshot = await Snapshot.open(backend, actor.orgId);
    const commit = new Commit(snapshot);
    const at = backend.now();
    const by = { id: actor.id, name: actor.name };
    const stamp = { id: backend.newId(), at, by, device: SERVER_DEVICE };
    const context = { scope: SHARED, actor: { ...actor, level: null }, stamp, arrivedAt: at };
    const { result, writes } = await snapshot.evaluate(() => {
      const docs = new Transaction(commit.lookup, context);
      return { result: change(docs, context), writes: docs.finish() };
    });
    commit.add(SHARED, writes.map(encode));
    if (writes.length) await backend.database.commit(commit.documents());
    return result;
  });
}
