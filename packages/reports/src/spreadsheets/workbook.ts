import { deflateSync, strFromU8, strToU8, unzipSync } from 'fflate';
import writeExcelFile from 'write-excel-file/universal-single-thread';

import { DAY } from '@emberseal/domain/calendar/dates';
import { inBatches } from '@emberseal/domain/lists/inBatches';

import { inLargeChunks } from '../chunks';
import { INKS } from '../pdf/look';
import type { Pace } from '../paced';
import { distinctNames } from '../wording';
import { zipStream } from '../zip/zipStream';
import { FORMULA_LIKE, plain, rowBatches, type Cell, type Sheet } from './cells';

const TEXTS_AT_ONCE = 1000;
const NAME_CHARACTERS = 27;
const WIDTHS = { least: 12, most: 60, sampled: 200, filterButton: 4 };
/** Excel's number for 1 January 1970. */
const EPOCH_DAY = 25_569;
const TEXTS_PART = 'xl/sharedStrings.xml';
const NOT_XML = /[^\t\n\r -\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

/** A heading, a date, and text that stays text even after someone has edited it. */
const SPECIMENS = [
  { value: '=', fontWeight: 'bold', textColor: INKS.paper, backgroundColor: INKS.accent } as const,
  new Date(0),
  { value: '=', type: String, format: '@' },
];

function widthOf({ headers, rows }: Sheet, column: number): number {
  const lengths = rows.slice(0, WIDTHS.sampled).map((row) => `${plain(row[column]) ?? ''}`.length);
  const header = (headers[column]?.length ?? 0) + WIDTHS.filterButton;
  return Math.min(WIDTHS.most, Math.max(WIDTHS.least, header, ...lengths) + 1);
}

const wholeOf = ({ headers, rows }: Sheet) => ({
  from: { row: 1, column: 1 },
  to: { row: rows.length + 1, column: headers.length },
});

/** Every part of the workbook, with the specimens in place of each sheet's rows. */
async function frameOf(sheets: readonly Sheet[], progress: Pace) {
  const tabName = distinctNames(['History']);
  const tabs = sheets.map((sheet, index) => ({
    sheet: tabName(sheet.name.replace(/[^\p{L}\p{N} -]/gu, '').slice(0, NAME_CHARACTERS) || 'Rows'),
    data: [SPECIMENS],
    columns: sheet.headers.map((_, column) => ({ width: widthOf(sheet, column) })),
    dateFormat: 'd mmm yyyy',
    orientation: 'landscape' as const,
    stickyRowsCount: 1,
    ...(index === 0 && { stickyColumnsCount: 1, autoFilter: wholeOf(sheet) }),
  }));
  await progress();
  // The compressor builds its tables at its first use, which would lengthen the library's one step.
  deflateSync(strToU8(TEXTS_PART));
  await progress();
  const workbook = writeExcelFile(tabs);
  await progress();
  const packed = await workbook.toArrayBuffer();
  await progress();
  return unzipSync(new Uint8Array(packed));
}

const columnLetters = (column: number): string =>
  (column < 26 ? '' : columnLetters(Math.floor(column / 26) - 1)) +
  String.fromCharCode(65 + (column % 26));

/** Each text is stored once, and cells give its place. */
type Texts = Map<string, number>;

async function* sheetXml(frame: string, sheet: Sheet, texts: Texts, progress: Pace) {
  const [start = '', specimens = '', end = ''] = frame.split(/<\/?sheetData>/);
  const [heading = '', date = '', guarded = ''] = specimens.match(/ s="\d+"/g) ?? [];

  function cellXml(cell: Cell, column: number, row: number): string {
    const opening = `<c r="${columnLetters(column)}${row}"`;
    if (cell instanceof Date) return `${opening}${date}><v>${+cell / DAY + EPOCH_DAY}</v></c>`;
    if (typeof cell === 'number') return `${opening}><v>${cell}</v></c>`;
    if (!cell) return '';
    if (!texts.has(cell)) texts.set(cell, texts.size);
    const style = FORMULA_LIKE.test(cell) ? guarded : '';
    return `${opening}${row === 1 ? heading : style} t="s"><v>${texts.get(cell)}</v></c>`;
  }
  const rowXml = (cells: readonly Cell[], row: number) =>
    `<row r="${row}">${cells.map((cell, column) => cellXml(cell, column, row)).join('')}</row>`;

  let done = 0;
  yield strToU8(`${start.replace(/<dimension [^>]*>/, '')}<sheetData>`);
  for await (const some of rowBatches(sheet, progress)) {
    yield strToU8(some.map((cells) => rowXml(cells, ++done)).join(''));
  }
  yield strToU8(`</sheetData>${end}`);
}

/** Excel reads `_x0041_` as a letter, unless its underscore is escaped in the same way. */
function textXml(text: string): string {
  const escaped = text
    .replace(NOT_XML, '')
    .replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_')
    .replace(/[&<>]/g, (mark) => `&#${mark.charCodeAt(0)};`);
  return `<si><t xml:space="preserve">${escaped}</t></si>`;
}

async function* textsXml(frame: string, texts: Texts, progress: Pace) {
  yield strToU8(frame.slice(0, frame.indexOf('<si>')));
  for (const some of inBatches([...texts.keys()], TEXTS_AT_ONCE)) {
    await progress({ message: 'Finishing the spreadsheet', done: 1, total: 1 });
    yield strToU8(some.map(textXml).join(''));
  }
  yield strToU8('</sst>');
}

/**
 * An .xlsx file. The library takes all of a workbook's rows in one step, which would freeze the
 * screen for seconds, so it makes the frame and the rows are poured in a few at a time.
 */
export async function* workbookOf(sheets: readonly Sheet[], progress: Pace) {
  const { [TEXTS_PART]: textsFrame = new Uint8Array(), ...parts } = await frameOf(sheets, progress);
  const texts: Texts = new Map();
  const entries = Object.entries(parts).map(([path, bytes]) => {
    const sheet = sheets.find((_, index) => path === `xl/worksheets/sheet${index + 1}.xml`);
    return { path, content: sheet ? sheetXml(strFromU8(bytes), sheet, texts, progress) : bytes };
  });
  entries.push({ path: TEXTS_PART, content: textsXml(strFromU8(textsFrame), texts, progress) });
  yield* inLargeChunks(zipStream(entries, { compress: true }));
}
