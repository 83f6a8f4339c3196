import { SHARED } from '@emberseal/domain/commands/collections';
import type { Attachment, FileRef } from '@emberseal/domain/media/model';
import { TIERS } from '@emberseal/domain/media/wanted';

import {
  capture,
  filesOn,
  saveSeal,
  settle,
  siteWithStore,
} from '../../../../../../test/support/media';
import { memoryFile } from '../../../../../../test/support/memory/MemoryFiles';
import { Phone } from '../../../../../../test/support/memory/Phone';
import { newSeal } from '../../../../../../test/support/seals';
import { PAGES_A_READ } from '../../../db/Disk';
import { NotSaved } from '../../../db/errors';
import type { MediaStore } from '../../../media/MediaStore';

const PIPE = ['pipe thumbnail', 'pipe view'];

let site: Awaited<ReturnType<typeof siteWithStore>>;
let siteId: string;
let fitter: Phone;
let phone: Phone;
let pipe: Attachment;

async function photograph(...names: string[]) {
  const photos = await Promise.all(names.map((name) => capture(fitter, siteId, name)));
  await saveSeal(fitter, siteId, 'B', ...photos);
  await settle(fitter);
  return photos;
}

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
  site = await siteWithStore();
  siteId = site.siteId;
  fitter = await site.phoneOf(site.inspector);
  pipe = await capture(fitter, siteId, 'pipe');
  await saveSeal(fitter, siteId, 'A', pipe);
  await settle(fitter);
  phone = await site.phoneOf(site.manager);
});

const onPhone = () => filesOn(phone, site.manager, siteId);
const disk = () => phone.services.openFiles(site.manager.id);

async function pass(seconds: number) {
  site.backend.clock.time += seconds * 1000;
  await jest.advanceTimersByTimeAsync(seconds * 1000);
  await phone.idle();
}

function show(file: FileRef, scope = siteId) {
  const shown = phone.workspace.transfers.shown.watch(scope, file);
  return { state: () => shown.get().state, hide: shown.subscribe(() => {}) };
}

describe('a colleague’s photo on screen', () => {
  test('is fetched once, though a list, the viewer and a report all ask for it', async () => {
    const get = jest.spyOn(site.mediaStore, 'get');
    const [row, viewer] = [show(pipe.original), show(pipe.original)];
    expect(row.state()).toBe('loading');
    await phone.workspace.transfers.bytesOf(siteId, pipe.original);
    await phone.idle();
    expect([row.state(), viewer.state()]).toEqual(['ready', 'ready']);
    expect(get).toHaveBeenCalledTimes(1);
  });

  test('is not given to a screen that is still being drawn, since it may close meanwhile', async () => {
    const row = show(pipe.original);
    await phone.idle();
    row.hide();
    const drawing = phone.workspace.transfers.shown.watch(siteId, pipe.original);
    expect(drawing.get().uri).toBeNull();
    drawing.subscribe(() => {});
    expect(drawing.get().state).toBe('ready');
  });

  test('stays open while anything shows it, and for a moment after', async () => {
    const [row, viewer] = [show(pipe.original), show(pipe.original)];
    viewer.hide();
    await pass(5);
    row.hide();
    expect(row.state()).toBe('ready');
    await pass(5);
    expect(row.state()).toBe('loading');
  });

  test('says that it needs signal, and appears by itself when there is some', async () => {
    await phone.setOnline(false);
    const viewer = show(pipe.original);
    await phone.idle();
    expect(viewer.state()).toBe('notDownloaded');
    await phone.setOnline(true);
    expect(viewer.state()).toBe('ready');
  });

  test('waits on a full phone, and appears once there is room', async () => {
    disk().free = 0;
    const viewer = show(pipe.original);
    await phone.idle();
    expect(viewer.state()).toBe('notDownloaded');
    disk().free = Infinity;
    await pass(15);
    expect(viewer.state()).toBe('ready');
  });

  test('is said to be on its author’s device where there is no media store', async () => {
    phone = await Phone.signedIn(site, site.manager);
    const [photo, logo] = [show(pipe.original), show(pipe.original, SHARED)];
    await phone.idle();
    expect([photo.state(), logo.state()]).toEqual(['notUploaded', 'notUploaded']);
  });
});

