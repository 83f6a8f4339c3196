import { groupBy } from '@emberseal/domain/lists/groupBy';
import { inBatches } from '@emberseal/domain/lists/inBatches';
import { sumOf } from '@emberseal/domain/lists/sumOf';

import { paced } from '../paced';
import type { ReportFile, SheetFormat } from '../request';
import { particularsOf } from '../selection/describe';
import { entriesOf, type Selection } from '../selection/select';
import type { Source } from '../source';
import { fileName, placeText } from '../wording';
import { AnswerColumns, type Cells } from './answerColumns';
import { dateCell, type Cell, type Sheet } from './cells';
import { ITEM_HEADERS, itemCells } from './itemColumns';
import { aboutSheet, sheetFile, sheetTitle } from './sheetFile';
import { countedIn, totalsSheet, type Counted } from './totals';

/** Its answers find their columns only once every record has been read. */
interface Line {
  start: Cell[];
  cells?: Cells;
}

const GROUP_HEADERS = ['Number', 'Location', 'Installed on'];
const LINES_AT_ONCE = 200;

async function sheetOf(
  source: Source,
  name: string,
  start: string[],
  answers: string[],
  lines: readonly Line[],
): Promise<Sheet> {
  const rows: Cell[][] = [];
  for (const some of inBatches(lines, LINES_AT_ONCE)) {
    await source.progress({
      message: 'Arranging the columns',
      done: rows.length,
      total: lines.length,
    });
    for (const line of some)
      rows.push([...line.start, ...answers.map((one) => line.cells?.get(one))]);
  }
  return { name, headers: [...start, ...answers], rows };
}

const plural = (name: string) => (name.endsWith('s') ? name : `${name}s`);

export async function register(
  source: Source,
  selection: Selection,
  format: SheetFormat,
): Promise<ReportFile> {
  const columns = new AnswerColumns();
  const lines: Line[] = [];
  const groupLines: (Line & { group: string })[] = [];
  const counted: Counted[] = [];
  for await (const entry of entriesOf(source, selection, 'Register row')) {
    const { standing, work } = entry;
    const answers = work ? columns.read(work.template, work.record.values) : undefined;
    const start = [standing.number, placeText(source, standing), dateCell(work?.installedOn)];
    lines.push({ start: itemCells(source, entry), cells: answers?.cells });
    for (const row of answers?.groupRows ?? []) groupLines.push({ ...row, start });
    counted.push(...countedIn(source, entry));
  }

  const sheets: [Sheet, ...Sheet[]] = [
    await sheetOf(source, 'Register', ITEM_HEADERS, columns.headers(), lines),
  ];
  for (const [group, rows] of groupBy(groupLines, (line) => line.group)) {
    sheets.push(
      await sheetOf(source, plural(group), GROUP_HEADERS, columns.headersIn(group), rows),
    );
  }
  sheets.push(
    await paced(totalsSheet(counted), source.progress),
    aboutSheet(source, 'Register', particularsOf(source, selection)),
  );
  const title = sheetTitle('Register', format, sumOf(Object.values(selection.leftOut), Number));
  return sheetFile(fileName(source, title, format), format, sheets, source.progress);
}
