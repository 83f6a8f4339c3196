import { DAY } from '@emberseal/domain/calendar/dates';
import { SHARED } from '@emberseal/domain/commands/collections';

import {
  bytesOf,
  capture,
  filesOn,
  saveSeal,
  settle,
  siteWithStore,
} from '../../../../../../test/support/media';
import { memoryFile } from '../../../../../../test/support/memory/MemoryFiles';
import type { MediaStore } from '../../../media/MediaStore';
import { waitBefore } from '../uploads';

/** Offline, a photo is saved, while its markup is only in a form that is still open. */
async function withUnsavedMarkup() {
  const site = await siteWithStore();
  const { siteId: scope } = site;
  const phone = await site.phoneOf(site.inspector);
  const { transfers } = phone.workspace;
  await phone.setOnline(false);
  const pipe = await capture(phone, scope, 'pipe');
  const marked = await transfers.store(scope, memoryFile(bytesOf('marked')), 'image/jpeg');
  await transfers.hold({
    id: pipe.id,
    scope,
    kind: 'photo',
    label: 'pipe',
    thumbnail: null,
    files: [marked],
  });
  await saveSeal(phone, scope, 'A', pipe);
  return { ...site, phone, transfers };
}

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
});

test('a saved photo is uploaded without its unsaved markup, which Free up space then spares', async () => {
  const { phone, transfers, uploaded, inspector, siteId } = await withUnsavedMarkup();
  await phone.setOnline(true);
  await settle(phone);
  await transfers.freeUp(siteId);
  expect(uploaded().sort()).toEqual(['pipe', 'pipe thumbnail', 'pipe view']);
  expect(transfers.pendingCount.get()).toBe(0);
  expect(await filesOn(phone, inspector, siteId)).toContain('marked');
});

test('giving up on an upload, even with a double tap, takes nothing that an open form holds', async () => {
  const { phone, transfers, inspector, siteId } = await withUnsavedMarkup();
  const ids = transfers.queue.shelf.get().map(({ id }) => id);
  await capture(phone, SHARED, 'certificate', 'document');
  await transfers.discardUploads(ids);
  await transfers.discardUploads(ids);
  expect(await filesOn(phone, inspector, siteId)).toEqual(['marked']);
  expect(await filesOn(phone, inspector, SHARED)).toEqual(['certificate']);
});

test('a video goes over mobile data unless its author chose to wait for Wi-Fi', async () => {
  const { phoneOf, inspector, siteId, uploaded } = await siteWithStore();
  const phone = await phoneOf(inspector);
  phone.services.connection.set('metered');
  await saveSeal(phone, siteId, 'A', await capture(phone, siteId, 'walk', 'video'));
  await settle(phone);
  expect(uploaded()).toContain('walk');
});

describe('a certificate on its way', () => {
  async function sending(put: MediaStore['put']) {
    const site = await siteWithStore();
    jest.spyOn<MediaStore, 'put'>(site.mediaStore, 'put').mockImplementationOnce(put);
    const phone = await site.phoneOf(site.inspector);
    await saveSeal(
      phone,
      site.siteId,
      'A',
      await capture(phone, site.siteId, 'certificate', 'document'),
    );
    await phone.idle();
    return { ...site, phone, uploads: phone.workspace.transfers.queue.shelf };
  }

  test('stops when signal goes, uses up none of its tries, and arrives when signal is back', async () => {
    const { phone, uploads, uploaded } = await sending(
      (_key, _file, { signal }) =>
        new Promise((_, reject) => signal?.addEventListener('abort', reject)),
    );
    await phone.setOnline(false);
    await settle(phone);
    expect([uploaded(), uploads.get()]).toMatchObject([[], [{ failures: 0 }]]);
    await phone.setOnline(true);
    await settle(phone);
    expect(uploaded()).toEqual(['certificate']);
  });

  test('is not kept waiting after a failure by a clock that is put back', async () => {
    const { uploads } = await sending(() => Promise.reject(new Error('503')));
    const waitsAt = (offset: number) =>
      uploads.get().map((upload) => waitBefore(upload, upload.failedAt + offset));
    expect([waitsAt(0), waitsAt(-DAY)]).toEqual([[30_000], [0]]);
  });

  test('stays on the phone if it got through just before its author gave up on it', async () => {
    const { phone, uploads, inspector, siteId } = await sending(() =>
      Promise.reject(new Error('503')),
    );
    const { transfers } = phone.workspace;
    const ids = uploads.get().map(({ id }) => id);
    await Promise.all(ids.map((id) => transfers.retry(id)));
    await settle(phone);
    await transfers.discardUploads(ids);
    expect(await filesOn(phone, inspector, siteId)).toEqual(['certificate']);
  });
});
