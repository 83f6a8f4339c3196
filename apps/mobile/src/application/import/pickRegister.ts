import type { Register } from '@emberseal/reports/register/Register';

import { nextSlice } from '../../db/slices';
import { pickFiles } from '../../media/capture/pickFiles';
import { pacing } from '../reports/pacing';
import { readWorkbook } from './readWorkbook';

/** Phones give a CSV file any of several types, so the reader goes by the content instead. */
const ANY_FILE = ['*/*'];

/** Null when the picker is closed. A file that cannot be read throws one sentence. */
export async function pickRegister(
  onPicked: (name: string) => void,
  signal: AbortSignal,
): Promise<Register | null> {
  const [picked] = await pickFiles({ types: ANY_FILE });
  if (!picked) return null;
  onPicked(picked.name);
  try {
    const { registerReader } = await import('../reports/fileFormats');
    await nextSlice();
    const pace = pacing(signal);
    const workbook = (bytes: Uint8Array) => readWorkbook(bytes, signal);
    return await registerReader().Register.open(picked.name, picked.file, { pace, workbook });
  } finally {
    picked.file.release();
  }
}
