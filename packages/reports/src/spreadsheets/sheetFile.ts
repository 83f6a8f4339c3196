import Papa from 'papaparse';
import writeExcelFile, { type Cell as ExcelCell } from 'write-excel-file/universal-single-thread';

import { inBatches } from '@emberseal/domain/lists/inBatches';

import { INKS } from '../pdf/look';
import type { ReportFile, SheetFormat } from '../request';
import type { Source } from '../source';
import { distinctNames, syncNotes, type Particular } from '../wording';

/** A date is a calendar day, held as its midnight in UTC. */
export type Cell = string | number | Date | null | undefined;

export interface Sheet {
  name: string;
  headers: readonly string[];
  rows: readonly Cell[][];
}

const TYPES: Record<SheetFormat, string> = {
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  csv: 'text/csv',
};

const FORMULA_LIKE = /^[=+\-@\t\r]/;
const BYTE_ORDER_MARK = '\uFEFF';
const ROWS_AT_ONCE = 500;
const NAME_CHARACTERS = 27;
const WIDTHS = { least: 12, most: 60, sampled: 200, filterButton: 4 };

export const dateCell = (day: string | null | undefined) =>
  day ? new Date(`${day}T00:00:00Z`) : null;

const plain = (cell: Cell) => (cell instanceof Date ? cell.toISOString().slice(0, 10) : cell);

/** Without the mark, Excel would misread every accented letter. */
async function* csvContent({ headers, rows }: Sheet) {
  const encoder = new TextEncoder();
  yield encoder.encode(BYTE_ORDER_MARK);
  for (const some of inBatches<readonly Cell[]>([headers, ...rows], ROWS_AT_ONCE)) {
    const cells = some.map((row) => row.map(plain));
    yield encoder.encode(`${Papa.unparse(cells, { escapeFormulae: FORMULA_LIKE })}\r\n`);
  }
}

/** The text format keeps such a cell text even after someone has edited it. */
function excelCell(cell: Cell): ExcelCell {
  if (typeof cell !== 'string') return cell;
  return FORMULA_LIKE.test(cell) ? { value: cell, type: String, format: '@' } : cell || null;
}

function widthOf({ headers, rows }: Sheet, column: number): number {
  const lengths = rows.slice(0, WIDTHS.sampled).map((row) => `${plain(row[column]) ?? ''}`.length);
  const header = (headers[column]?.length ?? 0) + WIDTHS.filterButton;
  return Math.min(WIDTHS.most, Math.max(WIDTHS.least, header, ...lengths) + 1);
}

const wholeOf = ({ headers, rows }: Sheet) => ({
  from: { row: 1, column: 1 },
  to: { row: rows.length + 1, column: headers.length },
});

async function* xlsxContent(sheets: readonly Sheet[]) {
  const tabName = distinctNames(['History']);
  const heading = {
    fontWeight: 'bold',
    textColor: INKS.paper,
    backgroundColor: INKS.accent,
  } as const;
  const tabs = sheets.map((sheet, index) => ({
    sheet: tabName(sheet.name.replace(/[^\p{L}\p{N} -]/gu, '').slice(0, NAME_CHARACTERS) || 'Rows'),
    data: [
      sheet.headers.map((value) => ({ value, ...heading })),
      ...sheet.rows.map((row) => row.map(excelCell)),
    ],
    columns: sheet.headers.map((_, column) => ({ width: widthOf(sheet, column) })),
    dateFormat: 'd mmm yyyy',
    orientation: 'landscape' as const,
    stickyRowsCount: 1,
    ...(index === 0 && { stickyColumnsCount: 1, autoFilter: wholeOf(sheet) }),
  }));
  yield new Uint8Array(await writeExcelFile(tabs).toArrayBuffer());
}

/** A CSV file holds the first sheet alone. */
export function sheetFile(
  name: string,
  format: SheetFormat,
  sheets: [Sheet, ...Sheet[]],
): ReportFile {
  const content = format === 'csv' ? csvContent(sheets[0]) : xlsxContent(sheets);
  return { name, type: TYPES[format], content };
}

export function aboutSheet(source: Source, title: string, facts: readonly Particular[]): Sheet {
  const notes = syncNotes(source).map((note) => ['Note', note]);
  const rows = [...facts.map((fact) => [...fact]), ...notes];
  return { name: 'About', headers: [title, source.organisation.name], rows };
}
