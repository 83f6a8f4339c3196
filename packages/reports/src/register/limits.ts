import { refuse } from '@emberseal/domain/commands/define';
import { LIMITS } from '@emberseal/domain/limits';
import { figure } from '@emberseal/domain/text/counting';

const MOST_COLUMNS = 1_000;

/** Titles, totals and a heading on every printed page, before they have been told from items. */
const SPARE_ROWS = 5_000;

export function checkRows(rows: number): void {
  if (rows <= LIMITS.importRows) return;
  refuse(
    `This register is over the limit of ${figure(LIMITS.importRows)} rows, so split it into smaller files.`,
  );
}

/** Stops a sheet that is plainly too large before the rest of it is read. */
export function checkExtent(rows: number, columns: number): void {
  checkRows(rows - SPARE_ROWS);
  if (columns > MOST_COLUMNS) {
    refuse(`This register is over the limit of ${figure(MOST_COLUMNS)} columns.`);
  }
}
