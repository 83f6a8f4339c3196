import { addressesIn } from '@emberseal/domain/commands/ordering';
import type { Owner } from '@emberseal/domain/sync/owned';
import { SyncRequest, type Denial, type SyncReply } from '@emberseal/domain/sync/wire';

import type { Backend } from '../Backend';
import { activeAccess, type Handler } from '../calls';
import { accessPath } from '../database/paths';
import { retrying } from '../database/retrying';
import { devicePath, hasSignedInOn } from '../devices/devices';
import { Commit } from '../rows/Commit';
import { Snapshot } from '../rows/Snapshot';
import { admit } from './admit';
import { Batch } from './Batch';
import { deliveriesOf } from './deliveries';
import { findReceipts, receiptsWrite } from './receipts';

function report({ log }: Backend, { orgId }: Owner, request: SyncRequest, batch: Batch): void {
  const sender = { orgId, userId: request.userId, device: request.device.code };
  for (const { command, fault } of batch.faults) {
    const stack = fault instanceof Error ? fault.stack : undefined;
    log.error('A command threw', { ...sender, commandId: command.id, type: command.type, stack });
  }
  log.info('Synced', {
    ...sender,
    sent: request.commands.length,
    answered: batch.outcomes.length,
    applied: batch.applied.size,
    refused: batch.outcomes.filter(({ status }) => status === 'refused').length,
    rows: batch.commit.writes.size,
  });
}

async function attempt(
  backend: Backend,
  user: Owner,
  request: SyncRequest,
): Promise<SyncReply | Denial> {
  const { database } = backend;
  const { commands } = request;
  const scopes = commands.map(({ scope }) => scope);
  // The heads come first: whatever changes after that, access included, moves one of them.
  const snapshot = await Snapshot.open(backend, user.orgId, scopes);
  const [[stored, device], receipts] = await Promise.all([
    database.read([accessPath(user.id), devicePath(user.orgId, request.device.code)]),
    findReceipts(database, user, commands),
    snapshot.fetch(addressesIn(commands)),
  ]);
  const access = activeAccess(stored);
  if ('denied' in access) return access;
  if (!hasSignedInOn(device, request)) return { denied: 'unknownDevice' };

  const sender = { access, device: request.device.code, arrivedAt: backend.now() };
  const batch = await snapshot.evaluate(() =>
    new Batch(new Commit(snapshot), sender, receipts).judge(commands),
  );
  if (batch.applied.size) {
    await database.commit([...batch.commit.documents(), receiptsWrite(user, batch.applied)]);
  }
  report(backend, user, request, batch);
  return { now: backend.now(), outcomes: batch.outcomes, deliveries: deliveriesOf(batch, access) };
}

/** Applies a device's commands, each once however often it is sent, in one atomic commit. */
export const sync: Handler<SyncReply | Denial> = async (backend, call) => {
  const admitted = await admit(backend, call, SyncRequest);
  if ('denied' in admitted) return admitted;
  return retrying(backend, () => attempt(backend, admitted.access, admitted.request));
};
