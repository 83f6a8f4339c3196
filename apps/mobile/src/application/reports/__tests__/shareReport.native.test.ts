import { strFromU8, unzipSync } from 'fflate';

import type { ReportRequest } from '@emberseal/reports/request';

import { capture, saveSeal, settle, siteWithStore } from '../../../../../../test/support/media';
import { memoryFile } from '../../../../../../test/support/memory/MemoryFiles';
import type { Phone } from '../../../../../../test/support/memory/Phone';
import { pickFiles } from '../../../media/capture/pickFiles';
import { pickRegister } from '../../import/pickRegister';
import { Cancelled, pacing } from '../pacing';
import { shareReport } from '../shareReport';

const mockDisk = new Map<string, Uint8Array[]>();
const mockShared: string[] = [];

jest.mock('../../../media/capture/pickFiles');
// As it loads, this library takes Node's Buffer, which no phone has, for a sign of a full decoder.
jest.mock('@exodus/bytes/encoding-lite.js', () => {
  const kept = globalThis.Buffer;
  Reflect.set(globalThis, 'Buffer', undefined);
  const library = jest.requireActual('@exodus/bytes/encoding-lite.js');
  Reflect.set(globalThis, 'Buffer', kept);
  return library;
});
jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: 'Inter.ttf' }) }) },
}));
jest.mock('expo-sharing', () => ({ shareAsync: async (uri: string) => mockShared.push(uri) }));
jest.mock('expo-file-system', () => ({
  Paths: {},
  FileMode: {},
  Directory: class {
    create() {}
    list = () => [];
  },
  File: class {
    uri: string;
    exists = true;
    constructor(...parts: string[]) {
      this.uri = parts.at(-1) ?? '';
    }
    create = () => mockDisk.set(this.uri, []);
    open = () => ({
      writeBytes: (chunk: Uint8Array) => mockDisk.get(this.uri)?.push(chunk),
      close() {},
    });
    delete = () => mockDisk.delete(this.uri);
    bytes = async () => {
      const font = require.resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf');
      return new Uint8Array(require('node:fs').readFileSync(font));
    };
  },
}));

const EVERYTHING = { everything: true };

async function share(phone: Phone, siteId: string, request: ReportRequest) {
  const progress = pacing(new AbortController().signal);
  const { names, lacking } = await shareReport(phone.workspace, siteId, request, progress);
  expect(mockShared.splice(0)).toEqual(names);
  return { lacking, bytes: new Uint8Array(Buffer.concat(mockDisk.get(names[0] ?? '') ?? [])) };
}

test('a phone whose decoder knew only UTF-8 packs its unsent work with no signal', async () => {
  const ExpoDecoder = Object.getPrototypeOf(TextDecoder);
  expect(() => new ExpoDecoder('ascii')).toThrow();

  const site = await siteWithStore();
  const phone = await site.phoneOf(site.inspector);
  await saveSeal(phone, site.siteId, 'sent');
  await settle(phone);
  await phone.setOnline(false);
  await saveSeal(phone, site.siteId, 'unsent', await capture(phone, site.siteId, 'riser'));

  const pack = unzipSync(
    (await share(phone, site.siteId, { kind: 'pack', filters: EVERYTHING })).bytes,
  );
  const text = (path: string) => strFromU8(pack[path] ?? new Uint8Array(), true);
  expect(text('record-sheets/No location.pdf')).toMatch(/^%PDF.*\+Inter-Regular.*%%EOF/s);
  expect(text('reports/Register.xlsx')).toMatch(/^PK/);
  expect(text('media/unsent/riser.jpg')).toBe('riser');
  expect(text('data/items/sent.json')).toContain('Draft started');
  expect(text('index.html')).toContain('Includes unsynced work: 1 change');
});

test.each(['xlsx', 'csv'] as const)(
  'a phone reads back the %s register that it shared',
  async (format) => {
    const site = await siteWithStore();
    const phone = await site.phoneOf(site.manager);
    await saveSeal(phone, site.siteId, 'seal');
    const request = { kind: 'register', filters: EVERYTHING, format } as const;
    const file = memoryFile((await share(phone, site.siteId, request)).bytes);
    jest.mocked(pickFiles).mockResolvedValue([{ name: `Register.${format}`, file }]);

    const register = await pickRegister(jest.fn(), new AbortController().signal);
    expect(register?.table.columns.flatMap(({ values }) => values)).toContain('seal');
  },
);

test('originals are fetched with signal, and counted as lacking without', async () => {
  const site = await siteWithStore();
  const fitter = await site.phoneOf(site.inspector);
  await saveSeal(fitter, site.siteId, 'seal', await capture(fitter, site.siteId, 'riser'));
  await settle(fitter);
  const client = await site.phoneOf(site.viewer);
  await settle(client);
  const lacking = async () =>
    (await share(client, site.siteId, { kind: 'pack', filters: EVERYTHING })).lacking;

  await client.setOnline(false);
  expect(await lacking()).toBe(2);
  await client.setOnline(true);
  expect(await lacking()).toBe(0);
});

test('a cancelled report shares nothing and leaves no file behind', async () => {
  const site = await siteWithStore();
  const phone = await site.phoneOf(site.inspector);
  await saveSeal(phone, site.siteId, 'seal');
  const control = new AbortController();
  control.abort();
  mockDisk.clear();

  const request = { kind: 'sheets', filters: EVERYTHING } as const;
  const sharing = shareReport(phone.workspace, site.siteId, request, pacing(control.signal));
  await expect(sharing).rejects.toBeInstanceOf(Cancelled);
  expect([mockShared, mockDisk.size]).toEqual([[], 0]);
});
