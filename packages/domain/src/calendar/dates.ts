import dayjs from 'dayjs';

const STORED = 'YYYY-MM-DD';

export const MINUTE = 60_000;
export const DAY = 24 * 60 * MINUTE;

export function isCalendarDate(text: string): boolean {
  return /^\d{4}-\d\d-\d\d$/.test(text) && new Date(text).toJSON()?.slice(0, 10) === text;
}

/** The day on which an instant falls on this device. */
export function localDay(instant: number): string {
  return dayjs(instant).format(STORED);
}

/** Making a format costs far more than using one. */
const dayFormats = new Map<string, Intl.DateTimeFormat>();

/** The day on which an instant falls in a time zone, such as the organisation's. */
export function dayIn(timeZone: string, instant: number): string {
  const options = { timeZone, day: '2-digit', month: '2-digit', year: 'numeric' } as const;
  const format = dayFormats.get(timeZone) ?? new Intl.DateTimeFormat('en-GB', options);
  dayFormats.set(timeZone, format);
  return format.format(instant).split('/').reverse().join('-');
}

/** A day that the month lacks gives its last one: 29 February plus 12 months is 28 February. */
export function addMonths(day: string, months: number): string {
  return dayjs(day).add(months, 'month').format(STORED);
}

export function addDays(day: string, days: number): string {
  return dayjs(day).add(days, 'day').format(STORED);
}

/** A calendar date is parsed as UTC, in which every day is as long as the next. */
export function daysBetween(from: string, to: string): number {
  return (Date.parse(to) - Date.parse(from)) / DAY;
}

/** "8 Jan 2027", from a calendar date or an instant. */
export function dateText(when: string | number): string {
  return dayjs(when).format('D MMM YYYY');
}

/** "8 Jan", where the year is plain from its surroundings. */
export function shortDateText(when: string | number): string {
  return dayjs(when).format('D MMM');
}

export function timeText(instant: number): string {
  return dayjs(instant).format('HH:mm');
}

export function dateTimeText(instant: number): string {
  return `${dateText(instant)}, ${timeText(instant)}`;
}
