import { existsSync, readFileSync } from 'node:fs';

import { strToU8, unzipSync, zipSync } from 'fflate';
import writeExcelFile, { type SheetData } from 'write-excel-file/universal-single-thread';

import { atOnce } from '@emberseal/domain/lists/steps';

import { openRegister } from '../../../../../test/support/openRegister';
import { inRealFiles } from '../../../../../test/support/realFiles';
import { Register } from '../Register';
import { typedTable, type Answers } from '../typedTable';

const read = async (content: string | Uint8Array, answers?: Answers) =>
  typedTable((await openRegister(content)).table, answers);

async function workbook(sheets: Record<string, SheetData>) {
  const tabs = Object.entries(sheets).map(([sheet, data]) => ({
    sheet,
    data,
    dateFormat: 'dd/mm/yy',
  }));
  return new Uint8Array(await writeExcelFile(tabs).toArrayBuffer());
}

async function column(heading: string, cells: string[], answers?: Answers) {
  const lines = cells.map((cell, row) => `A${row}\t${cell}`);
  const { rows, problems } = await read([`Ref\t${heading}`, ...lines].join('\n'), answers);
  return { values: rows.map((row) => row[1]), problems };
}

const CLEAN = 'Ref,Room,Length (m),Date\n007,Café £,1.5,2024-03-14\n008,3.10,,2024-04-02\n';

test.each<[string, string | Uint8Array]>([
  ['as it is', CLEAN],
  ['with semicolons and decimal commas', CLEAN.replaceAll(',', ';').replace('1.5', '1,5')],
  ['as UTF-16 with tabs', Buffer.from(`\ufeff${CLEAN.replaceAll(',', '\t')}`, 'utf16le')],
  ['as Windows-1252', Buffer.from(CLEAN.replaceAll('\n', '\r\n'), 'latin1')],
  ['under a mark, a title and job details', `\ufeffRegister, final\nSite:,Harbour\n,,,\n${CLEAN}`],
  ['with stray spaces and empty rows', CLEAN.replaceAll(',', '\u00a0, ').replaceAll('\n', '\n\n')],
  ['with day-first dates', CLEAN.replace('2024-03-14', '14/3/24').replace('2024-04-02', '2/4/24')],
  ['with units in its cells', CLEAN.replace('1.5', '1.5 m')],
  ['with units under its headings', CLEAN.replace(' (m),Date\n', ',Date\n,,m,\n')],
])('a register reads the same %s', async (_, content) => {
  expect(await read(content)).toEqual({
    columns: [
      { name: 'Ref', type: 'text' },
      { name: 'Room', type: 'text' },
      { name: 'Length (m)', type: 'number' },
      { name: 'Date', type: 'date' },
    ],
    rows: [
      ['007', 'Café £', 1.5, '2024-03-14'],
      ['008', '3.10', null, '2024-04-02'],
    ],
    problems: [],
  });
});

test('dates are read however they are spelled, and an impossible one is named', async () => {
  const spellings = [
    '8th January 2027',
    'Fri, Jan 8, 2027',
    '08-Jan-27',
    '46395',
    '2027/01/08 23:30',
  ];
  const { values, problems } = await column('Date', [...spellings, 'TBC', '31/02/2027']);
  expect(values).toEqual([...spellings.map(() => '2027-01-08'), null, '31/02/2027']);
  expect(problems).toMatchObject([
    { row: 7, value: 'TBC' },
    { row: 8, column: 'Date', value: '31/02/2027' },
  ]);
});

test('dates that could be read either way are asked about, unless their column settles it', async () => {
  expect(await column('Date', ['03/04/2024', '04/25/2024'])).toEqual({
    values: ['2024-03-04', '2024-04-25'],
    problems: [],
  });
  expect((await column('Date', ['03/04/2024'])).problems).toMatchObject([
    { row: 2, message: expect.stringMatching(/3 Apr 2024.*4 Mar 2024/) },
  ]);
  expect((await column('Date', ['03/04/2024', '25/04/2024', '04/25/2024'])).problems).toHaveLength(
    1,
  );
  expect(await column('Date', ['03/04/2024'], { dates: 'month-first' })).toEqual({
    values: ['2024-03-04'],
    problems: [],
  });
});

