import { readNumber, withoutUnit } from '@emberseal/domain/forms/numbers';

import type { Filled } from './model';

export type DecimalMark = 'point' | 'comma';

const WRITTEN: Record<DecimalMark, RegExp> = {
  point: /^([-+]?)(\d*|[1-9]\d{0,2}(?:[, '’]\d{3})+)(?:\.(\d*))?(?:e([-+]\d+))?$/,
  comma: /^([-+]?)(\d*|[1-9]\d{0,2}(?:[. '’]\d{3})+)(?:,(\d*))?(?:e([-+]\d+))?$/,
};

/** A number as a spreadsheet shows it: in thousands, or with its currency or the unit expected. */
export function readAmount(cell: Filled, mark: DecimalMark, unit?: string): number | null {
  if (typeof cell === 'number') return cell;
  const text = withoutUnit(cell, unit)
    .replace(/\s*[£€$]\s*/, '')
    .replace('−', '-');
  const [, sign, whole, fraction = '', power = 0] = WRITTEN[mark].exec(text) ?? [];
  if (whole === undefined) return null;
  const amount = readNumber(`${sign}${whole.replace(/\D/g, '')}.${fraction}`);
  return amount !== null && power ? Number(`${amount}e${power}`) : amount;
}
