import { addressesIn } from '@emberseal/domain/commands/ordering';
import { LIMITS } from '@emberseal/domain/limits';
import { editTime } from '@emberseal/domain/sync/clock';
import type { Command } from '@emberseal/domain/sync/wire';
import { byteLength } from '@emberseal/domain/text/counting';

import { isDue } from '../db/Outbox';
import { giveWay } from '../db/slices';
import type { Store } from '../db/Store';
import type { Account } from './Account';
import { granted, Unreachable, type Server } from './Server';

/** Keeps a reply to about 1 MB, since the SDK decodes it in one go while the screen waits. */
const ROWS_NAMED = 1_000;

/** The head of the queue, each command timed no earlier than the one before it. */
function nextBatch(store: Store, account: Account, notBefore: number): Command[] {
  const { contact } = account.session.get();
  const batch: Command[] = [];
  let bytes = 0;
  let named = 0;
  for (const queued of store.outbox.get()) {
    if (!isDue(queued)) continue;
    bytes += byteLength(JSON.stringify(queued.command));
    if (batch.length === LIMITS.batchCommands || (batch.length && bytes > LIMITS.batchBytes)) break;
    named += addressesIn([queued.command]).length;
    if (batch.length && named > ROWS_NAMED) break;
    const previous = batch.at(-1)?.at ?? notBefore;
    const at = Math.max(previous + 1, editTime(queued.clock, contact, account.deviceTime()));
    batch.push({ ...queued.command, at });
  }
  return batch;
}

/** Sends the outbox in order until every command in it has been answered. */
export async function push(server: Server, store: Store, account: Account): Promise<void> {
  let commands = nextBatch(store, account, 0);
  while (commands.length) {
    const reply = granted(await server.call('sync', { ...account.envelope(), commands }));
    if (reply.outcomes.length === 0) throw new Unreachable();
    await Promise.all([account.heardFrom(reply.now), store.settle(reply)]);

    const answered = new Set(reply.outcomes.map(({ id }) => id));
    const unanswered = commands.find(({ id }) => !answered.has(id));
    const notBefore = unanswered ? unanswered.at - 1 : (commands.at(-1)?.at ?? 0);
    await giveWay();
    commands = nextBatch(store, account, notBefore);
  }
}
