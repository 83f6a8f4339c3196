import { inBatches } from '@emberseal/domain/lists/inBatches';

import type { Pace } from '../paced';

const CELLS_AT_ONCE = 2000;

/** A date is a calendar day, held as its midnight in UTC. */
export type Cell = string | number | Date | null | undefined;

export interface Sheet {
  name: string;
  headers: readonly string[];
  rows: readonly Cell[][];
}

export const FORMULA_LIKE = /^[=+\-@\t\r]/;

export const dateCell = (day: string | null | undefined) =>
  day ? new Date(`${day}T00:00:00Z`) : null;

export const plain = (cell: Cell) =>
  cell instanceof Date ? cell.toISOString().slice(0, 10) : cell;

/** A sheet's headings and rows, a few at a time, so that taps get through between them. */
export async function* rowBatches({ headers, rows }: Sheet, progress: Pace) {
  const size = Math.ceil(CELLS_AT_ONCE / headers.length);
  const batches = inBatches<readonly Cell[]>([headers, ...rows], size);
  for (const [done, batch] of batches.entries()) {
    await progress({ message: 'Writing the spreadsheet', done, total: batches.length });
    yield batch;
  }
}
