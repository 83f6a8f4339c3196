import { fileKey, type Attachment } from '@emberseal/domain/media/model';

import {
  bytesOf,
  capture,
  filesOn,
  saveSeal,
  settle,
  siteWithStore,
} from '../../../../../../test/support/media';
import type { Phone } from '../../../../../../test/support/memory/Phone';
import { readinessOf } from '../readiness';

const BASICS = ['clip thumbnail', 'pipe thumbnail'];
const KEPT = ['clip thumbnail', 'clip view', 'detail', 'pipe thumbnail', 'pipe view'];
const READY = { state: 'ready', missing: [] };

let site: Awaited<ReturnType<typeof siteWithStore>>;
let siteId: string;
let author: Phone;
let phone: Phone;
let pipe: Attachment;

beforeEach(async () => {
  site = await siteWithStore();
  siteId = site.siteId;
  author = await site.phoneOf(site.inspector);
  pipe = await capture(author, siteId, 'pipe');
  const clip = await capture(author, siteId, 'clip', 'video');
  const detail = await capture(author, siteId, 'detail', 'document');
  await saveSeal(author, siteId, 'A', pipe, clip, detail);
  await settle(author);
  phone = await site.phoneOf(site.manager);
});

const readiness = () => readinessOf(phone.workspace, siteId);
const onPhone = (person = site.manager) => filesOn(phone, person, siteId);

function pagesRead() {
  const keys: string[] = [];
  phone.services.storage.before = (call) => {
    if (call.method === 'getMany')
      keys.push(...call.keys.filter((key) => /records\/rows/.test(key)));
  };
  return keys;
}

test('a writer’s phone fetches all but videos and originals, and is then ready offline', async () => {
  expect(readiness().state).toBe('checking');
  await settle(phone);
  expect([await onPhone(), readiness()]).toEqual([KEPT, READY]);
});

test('a viewer gets thumbnails, is told what is not kept, and can keep it', async () => {
  phone = await site.phoneOf(site.viewer);
  await settle(phone);
  expect(await onPhone(site.viewer)).toEqual(BASICS);
  expect(readiness()).toEqual({ state: 'notKept', missing: ['photos', 'documents'] });
  await phone.workspace.transfers.choices.setKeepsOffline(siteId, true);
  await settle(phone);
  expect([await onPhone(site.viewer), readiness()]).toEqual([KEPT, READY]);
});

test('a colleague’s photo is “not uploaded yet” until it arrives, and then shows', async () => {
  await settle(phone);
  const put = jest.spyOn(site.mediaStore, 'put').mockRejectedValue(new Error('503'));
  const tray = await capture(author, siteId, 'tray');
  await saveSeal(author, siteId, 'B', tray);
  await settle(author);
  const shown = phone.workspace.transfers.shown.watch(siteId, tray.original);
  shown.subscribe(() => {});
  await settle(phone);
  expect(shown.get().state).toBe('notUploaded');
  expect(readiness()).toEqual({ state: 'notUploaded', missing: ['photos'] });

  put.mockRestore();
  await author.workspace.transfers.retry(`${siteId}_${tray.id}`);
  await settle(author);
  await settle(phone);
  expect([shown.get().state, readiness()]).toEqual(['ready', READY]);
});

test('a download that is cut off carries on after a restart, fetching nothing twice', async () => {
  const real = site.mediaStore.get.bind(site.mediaStore);
  const get = jest.spyOn(site.mediaStore, 'get').mockRejectedValue(new Error('Cut off'));
  get.mockImplementationOnce(real).mockImplementationOnce(real);
  await settle(phone);
  await phone.setOnline(false);
  expect(readiness()).toEqual({ state: 'noSignal', missing: ['photos', 'documents'] });

  get.mockClear().mockImplementation(real);
  await phone.launch();
  await phone.setOnline(true);
  await settle(phone);
  expect([await onPhone(), get.mock.calls.length]).toEqual([KEPT, 3]);
});

test('a site of many pages is read once: not again at a launch, nor for a new seal', async () => {
  const [record] = await site.organisation.rows(siteId, 'records');
  if (!record) throw new Error('The first seal is missing.');
  const values = { ...record.values, notes: 'x'.repeat(9000) };
  const copies = Array.from({ length: 60 }, (_, index) => ({ ...record, id: `r${index}`, values }));
  await site.organisation.put(siteId, 'records', ...copies);
  await settle(phone);

  const read = pagesRead();
  await phone.launch();
  await settle(phone);
  expect([readiness(), read]).toEqual([READY, []]);

  await saveSeal(author, siteId, 'B', await capture(author, siteId, 'tray'));
  await settle(author);
  await settle(phone);
  expect(await onPhone()).toContain('tray view');
  expect(read).toHaveLength(1);
});

test('a nearly full phone fetches thumbnails, and leaves room for its own photos', async () => {
  phone.services.openFiles(site.manager.id).free = 300 * 1024 * 1024;
  await settle(phone);
  expect([await onPhone(), readiness().state]).toEqual([BASICS, 'noRoom']);
});

test('bytes that do not match their hash are never stored as the photo', async () => {
  site.mediaStore.files.set(fileKey(site.manager.orgId, siteId, pipe.original), bytesOf('html'));
  await expect(phone.workspace.transfers.bytesOf(siteId, pipe.original)).rejects.toThrow(
    'not on this device',
  );
  expect(await onPhone()).toEqual([]);
});

test('freeing up space spares what is kept offline and what is unsent', async () => {
  await settle(phone);
  await phone.workspace.transfers.bytesOf(siteId, pipe.original);
  await phone.setOnline(false);
  await saveSeal(phone, siteId, 'B', await capture(phone, siteId, 'unsent', 'document'));
  await phone.launch();

  const { transfers } = phone.workspace;
  expect(await transfers.freeUp(siteId)).toBe(pipe.original.bytes);
  expect(await onPhone()).toEqual([...KEPT, 'unsent']);
  await transfers.choices.setKeepsOffline(siteId, false);
  await transfers.freeUp(siteId);
  expect(await onPhone()).toEqual([...BASICS, 'unsent']);

  transfers.downloader.watch(siteId, () => {});
  await settle(phone);
  expect(readiness().state).toBe('notKept');
});
