import { addDays, isCalendarDate } from '@emberseal/domain/calendar/dates';

import type { Filled } from './model';

export type DateOrder = 'day-first' | 'month-first';

const MONTHS =
  'january february march april may june july august september october november december'.split(
    ' ',
  );

const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,?\s+/;
const TIME = /(t|,?\s+)\d{1,2}:\d\d(:\d\d(\.\d+)?)?\s*([ap]m)?\s*(z|utc|gmt|bst|[-+]\d\d:?\d\d)?$/;
const ORDINAL = /(\d)(st|nd|rd|th)( of)?\b/;
const THREE_PARTS = /^(\d{1,4}|[a-z]{3,9})[-/.,\s]+(\d{1,2}|[a-z]{3,9})[-/.,\s']+(\d{1,4})\.?$/;

/** Excel's day numbers from 1950 to 2099. A smaller number is more likely a year or a slip. */
const SERIALS = { first: 18_264, last: 73_050, of1970: 25_569 };

const centuryOf = (shortYear: string) => (shortYear < '50' ? '20' : '19');

function dayFrom(year: string, month: string, day: string): string | null {
  const century = year.length === 2 ? centuryOf(year) : '';
  const place = Number(month) || MONTHS.findIndex((name) => name.startsWith(month)) + 1;
  if (place > MONTHS.length) return null;
  const date = `${century}${year}-${String(place).padStart(2, '0')}-${day.padStart(2, '0')}`;
  return /^(1[89]|2[01])/.test(date) && isCalendarDate(date) ? date : null;
}

/** A date in figures or words, as `YYYY-MM-DD`. Its time of day is dropped. */
export function readWrittenDate(cell: Filled, order: DateOrder): string | null {
  const text = `${cell}`.toLowerCase().replace(WEEKDAY, '').replace(TIME, '');
  const [, first, second, third] = THREE_PARTS.exec(text.replace(ORDINAL, '$1')) ?? [];
  if (!first || !second || !third) return null;
  if (/^\d{4}$/.test(first)) return dayFrom(first, second, third);
  const monthLeads = /\D/.test(first) || (order === 'month-first' && !/\D/.test(second));
  return monthLeads ? dayFrom(third, first, second) : dayFrom(third, second, first);
}

/** For a column known to hold dates, where a bare number is Excel's own or reads 20270108. */
export function readDate(cell: Filled, order: DateOrder): string | null {
  const serial = Math.floor(Number(cell));
  if (serial >= SERIALS.first && serial <= SERIALS.last) {
    return addDays('1970-01-01', serial - SERIALS.of1970);
  }
  return readWrittenDate(`${cell}`.replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3'), order);
}
