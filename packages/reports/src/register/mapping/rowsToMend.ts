import { mapping } from '@emberseal/domain/lists/steps';

import { paced, type Pace } from '../../paced';
import type { ReportFile } from '../../request';
import { sheetFile } from '../../spreadsheets/sheetFile';
import { cellAt } from '../model';
import type { Preview } from './preview';
import { PROBLEM_HEADING } from './suggest';

/**
 * The rows that cannot be read, ready to import once mended. It is a workbook, in which numbers
 * keep their zeros. Each row has the number that it was to get, so it is never imported twice.
 */
export async function rowsToMend(
  { rows, unreadable }: Preview,
  fileName: string,
  pace: Pace,
): Promise<ReportFile> {
  const { lines } = rows.table;
  const columns = rows.columns.filter(({ column }) => column.name !== PROBLEM_HEADING);
  const mendable = mapping(unreadable, ({ index, number, problems }) => {
    const causes = problems.map(({ column, message }) =>
      column ? `${column}: ${message}` : message,
    );
    const cells = columns.map(({ column, target, notation }) => {
      const cell = target.kind === 'number' ? number : cellAt(column, index);
      // Away from the rest of its column, 1.200 could be taken the other way.
      return cell && (notation?.read(cell) ?? cell);
    });
    return [...cells, `Row ${lines[index]?.row}. ${causes.join(' ')}`];
  });
  const headers = [...columns.map(({ column }) => column.name), PROBLEM_HEADING];
  const name = `${fileName.replace(/\.\w+$/, '')} - rows to mend.xlsx`;
  return sheetFile(
    name,
    'xlsx',
    [{ name: 'Rows to mend', headers, rows: await paced(mendable, pace) }],
    pace,
  );
}
