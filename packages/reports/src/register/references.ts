import type { Cell, Column } from './model';

const MONTH = '(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)';
const AS_DATE = new RegExp(
  `^(\\d{4}-\\d\\d-\\d\\d|\\d\\d/\\d\\d/\\d{4}|\\d\\d?-${MONTH}|${MONTH}-\\d\\d)$`,
  'i',
);

/** Tells what a spreadsheet seems to have done to one of a column's item numbers. */
export function referenceWarnings({ values }: Column) {
  const padded = values.find((value) => typeof value === 'string' && /^0\d+$/.test(value));
  const digits = `${padded ?? ''}`.length;
  return (value: Cell): string | undefined => {
    const text = `${value}`;
    if (AS_DATE.test(text)) {
      return 'A spreadsheet may have turned a number such as 1-12 into this date. It is kept as it is.';
    }
    return text.length < digits && /^[1-9]\d*$/.test(text)
      ? `Others read like ${padded}, so this may have lost its zeros. It is kept as it is.`
      : undefined;
  };
}
