import { amountText } from '../forms/numbers';
import type { ScopeRow } from './model';

export const SCOPE_NAMES = [
  { key: 'substrates', label: 'Substrates', meaning: 'substrate' },
  { key: 'orientations', label: 'Orientations', meaning: 'orientation' },
  { key: 'services', label: 'Services', meaning: 'service', ofService: true },
  { key: 'insulations', label: 'Service insulation', meaning: 'insulation', ofService: true },
] as const;

export const SCOPE_AMOUNTS = [
  { key: 'minSize', label: 'Smallest service', unit: 'mm', ofService: true },
  { key: 'maxSize', label: 'Largest service', unit: 'mm', ofService: true },
  { key: 'maxWidth', label: 'Largest opening width', unit: 'mm' },
  { key: 'maxHeight', label: 'Largest opening height', unit: 'mm' },
  { key: 'maxDiameter', label: 'Largest diameter', unit: 'mm' },
  { key: 'maxGap', label: 'Widest joint or cavity', unit: 'mm' },
  { key: 'integrity', label: 'Integrity (E)', unit: 'min' },
  { key: 'insulation', label: 'Insulation (I)', unit: 'min' },
  { key: 'minThickness', label: 'Thinnest substrate', unit: 'mm' },
] as const;

/** The limits that a scope row sets, in words. */
export function scopeLines(row: ScopeRow): { label: string; value: string }[] {
  return [
    ...SCOPE_NAMES.map(({ key, label }) => ({
      label,
      value: key === 'services' && row.noServices ? 'None' : row[key].join(', '),
    })),
    ...SCOPE_AMOUNTS.map(({ key, label, unit }) => {
      const amount = row[key];
      return { label, value: amount === undefined ? '' : amountText(amount, unit) };
    }),
  ].filter(({ value }) => value);
}
