import { daysBetween } from '../calendar/dates';
import type { Site } from './model';

/** Time enough to book a team and arrange access. */
const NEAR_DAYS = 60;

export type AuditDue =
  { when: 'unplanned' } | { when: 'overdue' | 'near' | 'later'; date: string; days: number };

/** `days` is how far off the date is, whichever side of today it falls. */
export function auditDue(
  { nextAuditDate: date }: Pick<Site, 'nextAuditDate'>,
  today: string,
): AuditDue {
  if (!date) return { when: 'unplanned' };
  const days = daysBetween(today, date);
  if (days < 0) return { when: 'overdue', date, days: -days };
  return { when: days <= NEAR_DAYS ? 'near' : 'later', date, days };
}
