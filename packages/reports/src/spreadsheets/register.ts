import { groupBy } from '@emberseal/domain/lists/groupBy';

import type { ReportFile, SheetFormat } from '../request';
import { particularsOf } from '../selection/describe';
import { entriesOf, type Selection } from '../selection/select';
import type { Source } from '../source';
import { fileName, placeText } from '../wording';
import { AnswerColumns, type Cells } from './answerColumns';
import { ITEM_HEADERS, itemCells } from './itemColumns';
import { aboutSheet, dateCell, sheetFile, type Cell, type Sheet } from './sheetFile';
import { countedIn, totalsSheet, type Counted } from './totals';

/** Its answers find their columns only once every record has been read. */
interface Line {
  start: Cell[];
  cells?: Cells;
}

const GROUP_HEADERS = ['Number', 'Location', 'Installed on'];

function sheetOf(name: string, start: string[], answers: string[], lines: readonly Line[]): Sheet {
  const rows = lines.map((line) => [...line.start, ...answers.map((one) => line.cells?.get(one))]);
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

  const groups = [...groupBy(groupLines, ({ group }) => group)].map(([group, rows]) =>
    sheetOf(plural(group), GROUP_HEADERS, columns.headersIn(group), rows),
  );
  return sheetFile(fileName(source, 'Register', format), format, [
    sheetOf('Register', ITEM_HEADERS, columns.headers(), lines),
    ...groups,
    totalsSheet(counted),
    aboutSheet(source, 'Register', particularsOf(source, selection)),
  ]);
}
