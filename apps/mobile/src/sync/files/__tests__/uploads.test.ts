import { SHARED } from '@emberseal/domain/commands/collections';

import {
  capture,
  filesOn,
  saveSeal,
  settle,
  siteWithStore,
} from '../../../../../../test/support/media';
import { DEAD, WORKING } from '../../../../../../test/support/memory/MemoryServer';
import { Phone } from '../../../../../../test/support/memory/Phone';
import { DRAFTS_SHELF } from '../../Workspace';

const PIPE = ['pipe', 'pipe thumbnail', 'pipe view'];

let site: Awaited<ReturnType<typeof siteWithStore>>;
let siteId: string;
let phone: Phone;

async function begin() {
  site = await siteWithStore();
  siteId = site.siteId;
  phone = await site.phoneOf(site.inspector);
}

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
  return begin();
});

const pending = () => phone.workspace.transfers.pendingCount.get();
const onPhone = () => filesOn(phone, site.inspector, siteId);
const savePipe = async (itemId = 'A') =>
  saveSeal(phone, siteId, itemId, await capture(phone, siteId, 'pipe'));
const allow = (level: 'read' | 'write') =>
  site.organisation.setSiteTeams(siteId, { [site.teamId]: level });

async function pass(seconds: number) {
  site.backend.clock.time += seconds * 1000;
  await jest.advanceTimersByTimeAsync(seconds * 1000);
  await settle(phone);
}

async function expectAllSent() {
  await settle(phone);
  expect(site.uploaded().sort()).toEqual(PIPE);
  expect(await site.awaited()).toEqual([]);
  expect(phone.workspace.unsent()).toMatchObject({ changes: 0, uploads: 0 });
}

async function refusedPipe() {
  await phone.setOnline(false);
  const commandId = await savePipe();
  await allow('read');
  await phone.setOnline(true);
  await settle(phone);
  return commandId;
}

test('a photo saved offline is one pending upload, and arrives after a restart', async () => {
  await phone.setOnline(false);
  await savePipe();
  await phone.idle();
  await phone.launch();
  expect(phone.workspace.unsent()).toMatchObject({ changes: 1, uploads: 1 });
  expect(phone.workspace.transfers.queue.shelf.get()).toMatchObject([{ thing: 'A' }]);
  await phone.setOnline(true);
  await expectAllSent();
});

test('a failing upload is tried after 30 s, 2 min and 10 min, then waits for Retry', async () => {
  const put = jest.spyOn(site.mediaStore, 'put').mockRejectedValue(new Error('503'));
  await saveSeal(phone, siteId, 'A', await capture(phone, siteId, 'detail', 'document'));
  await settle(phone);
  for (const [tries, seconds] of [30, 120, 600].entries()) {
    await pass(seconds - 1);
    expect(put).toHaveBeenCalledTimes(tries + 1);
    await pass(1);
  }
  await phone.launch();
  await pass(3600);
  expect(put).toHaveBeenCalledTimes(4);
  expect(await site.awaited()).toHaveLength(1);

  put.mockRestore();
  for (const { id } of phone.workspace.transfers.queue.shelf.get()) {
    await phone.workspace.transfers.retry(id);
  }
  await settle(phone);
  expect([site.uploaded(), await site.awaited(), pending()]).toEqual([['detail'], [], 0]);
});

test('an hour on Wi-Fi that leads nowhere uses up no attempt', async () => {
  const put = jest.spyOn(site.mediaStore, 'put').mockImplementation(async () => {
    phone.services.server.network = DEAD;
    throw new Error('Cut off');
  });
  await savePipe();
  await settle(phone);
  await pass(3600);
  expect(phone.workspace.transfers.queue.shelf.get()).toMatchObject([{ failures: 0 }]);
  put.mockRestore();
  phone.services.server.network = WORKING;
  await pass(30);
  await expectAllSent();
});

test('an upload that hangs holds up no record, and is given up after a minute', async () => {
  const put = jest
    .spyOn(site.mediaStore, 'put')
    .mockImplementation(
      (_key, _file, { signal }) =>
        new Promise((_, reject) => signal?.addEventListener('abort', reject)),
    );
  await savePipe();
  await phone.idle();
  await saveSeal(phone, siteId, 'B');
  await phone.idle();
  expect(await site.organisation.rows(siteId, 'records')).toHaveLength(2);
  put.mockRestore();
  await pass(60);
  await pass(30);
  await expectAllSent();
});

test('photos go before a video that was saved earlier, which can be kept for Wi-Fi', async () => {
  await phone.setOnline(false);
  await saveSeal(phone, siteId, 'A', await capture(phone, siteId, 'clip', 'video'));
  await savePipe('B');
  await phone.setOnline(true);
  await settle(phone);
  expect(site.uploaded().slice(0, 3).sort()).toEqual(PIPE);

  await phone.workspace.transfers.choices.setVideosWaitForWifi(true);
  phone.services.connection.set('metered');
  await saveSeal(phone, siteId, 'C', await capture(phone, siteId, 'film', 'video'));
  await settle(phone);
  expect(site.uploaded()).not.toContain('film');
  phone.services.connection.set('unmetered');
  await settle(phone);
  expect(site.uploaded()).toContain('film');
});

test('a refused record keeps its photo unsent until access is restored', async () => {
  const commandId = await refusedPipe();
  await phone.launch();
  await settle(phone);
  expect([site.uploaded(), await onPhone()]).toEqual([[], PIPE]);
  await allow('write');
  await phone.sync();
  await phone.workspace.reconsider(commandId, 'retry');
  await expectAllSent();
});

