import { expose } from 'comlink';

import type { Line, Sheet } from '@emberseal/reports/register/model';
import { xlsxSheets } from '@emberseal/reports/register/xlsxSheets';

let batches: Line[][][] = [];

/** The page takes in each answer in one task, so lines are handed over a batch at a time. */
const workbook = {
  async open(bytes: Uint8Array): Promise<Sheet[]> {
    const sheets = await xlsxSheets(bytes);
    batches = sheets.map((sheet) => [...sheet.batches]);
    return sheets.map((sheet) => ({ ...sheet, batches: [] }));
  },

  nextBatch: (sheet: number) => batches[sheet]?.shift(),
};

export type WorkbookWorker = typeof workbook;

expose(workbook);
