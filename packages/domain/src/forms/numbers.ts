import { figure } from '../text/counting';

/** "1,500" is fifteen hundred in Britain and one and a half in Germany. */
const AMBIGUOUS = /^[-+]?[1-9]\d{0,2},\d{3}$/;
const DECIMAL = /^[-+]?(\d+[.,]?\d*|[.,]\d+)$/;

export function withoutUnit(typed: string, unit = ''): string {
  const text = typed.normalize('NFKC').trim().toLowerCase();
  const suffix = unit.normalize('NFKC').toLowerCase();
  return suffix && text.endsWith(suffix) ? text.slice(0, -suffix.length).trim() : text;
}

/** Takes a decimal point or comma, and the field's own unit. Null where it would be a guess. */
export function readNumber(typed: string, unit?: string): number | null {
  const text = withoutUnit(typed, unit);
  if (!DECIMAL.test(text) || AMBIGUOUS.test(text)) return null;
  const number = Number(text.replace(',', '.'));
  return Math.abs(number) <= Number.MAX_SAFE_INTEGER ? number : null;
}

export function whyUnreadable(typed: string, unit?: string): string {
  const text = withoutUnit(typed, unit);
  return AMBIGUOUS.test(text)
    ? `${text} can be read two ways. Type ${text.replace(',', '')} or ${Number(text.replace(',', '.'))}.`
    : 'Type one number, such as 12 or 1.5.';
}

export function amountText(amount: number, unit?: string): string {
  return unit ? `${figure(amount)}${unit === '%' ? '' : ' '}${unit}` : figure(amount);
}