test('discarding a refused record removes its photo, and never uploads it', async () => {
  await phone.workspace.reconsider(await refusedPipe(), 'discard');
  await settle(phone);
  expect([site.uploaded(), await onPhone(), pending()]).toEqual([[], [], 0]);
});

test('a photo whose record could not be saved stays with the form, and is not pending', async () => {
  await saveSeal(phone, siteId, 'A');
  await expect(savePipe('A')).rejects.toThrow();
  await settle(phone);
  expect([site.uploaded(), await onPhone(), pending()]).toEqual([[], PIPE, 0]);
});

test('a photo lasts while any shelf names it, and is tidied at the launch after that', async () => {
  const photo = await capture(phone, siteId, 'pipe');
  await capture(phone, siteId, 'blurred');
  await phone.workspace.store.work.shelf('anything').put({ id: 'note', ...{ photo } });
  await phone.launch();
  expect([await onPhone(), pending()]).toEqual([PIPE, 0]);
  await phone.workspace.store.work.shelf('anything').remove('note');
  await phone.launch();
  expect(await onPhone()).toEqual([]);
});

test('a photo picked, removed and picked again is one upload, and survives the tidying', async () => {
  await phone.setOnline(false);
  await capture(phone, siteId, 'pipe');
  await savePipe();
  expect(pending()).toBe(1);
  await phone.launch();
  await phone.setOnline(true);
  await expectAllSent();
});

test('the same photo on a second seal, saved mid-upload, is not awaited for ever', async () => {
  const photo = await capture(phone, siteId, 'pipe');
  const put = site.mediaStore.put.bind(site.mediaStore);
  jest.spyOn(site.mediaStore, 'put').mockImplementationOnce(async (...call) => {
    await saveSeal(phone, siteId, 'B', photo);
    await put(...call);
  });
  await saveSeal(phone, siteId, 'A', photo);
  await settle(phone);
  await expectAllSent();
  expect(await site.organisation.rows(siteId, 'records')).toHaveLength(2);
});

test('the same bytes as a seal’s photo and as the logo go to both places', async () => {
  phone = await site.phoneOf(site.admin);
  await savePipe();
  await phone.workspace.run('organisation.edit', SHARED, {
    logo: await capture(phone, SHARED, 'pipe'),
  });
  await settle(phone);
  const scopes = [...site.mediaStore.files.keys()].map((key) => key.split('/')[1]);
  expect(scopes.sort()).toEqual([siteId, siteId, siteId, SHARED, SHARED, SHARED]);
  expect(phone.workspace.unsent()).toMatchObject({ changes: 0, uploads: 0 });
});

test('whichever write the app dies before, a saved photo arrives and is confirmed', async () => {
  for (let survived = 0, died = true; died; survived += 1) {
    await begin();
    const photo = await capture(phone, siteId, 'pipe');
    let writes = 0;
    phone.services.storage.before = ({ method }) => {
      if (method.startsWith('get') || ++writes <= survived) return;
      phone.services.server.network = DEAD;
      throw new Error('Killed');
    };
    const saved = await saveSeal(phone, siteId, 'A', photo).catch(() => null);
    await settle(phone);
    died = writes > survived;
    await phone.session.stop();

    phone.services.storage.before = () => {};
    phone.services.server.network = WORKING;
    await phone.launch();
    await settle(phone);
    if (saved) await expectAllSent();
    else expect([await site.awaited(), pending()]).toEqual([[], 0]);
  }
});

test('signing out wipes sent files, and keeps unsent ones for the same user', async () => {
  await saveSeal(phone, siteId, 'B', await capture(phone, siteId, 'sent', 'document'));
  await settle(phone);
  await phone.setOnline(false);
  await savePipe();
  const drafted = await capture(phone, siteId, 'drafted', 'document');
  await phone.workspace.store.work.shelf(DRAFTS_SHELF).put({ id: 'C', ...{ drafted } });
  await phone.session.signOut();
  expect(await onPhone()).toEqual(['drafted', ...PIPE]);

  await phone.setOnline(true);
  await phone.signIn(site.manager);
  await settle(phone);
  expect(site.uploaded()).toEqual(['sent']);
  await phone.session.signOut();
  await phone.signIn(site.inspector);
  await settle(phone);
  expect([site.uploaded().sort(), await site.awaited()]).toEqual([[...PIPE, 'sent'], []]);
});

test('losing a site wipes its sent files only, and deactivation wipes the rest', async () => {
  await saveSeal(phone, siteId, 'B', await capture(phone, siteId, 'sent', 'document'));
  await settle(phone);
  await phone.setOnline(false);
  await savePipe();
  await site.organisation.setSiteTeams(siteId, {});
  await phone.setOnline(true);
  await settle(phone);
  expect(await onPhone()).toEqual(PIPE);
  await site.organisation.changePerson(site.inspector.id, { active: false });
  await phone.sync();
  expect(await onPhone()).toEqual([]);
});

test('with no media store the record syncs, and its photo stays safe and pending', async () => {
  phone = await Phone.signedIn(site, site.inspector);
  await savePipe();
  await phone.launch();
  await phone.workspace.transfers.freeUp(siteId);
  expect(phone.workspace.unsent()).toMatchObject({ changes: 0, uploads: 1 });
  expect(await onPhone()).toEqual(PIPE);
});
