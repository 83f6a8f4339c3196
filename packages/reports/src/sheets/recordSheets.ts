import { inBatches } from '@emberseal/domain/lists/inBatches';
import { counted } from '@emberseal/domain/text/counting';

import { figures, heading, opening } from '../pdf/blocks';
import { statusCell, statusCounts } from '../pdf/marks';
import type { Pages } from '../pdf/Pages';
import { pdfFile } from '../pdf/pdfFile';
import { strong, Table } from '../pdf/Table';
import { drawingsInUse } from '../plan/drawTiles';
import type { ReportFile } from '../request';
import { particularsOf } from '../selection/describe';
import { entriesOf, type Selection } from '../selection/select';
import type { Source } from '../source';
import { partTitle, placeText } from '../wording';
import { drawRecordSheet, readingAhead } from './recordSheet';

/** With its photos, a longer file is more than a PDF reader copes with. */
export const SHEETS_A_FILE = 500;

async function drawCover(pages: Pages, selection: Selection, title: string): Promise<void> {
  const { source } = pages;
  const { items } = selection;
  pages.addPage();
  opening(pages, title, counted(items.length, 'item'), particularsOf(source, selection));
  figures(pages, statusCounts(items));
  heading(pages, 'Contents');
  const columns = [
    { title: 'Number', share: 18 },
    { title: 'Location', share: 41 },
    { title: 'Form', share: 25 },
    { title: 'Status', share: 16 },
  ];
  const table = new Table(pages, columns, { padding: 2.5 });
  for (const item of items) {
    await source.progress({ message: 'Listing the contents', done: 0, total: items.length });
    const { location, formName = 'Pinned defect' } = item.current ?? {};
    const place = placeText(source, item, location);
    table.row(strong(item.number), place, formName, statusCell(pages, item));
  }
}

/** The sheets of these items, behind a cover unless one item was asked for by itself. */
export function recordSheetsFile(source: Source, selection: Selection, name: string): ReportFile {
  const title = selection.filters.itemId ? 'Record sheet' : 'Record sheets';
  return pdfFile(source, { title, name, paper: 'portrait' }, async function* (pages) {
    const drawings = await drawingsInUse(source);
    if (!selection.filters.itemId) await drawCover(pages, selection, name);
    for await (const entry of readingAhead(pages, entriesOf(source, selection, 'Sheet'))) {
      yield* drawRecordSheet(pages, entry, drawings);
    }
  });
}

export function recordSheets(source: Source, selection: Selection): ReportFile[] {
  const title = selection.filters.itemId
    ? `Record sheet ${selection.items[0]?.number}`
    : 'Record sheets';
  return inBatches(selection.items, SHEETS_A_FILE).map((items, index, { length }) =>
    recordSheetsFile(source, { ...selection, items }, partTitle(title, index, length)),
  );
}
