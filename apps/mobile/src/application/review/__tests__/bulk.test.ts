import type { Request } from '@emberseal/domain/commands/registry';
import { itemIndexes } from '@emberseal/domain/items/indexes';
import { isOnward, stepsFor } from '@emberseal/domain/workflows/stages';

import { COMPLETE, fitter, manager, SealWorld } from '../../../../../../test/support/SealWorld';
import { moveAllOn } from '../bulk';
import type { Waiting } from '../queue';

let world: SealWorld;
beforeEach(() => void (world = new SealWorld()));

const waiting = (): Waiting[] =>
  world.all('items').flatMap((item) => {
    const entry = itemIndexes.review.of(item);
    const step =
      entry &&
      stepsFor(world.get('workflows', entry.workflowId), entry.stage, 'manager').find(isOnward);
    return entry && step ? { ...entry, id: item.id, siteId: 'site', step, filesToCome: 0 } : [];
  });

/** All or none, as on a device. */
async function runAll(requests: readonly Request[]) {
  for (const target of [world.fork(), world]) {
    for (const { type, payload } of requests) target.run(manager, type, payload);
  }
}

const named = (itemId: string) => ({ itemId, number: itemId });

test('bulk approval says what it skipped, and a record changed since it was ticked stops no other', async () => {
  const system = { systemId: null, revision: '', maker: 'Other', reference: 'X1' };
  const installer = world.as(fitter).create(named('a')).create().create(named('b'));
  installer.create(named('warned'), { ...COMPLETE, system });
  installer.create({ ...named('unchecked'), templateId: 'joint_1' }, { room: 'Hall' });
  const selection = waiting();
  installer.edit({ rating: 'EI 30' });

  const watcher = { signal: new AbortController().signal, onProgress() {} };
  expect(await moveAllOn(runAll, selection, watcher)).toEqual({
    done: '2 records approved',
    skipped:
      'Skipped: 1 with warnings, 1 at another stage, 1 changed meanwhile. Open each one to decide.',
  });
  expect(waiting().map(({ id }) => id)).toEqual(['seal', 'warned', 'unchecked']);
});

test('cancelling keeps what was approved so far', async () => {
  for (let count = 0; count < 260; count++) world.as(fitter).create(named(`seal-${count}`));
  const stop = new AbortController();
  const { done } = await moveAllOn(runAll, waiting(), {
    signal: stop.signal,
    onProgress: () => stop.abort(),
  });
  expect(done).toBe('250 records approved');
  expect(waiting()).toHaveLength(10);
});
