import { spawnSync } from 'node:child_process';
import { createHash, randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { strFromU8, strToU8, unzipSync, zipSync, type Unzipped } from 'fflate';

import type { ReportSite } from '../../../../test/support/reports/ReportSite';
import { collect, Studio } from '../../../../test/support/reports/Studio';
import { verifyZip } from '../cli/verifyZip';
import { manifestHashLine, PART_BYTES } from '../pack/format';
import type { Manifest } from '../pack/Manifest';
import { handoverPack } from '../pack/handoverPack';
import { VOLUME_LIMITS } from '../pack/volumes';
import { select } from '../selection/select';

const PHOTO = 'media/K1/after.jpg';
const DATA = 'data/items/K1.json';

const folder = mkdtempSync(path.join(tmpdir(), 'emberseal-pack-'));
const studio = new Studio();
let site: ReportSite;
let pack: Buffer;

beforeAll(async () => {
  site = await studio.site();
  site.approve(site.seal('K1'));
  site.seal('Z/../../K1', { values: { room: '<script>alert(1)</script>' } });
  site.seal('K3');
  site.raise('gap');
  pack = await studio.make(site, { kind: 'pack', filters: {} });
});

afterAll(() => rmSync(folder, { recursive: true }));

function saved(bytes: Uint8Array): string {
  const file = path.join(folder, `${randomUUID()}.zip`);
  writeFileSync(file, bytes);
  return file;
}

const problemsIn = async (bytes: Uint8Array) => (await verifyZip(saved(bytes))).problems;
const textIn = (files: Unzipped, name: string) => strFromU8(files[name] ?? new Uint8Array());
const sha256 = (bytes: Uint8Array) => createHash('sha256').update(bytes).digest('hex');

function withByteChanged(name: string, whole = pack): Buffer {
  const content = unzipSync(whole)[name] ?? new Uint8Array();
  const at = whole.indexOf(content) + content.length - 20;
  const copy = Buffer.from(whole);
  copy.writeUInt8(copy.readUInt8(at) ^ 1, at);
  return copy;
}

/** Edits the pack and then makes its manifest agree. */
function rewritten(edit: (files: Unzipped) => void): Uint8Array {
  const files = unzipSync(pack);
  edit(files);
  const manifest: Manifest = JSON.parse(textIn(files, 'manifest.json'));
  manifest.files = manifest.files.flatMap((listed) => {
    const bytes = files[listed.path];
    return bytes ? { ...listed, bytes: bytes.length, sha256: [sha256(bytes)] } : [];
  });
  const listing = strToU8(JSON.stringify(manifest));
  const hash = strToU8(manifestHashLine(sha256(listing)));
  return zipSync({ ...files, 'manifest.json': listing, 'manifest.sha256': hash });
}

test('a pack verifies, and its index links only to what is in it', async () => {
  expect(await verifyZip(saved(pack))).toMatchObject({ problems: [], chains: 5, unsynced: 0 });
  const files = unzipSync(pack);
  const index = textIn(files, 'index.html');
  const links = [...index.matchAll(/href="([^"#]+)/g)].map(([, href = '']) =>
    decodeURIComponent(href),
  );
  expect(links).toEqual(
    expect.arrayContaining([
      'reports/Handover summary and receipt.pdf',
      'reports/Register.xlsx',
      'plans/Plan of Block A · Third floor.pdf',
      'record-sheets/Block A · Level 3.pdf',
      PHOTO,
      DATA,
    ]),
  );
  expect(links.filter((link) => !files[link])).toEqual([]);
  expect(index).toContain('&lt;script&gt;');
  expect(index).not.toMatch(/<script|https?:|certificate/i);
  expect(Object.keys(files).filter((name) => name.includes('../'))).toEqual([]);
});

test('one changed byte in any file fails verification, and the file is named', async () => {
  for (const name of Object.keys(unzipSync(pack))) {
    const said = await problemsIn(withByteChanged(name)).catch((error: Error) => [error.message]);
    expect(said.join()).toContain(name);
  }
});

test('a file that was taken out, or slipped in, is named', async () => {
  const { [PHOTO]: taken, ...rest } = unzipSync(pack);
  expect(await problemsIn(zipSync({ ...rest, 'extra.txt': strToU8('More') }))).toEqual([
    `${PHOTO} is missing.`,
    'extra.txt has been added.',
  ]);
});

test('rewriting the manifest hides neither an altered record nor a swapped or dropped photo', async () => {
  const upgraded = rewritten((files) => {
    files[DATA] = strToU8(textIn(files, DATA).replaceAll('EI 60', 'EI 120'));
  });
  expect(await problemsIn(upgraded)).toEqual([
    expect.stringMatching(/K1 is broken. Event 1.*altered/),
  ]);
  const swapped = rewritten((files) => (files[PHOTO] = strToU8('Another wall')));
  expect(await problemsIn(swapped)).toEqual([`${PHOTO} has been changed.`]);
  const dropped = rewritten((files) => delete files[PHOTO]);
  expect(await problemsIn(dropped)).toContain(`${DATA}: the file “after.jpg” of K1 is missing.`);
});

test('a pack made without its originals says so, and does not pass as whole', async () => {
  const thin = await studio.make(site, { kind: 'pack', filters: {} }, { open: async () => null });
  expect(textIn(unzipSync(thin), 'index.html')).toContain('This pack lacks 2 files');
  expect(await problemsIn(thin)).toContain(
    `${PHOTO} is missing: it was not on the device that made the pack.`,
  );
});

test('a site with a long video splits into volumes that each verify alone', async () => {
  const filmed = await studio.site();
  const original = await studio.keep(Buffer.alloc(PART_BYTES + 100, 'film'), 'video/mp4');
  const clip = [{ ...(await studio.photo('clip', 'red')), kind: 'video' as const, original }];
  ['K1', 'K2', 'K3', 'K4'].forEach((number) =>
    filmed.seal(number, { values: number === 'K3' ? { clip } : {} }),
  );
  const source = studio.source(filmed);
  const limits = { ...VOLUME_LIMITS, bytes: PART_BYTES };
  const volumes = await collect(handoverPack(source, await select(source, {}), limits));

  const itemsIn = (bytes: Buffer) =>
    Object.keys(unzipSync(bytes))
      .join()
      .match(/K\d(?=\.json)/g);
  expect(volumes.map(({ bytes }) => itemsIn(bytes))).toEqual([['K1', 'K2'], ['K3'], ['K4']]);
  expect(volumes[1]?.name).toBe('Test site - Handover pack 2 of 3 - 8 Jan 2027.zip');
  for (const { bytes } of volumes) expect(await problemsIn(bytes)).toEqual([]);
});

test('the command finds a file from where it was typed, and fails on a changed one', () => {
  const run = (bytes: Uint8Array) =>
    spawnSync(
      process.execPath,
      ['--import', 'tsx', require.resolve('../cli/verifyPack'), path.basename(saved(bytes))],
      { env: { ...process.env, INIT_CWD: folder }, encoding: 'utf8' },
    );
  expect(run(pack)).toMatchObject({ status: 0, stdout: expect.stringContaining('Verified: ') });
  expect(run(withByteChanged(PHOTO))).toMatchObject({
    status: 1,
    stdout: expect.stringContaining(`${PHOTO} has been changed.`),
  });
});