test('1,200 and 1.200 follow the rest of the register, or are asked about', async () => {
  expect((await column('Price', ['1,200', '£1,250.50'])).values).toEqual([1200, 1250.5]);
  expect((await read('Ref;Width;Length\nA;1.200;2,5')).rows).toEqual([['A', 1200, 2.5]]);
  expect((await column('Width', ['1,200'])).problems).toMatchObject([{ row: 2, value: '1,200' }]);
  expect((await read('Ref;Width\nA;1.200')).problems).toMatchObject([{ value: '1.200' }]);
});

test('repeated, shortened and date-like numbers are flagged and kept as they are', async () => {
  const { rows, problems } = await read('Ref,Room\n0011,A\n0011,B\n12,C\n01-Dec,D');
  expect(rows.map(([number]) => number)).toEqual(['0011', '0011', '12', '01-Dec']);
  expect(problems.map(({ row, message }) => `${row} ${message}`)).toEqual([
    expect.stringMatching(/^3 Row 2 has this number too/),
    expect.stringMatching(/^4 .*lost its zeros/),
    expect.stringMatching(/^5 .*into this date/),
  ]);
});

test('a row that an unquoted comma has shifted is named', async () => {
  const { problems } = await read('Ref,Room,FR\n1,Riser, east,EI 60\n2,Hall,EI 30');
  expect(problems).toMatchObject([{ row: 2, message: expect.stringContaining('more cells') }]);
});

test('a workbook gives its dates, shown zeros and merged cells, and says that colour is lost', async () => {
  const headings = ['Ref', 'Level', 'Room', 'Date'].map((value) => ({
    value,
    backgroundColor: '#cccccc',
  }));
  const day = new Date('2024-03-14T00:00:00Z');
  const { rows, problems } = await read(
    await workbook({
      Cover: [['Handover'], ['Issued for comment']],
      Seals: [
        headings,
        [{ value: 7, format: '000' }, { value: 'GF', rowSpan: 2 }, 'Riser', day],
        [{ value: 8, format: '000' }, null, { value: 'Hall', backgroundColor: '#ff0000' }, day],
      ],
    }),
  );
  expect(rows).toEqual([
    ['007', 'GF', 'Riser', '2024-03-14'],
    ['008', 'GF', 'Hall', '2024-03-14'],
  ]);
  expect(problems).toMatchObject([
    { message: expect.stringContaining('“Cover”') },
    { row: 3, message: expect.stringContaining('Colour is not imported') },
    { row: 3, column: 'Level' },
  ]);
});

test('a formula’s error is named, not taken for an empty cell', async () => {
  const parts = unzipSync(
    await workbook({
      Seals: [
        ['Ref', 'Width'],
        [1, 300],
        [2, 999],
      ],
    }),
  );
  const name = 'xl/worksheets/sheet1.xml';
  const xml = Buffer.from(parts[name] ?? []).toString();
  parts[name] = strToU8(xml.replace(/<c r="B3".*?999/, '<c r="B3" t="e"><v>#REF!'));
  expect((await read(zipSync(parts))).problems).toMatchObject([{ row: 3, value: '#REF!' }]);
});

test('a long file’s quoted cells are whole, wherever the parser’s chunks end', async () => {
  const notes = Array.from({ length: 40_000 }, (_, row) => `"${'é'.repeat(row % 7)}\n${row % 3}"`);
  const rows = notes.map((note, row) => `S${row},"${note.replaceAll('"', '""')}"`);
  const { table } = await openRegister(['Ref,Notes', ...rows].join('\r\n'));
  expect(typedTable(table).rows.map(([, note]) => note)).toEqual(notes);
  expect(table.lines.at(-1)?.row).toBe(40_001);
});

