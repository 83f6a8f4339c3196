import { DAY } from '../calendar/dates';

export const SESSION_DAYS = 30;
export const SESSION_WARNING_DAYS = 5;

/** The last time that a device heard from the server. */
export interface Contact {
  serverTime: number;
  /** The server's clock less the device's. */
  offset: number;
  /** Time that has passed since, added up at each look so that turning the clock back wins none. */
  elapsed: number;
  /** The device's clock at the last look. */
  lookedAt: number;
}

export function contactAt(serverTime: number, deviceTime: number): Contact {
  return { serverTime, offset: serverTime - deviceTime, elapsed: 0, lookedAt: deviceTime };
}

export function aged(contact: Contact, deviceTime: number): Contact {
  const elapsed = contact.elapsed + Math.max(0, deviceTime - contact.lookedAt);
  return { ...contact, elapsed, lookedAt: deviceTime };
}

/** Days, rounded up, until the session locks. */
export function daysLeft(contact: Contact): number {
  return Math.max(0, Math.ceil(SESSION_DAYS - contact.elapsed / DAY));
}

/** The server's time now, as best the device can tell. */
export function correctedTime(contact: Contact, deviceTime: number): number {
  return Math.max(contact.serverTime, deviceTime + contact.offset);
}

/** The device's own clock when a command was made, and the contact before that. */
export interface ClockReading extends Pick<Contact, 'serverTime' | 'offset'> {
  deviceTime: number;
}

/**
 * When an edit really happened. The clock may have been changed before the edit or after it, so
 * the offset measured on each side is tried, and the first that gives a possible time is taken.
 */
export function editTime(reading: ClockReading, contact: Contact, deviceTime: number): number {
  const now = correctedTime(contact, deviceTime);
  const possible = (time: number) => Math.min(now, Math.max(reading.serverTime, time));
  const before = reading.deviceTime + reading.offset;
  const after = reading.deviceTime + contact.offset;
  return possible(before) !== before && possible(after) === after ? after : possible(before);
}
