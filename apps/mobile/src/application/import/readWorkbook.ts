import type { Sheet } from '@emberseal/reports/register/model';

/** Hermes has no Worker, and the library cannot be paused, so a phone reads in one step. */
export async function readWorkbook(bytes: Uint8Array, _signal: AbortSignal): Promise<Sheet[]> {
  const { xlsxSheets } = await import('@emberseal/reports/register/xlsxSheets');
  return xlsxSheets(bytes);
}
