import { refuse } from '@emberseal/domain/commands/define';
import { LIMITS } from '@emberseal/domain/limits';
import type { Readable } from '@emberseal/domain/media/contentHash';
import { sizeText } from '@emberseal/domain/media/wording';

import { paced, type Pace } from '../paced';
import { csvSheet } from './csvSheet';
import { laidOut, type LaidOut } from './layout';
import type { Sheet } from './model';

export interface Readers {
  pace: Pace;
  /** Runs `xlsxSheets`, whose library cannot be paused, wherever it is least in the way. */
  workbook(bytes: Uint8Array): Promise<Sheet[]>;
}

const ZIP = [0x50, 0x4b, 0x03, 0x04];

/** Excel wraps a workbook with a password in the same container as its old format. */
const COMPOUND_FILE = [0xd0, 0xcf, 0x11, 0xe0];

/** The sheets that have rows, whatever the file is called. A refusal is one sentence. */
export async function readSheets(
  file: Readable,
  { pace, workbook }: Readers,
): Promise<[LaidOut, ...LaidOut[]]> {
  if (file.size > LIMITS.importBytes) {
    refuse(
      `This file is over the limit of ${sizeText(LIMITS.importBytes)}, so remove its pictures or split it.`,
    );
  }
  const bytes = await file.read();
  await pace();
  const startsWith = (mark: number[]) => mark.every((byte, place) => bytes[place] === byte);
  if (startsWith(COMPOUND_FILE)) {
    refuse(
      'This is an old .xls workbook or one with a password, so save it as .xlsx or CSV with no password.',
    );
  }
  const sheets = startsWith(ZIP) ? await workbook(bytes) : [await paced(csvSheet(bytes), pace)];
  const tables: LaidOut[] = [];
  for (const sheet of sheets) {
    const table = await paced(laidOut(sheet), pace);
    if (table) tables.push(table);
  }
  if (tables.length === 0) refuse('This file is empty.');
  const [first, ...others] = tables.filter(({ lines }) => lines.length);
  return first ? [first, ...others] : refuse('This file has no rows under its headings.');
}
