import Papa from 'papaparse';

import { figure } from '@emberseal/domain/text/counting';

import type { Pace } from '../paced';
import type { ReportFile, SheetFormat } from '../request';
import type { Source } from '../source';
import { syncNotes, type Particular } from '../wording';
import { FORMULA_LIKE, plain, rowBatches, type Sheet } from './cells';
import { workbookOf } from './workbook';

const TYPES: Record<SheetFormat, string> = {
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  csv: 'text/csv',
};

const BYTE_ORDER_MARK = '\uFEFF';

/** Without the mark, Excel would misread every accented letter. */
async function* csvContent(sheet: Sheet, progress: Pace) {
  const encoder = new TextEncoder();
  yield encoder.encode(BYTE_ORDER_MARK);
  for await (const some of rowBatches(sheet, progress)) {
    const cells = some.map((row) => row.map(plain));
    yield encoder.encode(`${Papa.unparse(cells, { escapeFormulae: FORMULA_LIKE })}\r\n`);
  }
}

/** A CSV file has no About sheet, and a line of notes would pass for a row, so its name tells. */
export const sheetTitle = (title: string, format: SheetFormat, leftOut: number) =>
  format === 'csv' && leftOut > 0 ? `${title} (${figure(leftOut)} left out)` : title;

/** A CSV file holds the first sheet alone. */
export function sheetFile(
  name: string,
  format: SheetFormat,
  sheets: [Sheet, ...Sheet[]],
  progress: Pace,
): ReportFile {
  const content = format === 'csv' ? csvContent(sheets[0], progress) : workbookOf(sheets, progress);
  return { name, type: TYPES[format], content };
}

export function aboutSheet(source: Source, title: string, facts: readonly Particular[]): Sheet {
  const notes = syncNotes(source).map((note) => ['Note', note]);
  const rows = [...facts.map((fact) => [...fact]), ...notes];
  return { name: 'About', headers: [title, source.organisation.name], rows };
}
