import { transfer, type Remote } from 'comlink';

import { refuse } from '@emberseal/domain/commands/define';
import type { Line, Sheet } from '@emberseal/reports/register/model';

import { Background } from '../../media/Background';
import { Cancelled } from '../reports/pacing';
import type { WorkbookWorker } from './workbook.worker';

async function sheetsFrom({ open, nextBatch }: Remote<WorkbookWorker>, bytes: Uint8Array) {
  // The reader throws nothing but refusals, which lose their class on the way here.
  const sheets = await open(transfer(bytes, [bytes.buffer])).catch(({ message }) =>
    refuse(message),
  );
  for (const [place, sheet] of sheets.entries()) {
    const batches: Line[][] = [];
    for (let batch; (batch = await nextBatch(place));) batches.push(batch);
    sheet.batches = batches;
  }
  return sheets;
}

/** The library takes seconds over a large workbook, and cannot be paused. */
export function readWorkbook(bytes: Uint8Array, signal: AbortSignal): Promise<Sheet[]> {
  const worker = new Background<WorkbookWorker>(
    new Worker(new URL('./workbook.worker', window.location.href)),
  );
  return new Promise<Sheet[]>((resolve, reject) => {
    signal.addEventListener('abort', () => reject(new Cancelled()));
    worker.ask((workbook) => sheetsFrom(workbook, bytes)).then(resolve, reject);
  }).finally(worker.close);
}
