import { WHOLE_SITE } from '@emberseal/domain/inspections/model';
import { LAYOUT } from '@emberseal/domain/sync/layout';

import {
  capture,
  filesOn,
  saveSeal,
  settle,
  siteWithStore,
} from '../../../../../test/support/media';
import type { Phone } from '../../../../../test/support/memory/Phone';
import { newSeal, roomEdit } from '../../../../../test/support/seals';

let site: Awaited<ReturnType<typeof siteWithStore>>;
let siteId: string;
let phone: Phone;

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
  site = await siteWithStore();
  siteId = site.siteId;
  await site.manager.runAll([newSeal(siteId, 'a'), newSeal(siteId, 'b')]);
  phone = await site.phoneOf(site.inspector);
  await phone.setOnline(false);
  site.backend.clock.time += 60_000;
});
afterEach(() => jest.useRealTimers());

const allow = (level?: 'read' | 'write') =>
  site.organisation.setSiteTeams(siteId, level ? { [site.teamId]: level } : {});

async function reconnect() {
  await phone.setOnline(true);
  await jest.advanceTimersByTimeAsync(10_000);
  await phone.idle();
}

test('an edit that waits behind a label which can never be bound is sent without it', async () => {
  const label = await phone.workspace.run('item.label', siteId, { itemId: 'a', labelCode: 'b' });
  await phone.workspace.runAll([roomEdit(siteId, 'a', 'Lobby')]);
  await reconnect();
  await phone.workspace.reconsider(label, 'skip');
  await phone.idle();
  expect(phone.outbox).toMatchObject([{ id: label, refusal: expect.stringContaining('in use') }]);
  expect(await phone.rooms()).toMatchObject({ a: 'Lobby' });
});

test('a whole refused inspection goes through in its own order once access is back', async () => {
  const inspectionId = 'doors';
  const schedule = {
    teamId: site.teamId,
    dueDate: '2027-01-31',
    extent: WHOLE_SITE,
    repeatMonths: null,
  };
  await site.manager.run('inspection.schedule', siteId, {
    inspectionId,
    type: 'periodic',
    ...schedule,
  });
  await reconnect();
  await phone.setOnline(false);
  const unseen = { inspectionId, page: 0, reason: '', seen: null, seenFails: [] };
  await phone.workspace.run('inspection.start', siteId, { inspectionId, page: 0, itemIds: ['a'] });
  await phone.workspace.run('result.give', siteId, { ...unseen, itemId: 'a', verdict: 'pass' });
  await phone.workspace.run('inspection.finish', siteId, { inspectionId });
  await allow('read');
  await reconnect();

  await allow('write');
  await phone.workspace.retryAll();
  await phone.idle();
  expect((await site.organisation.row(siteId, 'inspections', inspectionId)).status).toBe(
    'completed',
  );
});

test('a site withdrawn between a check-in and the first snapshot is wiped', async () => {
  phone.services.setOnline(true);
  let withdrawal: Promise<unknown> | undefined;
  phone.services.server.network = async (name, send) => {
    const reply = await send();
    if (name === 'checkIn') await (withdrawal ??= allow());
    return reply;
  };
  await phone.idle();
  await jest.advanceTimersByTimeAsync(10_000);
  await phone.idle();
  expect(phone.view.summaries.get()).toEqual([]);
});

test('removing the newest event from the database does not stop a device syncing', async () => {
  await site.manager.runAll([roomEdit(siteId, 'a', 'Lobby')]);
  const events = LAYOUT.rows(phone.workspace.account.access.get().orgId, siteId, 'events');
  await site.backend.database.commit([{ path: `${events}/a_2`, data: null }]);
  await reconnect();
  expect(phone.workspace.scheduler.activity.get()).toBe('idle');
  expect(phone.workspace.store.gaps(siteId)).toEqual([]);
});

test('rows that a device gave up waiting for are asked for again at its next check-in', async () => {
  await site.manager.runAll([roomEdit(siteId, 'a', 'Lobby')]);
  const cutShort = jest.spyOn(phone.services.server, 'readRows').mockResolvedValue([]);
  await reconnect();
  cutShort.mockRestore();
  await phone.sync();
  expect(await phone.rooms()).toMatchObject({ a: 'Lobby' });
});

test.each([undefined, 'read'] as const)(
  'a video left behind when access becomes %s is held until it is discarded',
  async (level) => {
    const { transfers } = phone.workspace;
    await transfers.choices.setVideosWaitForWifi(true);
    await reconnect();
    phone.services.connection.set('metered');
    await saveSeal(phone, siteId, 'filmed', await capture(phone, siteId, 'clip', 'video'));
    await settle(phone);
    await allow(level);
    await phone.sync();

    const stranded = transfers.queue.shelf
      .get()
      .filter((one) => transfers.uploader.lacksAccess(one));
    expect(await filesOn(phone, site.inspector, siteId)).toContain('clip');
    await transfers.discardUploads(stranded.map(({ id }) => id));
    expect([await filesOn(phone, site.inspector, siteId), transfers.pendingCount.get()]).toEqual([
      [],
      0,
    ]);
  },
);