test('a line’s end that falls between two pieces of a file is still one end', async () => {
  for (const title of ['a', 'ab']) {
    const { table } = await openRegister(`Ref,${title}${'\r\n'.repeat(140_000)}S1,2`);
    expect(table.lines).toEqual([{ row: 140_001 }]);
  }
});

test('a tab for each floor is read as one table, by heading', async () => {
  const register = await openRegister(
    await workbook({
      GF: [
        ['Ref', 'Room'],
        [1, 'Lobby'],
      ],
      L01: [
        ['ROOM', 'REF'],
        ['Riser', 2],
      ],
    }),
  );
  expect(
    typedTable(atOnce(register.with({ ...register.extent, sheetNames: ['GF', 'L01'] })).table).rows,
  ).toEqual([
    ['GF', 1, 'Lobby'],
    ['L01', 2, 'Riser'],
  ]);
});

/** A small ZIP whose directory says that its one part unpacks to this size. */
function zipClaiming(bytes: number): Buffer {
  const zip = Buffer.from(
    zipSync({ 'xl/worksheets/sheet1.xml': new Uint8Array(1_000) }, { level: 0 }),
  );
  zip.writeUInt32LE(bytes, zip.indexOf('PK\x01\x02') + 24);
  return zip;
}

test.each<[string, string | Uint8Array, string]>([
  ['an empty file', ' \n,,\n', 'is empty'],
  ['headings alone', 'Ref,Room\n', 'no rows'],
  ['an old or locked workbook', Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'password'],
  ['a picture', Buffer.from('89504e470d0a1a0a0000000d', 'hex'), 'not a CSV file'],
  ['another kind of ZIP', zipSync({ 'word/document.xml': strToU8('<a/>') }), 'not an .xlsx'],
  ['a ZIP bomb', zipClaiming(2e9), 'unpacks to over'],
  ['a ZIP bomb that hides its size', zipClaiming(10), 'damaged'],
  ['an open quotation', 'Ref,Room\n1,"Riser\n2,Hall\n', 'Row 2 has a quotation mark'],
  ['a row too many', `Ref\n${'1\n'.repeat(50_001)}`, 'limit of 50,000 rows'],
  ['too many columns', 'a,'.repeat(2_000), 'limit of 1,000 columns'],
])('%s is refused', async (_, content, reason) => {
  await expect(openRegister(content)).rejects.toThrow(reason);
});

test('a file over 20 MB is refused unread', async () => {
  const file = { size: 21 * 1024 * 1024, read: jest.fn() };
  await expect(
    Register.open('Huge.csv', file, { pace: jest.fn(), workbook: jest.fn() }),
  ).rejects.toThrow('limit of 20 MB');
  expect(file.read).not.toHaveBeenCalled();
});

const REAL = inRealFiles('registers');

(existsSync(REAL) ? describe : describe.skip)('real registers', () => {
  test('42,861 buildings keep their zeros, accents and empty cells', async () => {
    const { rows, problems } = await read(readFileSync(`${REAL}/buildings-semicolons.csv`));
    expect(rows).toHaveLength(42_861);
    expect(rows[1]).toEqual([
      '2',
      1,
      '01004',
      'adlergasse',
      '4',
      null,
      'M',
      1063.73,
      5,
      1878,
      1924,
      15,
    ]);
    expect(rows[5]?.[3]).toBe('akademiestraße');
    expect(problems).toEqual([]);
  });

  test('a handover list has its headings found under its title', async () => {
    const { columns, rows } = await read(readFileSync(`${REAL}/handover-status-title-row.xlsx`));
    expect(columns.map(({ name }) => name)).toEqual(['Onderdeel', 'Status E', 'Status W']);
    expect(rows).toHaveLength(7);
  });
});
