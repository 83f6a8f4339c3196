import type { Column } from './model';

const MONTH = '(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)';
const AS_DATE = new RegExp(
  `^(\\d{4}-\\d\\d-\\d\\d|\\d\\d/\\d\\d/\\d{4}|\\d\\d?-${MONTH}|${MONTH}-\\d\\d)$`,
  'i',
);

/** For each of a column's values, what a spreadsheet seems to have done to that item's number. */
export function referenceWarnings({ values }: Column): (string | undefined)[] {
  const padded = values.find((value) => typeof value === 'string' && /^0\d+$/.test(value));
  const digits = `${padded ?? ''}`.length;
  return values.map((value) => {
    const text = `${value}`;
    if (AS_DATE.test(text)) {
      return 'A spreadsheet may have turned a number such as 1-12 into this date. It is kept as it is.';
    }
    return text.length < digits && /^[1-9]\d*$/.test(text)
      ? `Others read like ${padded}, so this may have lost its zeros. It is kept as it is.`
      : undefined;
  });
}