describe('photos kept for use with no signal', () => {
  test('stop coming when the disk fills without warning, and carry on when there is room', async () => {
    const save = jest.spyOn(disk(), 'save').mockRejectedValue(new Error('No space left on device'));
    await settle(phone);
    expect(phone.workspace.transfers.downloader.full).toEqual(new Set(['basics', 'kept']));
    await expect(capture(phone, siteId, 'own')).rejects.toThrow(NotSaved);

    save.mockRestore();
    await pass(31);
    await settle(phone);
    expect([await onPhone(), phone.services.reported]).toEqual([PIPE, []]);
  });

  test('carry on after a fault in reading the disk, which is reported', async () => {
    const fault = new Error('I/O error');
    jest.spyOn(disk(), 'has').mockRejectedValueOnce(fault);
    await settle(phone);
    await pass(31);
    await settle(phone);
    expect([await onPhone(), phone.services.reported]).toEqual([PIPE, [fault]]);
  });

  test('are not all asked of a store that is down, and all arrive once it is back', async () => {
    await photograph(...Array.from({ length: 39 }, (_, index) => `duct ${index}`));
    const get = jest.spyOn(site.mediaStore, 'get').mockRejectedValue(new Error('503'));
    await settle(phone);
    expect(get.mock.calls.length).toBeLessThan(40);

    get.mockRestore();
    for (const seconds of [31, 31]) {
      await pass(seconds);
      await settle(phone);
    }
    expect(await onPhone()).toHaveLength(80);
  });

  test('are found on every page of a large site, many pages to a read', async () => {
    const room = 'r'.repeat(4000);
    const seals = Array.from({ length: 500 }, (_, index) => newSeal(siteId, `s${index}`, room));
    await site.manager.runAll(seals);
    await photograph('duct');
    phone = await site.phoneOf(site.manager);
    const reads: string[][] = [];
    phone.services.storage.before = ({ method, keys }) => {
      if (method === 'getMany' && keys.some((key) => key.includes('/records/rows/')))
        reads.push(keys);
    };
    await settle(phone);

    expect(await onPhone()).toEqual(['duct thumbnail', 'duct view', ...PIPE]);
    const pages = new Set(reads.flat()).size;
    expect(pages).toBeGreaterThan(2 * PAGES_A_READ);
    expect(reads).toHaveLength(TIERS.length * Math.ceil(pages / PAGES_A_READ));
  });

  test('are spared by Free up space, which takes only an original that was opened', async () => {
    const { transfers } = phone.workspace;
    expect(await transfers.freeUp(siteId)).toBe(0);
    await settle(phone);
    expect(await transfers.freeUp(siteId)).toBe(0);
    await transfers.bytesOf(siteId, pipe.original);
    expect(await transfers.freeUp(siteId)).toBe(pipe.original.bytes);
    expect(await onPhone()).toEqual(PIPE);
  });

  test('always include the organisation’s own, even for a client who keeps no site', async () => {
    const { choices } = (await site.phoneOf(site.viewer)).workspace.transfers;
    expect([choices.keepsOffline(SHARED), choices.keepsOffline(siteId)]).toEqual([true, false]);
  });
});

test('nothing is written to a phone after its user has signed out', async () => {
  const { transfers } = phone.workspace;
  await phone.session.signOut();
  await expect(transfers.open(siteId, pipe.original)).rejects.toThrow('not on this device');
  await expect(transfers.store(siteId, Uint8Array.of(1), 'image/png')).rejects.toThrow('Not saved');
  expect(await onPhone()).toEqual([]);
});

test('a gallery that is loading when its site is withdrawn asks for no more, and keeps none', async () => {
  const photos = await photograph(...'abcdefghij');
  const get = jest
    .spyOn<MediaStore, 'get'>(site.mediaStore, 'get')
    .mockImplementation(
      (_key, options) =>
        new Promise((_, reject) => options?.signal?.addEventListener('abort', reject)),
    );
  const gallery = photos.map(({ original }) => show(original));
  await phone.idle();
  get.mockClear();
  await site.organisation.setSiteTeams(siteId, {});
  await phone.sync();
  expect(get).not.toHaveBeenCalled();
  expect(new Set(gallery.map(({ state }) => state()))).toEqual(new Set(['notDownloaded']));
  expect(await onPhone()).toEqual([]);
});

test('a photo that is scrolled past before a slow disk has opened it is let go', async () => {
  const local = { ...memoryFile(Uint8Array.of(1)), release: jest.fn() };
  jest
    .spyOn(disk(), 'open')
    .mockReturnValueOnce(new Promise((resolve) => setTimeout(() => resolve(local), 20_000)));
  const row = show(pipe.original);
  await pass(16);
  row.hide();
  await pass(5);
  expect(local.release).toHaveBeenCalledTimes(1);
});
