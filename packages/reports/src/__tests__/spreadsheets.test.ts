import { buffer } from 'node:stream/consumers';

import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';
import { readSheet } from 'read-excel-file/node';

import { DAY } from '@emberseal/domain/calendar/dates';

import { ann } from '../../../../test/support/AuditedSite';
import { photoNamed } from '../../../../test/support/forms';
import { idOf, POLISH, ROMANIAN } from '../../../../test/support/reports/ReportSite';
import type { ReportSite } from '../../../../test/support/reports/ReportSite';
import { Studio } from '../../../../test/support/reports/Studio';
import { makeReport } from '../makeReport';
import type { Filters } from '../request';
import { workbookOf } from '../spreadsheets/workbook';

const FORMULAS = ['=1+1', '+44 20', '-5 slab', '@riser', '=A1\nand more'];

const studio = new Studio();
let site: ReportSite;

beforeEach(async () => {
  site = await studio.site();
});

const register = (filters: Filters = {}) =>
  studio.make(site, { kind: 'register', filters, format: 'xlsx' });

async function rowsOf(workbook: Buffer, sheet = 'Register') {
  const [headers = [], ...rows] = await readSheet(workbook, sheet);
  return rows.map((row) => Object.fromEntries(headers.map((header, at) => [header, row[at]])));
}

const firstSheetXml = (workbook: Buffer) =>
  strFromU8(unzipSync(workbook)['xl/worksheets/sheet1.xml'] ?? new Uint8Array());

test('the register has every answer, real dates and numbers, a frozen header and totals', async () => {
  site.approve(site.seal('0012', { values: { materials: ['Double batt', 'Collar'] } }));
  site.seal('0013', { by: ROMANIAN });
  site.seal('0014', { submit: false });
  const workbook = await register();

  expect(await rowsOf(workbook)).toMatchObject([
    {
      Number: '0012',
      Level: 'Level 3',
      Stage: 'Approved',
      Installer: POLISH.name,
      'Installed on': new Date('2027-01-08'),
      'Approved on': new Date('2027-01-08'),
      'Width (mm)': 450,
      Materials: 'Double batt; Collar',
      'Service 1: Quantity': 2,
      'Tested system': 'Test maker TEST-1, revision A',
    },
    { Number: '0013', 'Approved on': null },
  ]);
  expect(firstSheetXml(workbook)).toMatch(/<pane (?=[^>]*ySplit="1")[^>]*state="frozen"/);
  expect((await rowsOf(workbook, 'Services'))[0]).toMatchObject({ Number: '0012', Quantity: 2 });
  expect(await readSheet(workbook, 'Totals')).toEqual(
    expect.arrayContaining([
      ['Level', 'Block A · Level 3', 2, 1, 1],
      ['Form', 'Penetration seal', 2, 1, 1],
      ['Installer', ROMANIAN.name, 1, 0, 1],
    ]),
  );
  expect(await readSheet(workbook, 'About')).toContainEqual(['Left out', '1 draft']);
});

test('text that looks like a formula stays text, in both formats and both exports', async () => {
  FORMULAS.forEach((text, count) => {
    site.seal(`K${count}`, { values: { notes: text } });
    site.raise(`issue${count}`, { values: { title: 'Gap', severity: 'low', description: text } });
  });
  const csvColumn = (bytes: Buffer, header: string) =>
    Papa.parse<Record<string, string>>(bytes.toString(), {
      header: true,
      skipEmptyLines: true,
    }).data.map((row) => row[header]);
  for (const [kind, sheet, header] of [
    ['register', 'Register', 'Notes'],
    ['issueLog', 'Issues', 'Description'],
  ] as const) {
    const workbook = await studio.make(site, { kind, filters: {}, format: 'xlsx' });
    expect((await rowsOf(workbook, sheet)).map((row) => row[header])).toEqual(FORMULAS);
    expect(firstSheetXml(workbook)).not.toContain('<f>');
    const csv = await studio.make(site, { kind, filters: {}, format: 'csv' });
    expect(csvColumn(csv, header)).toEqual(FORMULAS.map((text) => `'${text}`));
  }
});

test('a CSV file holds nothing but rows, so its name says how many were left out', async () => {
  site.seal('K7-0001');
  site.seal('K7-0002', { submit: false });
  const files = makeReport(studio.source(site), { kind: 'register', filters: {}, format: 'csv' });
  expect((await files.next()).value?.name).toMatch(/ - Register \(1 left out\) - .*\.csv$/);
});

test('a long, wide workbook is written in many short steps, and reads back cell for cell', async () => {
  const headers = Array.from({ length: 60 }, (_, column) => `Column ${column}`);
  const texts = ['<b>R&D</b>', 'Łódź 🔥', '_x0041_', 'one\ntwo'];
  const rows = Array.from({ length: 500 }, (_, row) =>
    headers.map((_, column) => texts[column] ?? (column % 2 ? row + 0.5 : `${row}/${column}`)),
  );
  const progress = jest.fn(async () => {});
  const sheets = [
    { name: 'Long', headers, rows },
    { name: 'Odd', headers: ['a\u0001b\ud800'], rows: [] },
  ];
  const bytes = await buffer(workbookOf(sheets, progress));

  expect(await readSheet(bytes, 'Long')).toEqual([headers, ...rows]);
  expect(await readSheet(bytes, 'Odd')).toEqual([['ab']]);
  expect(progress.mock.calls.length).toBeGreaterThan(20);
});

describe('a seal installed in January, corrected in February and repaired in March', () => {
  beforeEach(() => {
    const itemId = site.seal('K1');
    site.approve(itemId);
    site.now += 31 * DAY;
    site.correct('K1', { width: 460 });
    site.approve(itemId);
    site.schedule('audit').start().give(ann, itemId, 'fail');
    site.raise('gap', { itemId });
    site.now += 28 * DAY;
    const photos = { beforePhoto: [photoNamed('holed')], afterPhoto: [photoNamed('mended')] };
    site.repair('K1', { by: ROMANIAN, values: { ...photos, date: '2027-03-08', width: 500 } });
    site.approve(idOf('K1'));
    site.close('gap');
    site.seal('K2', { values: { date: '2027-03-08' } });
  });

  test('is invoiced once for each visit, to whoever made it', async () => {
    const approvedIn = async (month: string) =>
      rowsOf(
        await register({ from: `2027-${month}-01`, until: `2027-${month}-28`, byApproval: true }),
      );
    expect(await approvedIn('01')).toMatchObject([{ Installer: POLISH.name, 'Width (mm)': 460 }]);
    await expect(approvedIn('02')).rejects.toThrow('No items match');
    expect(await approvedIn('03')).toMatchObject([{ Installer: ROMANIAN.name, Work: 'Follow-up' }]);
  });

  test('reads as it stood on a past day', async () => {
    expect(await rowsOf(await register({ asAt: '2027-01-31' }))).toMatchObject([
      { Status: 'Approved', 'Width (mm)': 450, 'Latest result': null, 'Open issues': 0 },
    ]);
    expect(await rowsOf(await register({ asAt: '2027-02-28' }))).toMatchObject([
      { Status: 'Defective', 'Width (mm)': 460, 'Latest result': 'Failed', 'Open issues': 1 },
    ]);
    expect(await rowsOf(await register())).toMatchObject([{ 'Width (mm)': 500 }, { Number: 'K2' }]);
  });
});
