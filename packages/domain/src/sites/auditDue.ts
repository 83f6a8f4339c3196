import { daysBetween } from '../calendar/dates';
import { isAuditNear } from '../inspections/agenda';
import type { Site } from './model';

export type AuditDue =
  { when: 'unplanned' } | { when: 'overdue' | 'near' | 'later'; date: string; days: number };

/** `days` is how far off the date is, whichever side of today it falls. */
export function auditDue(site: Site, today: string): AuditDue {
  const date = site.nextAuditDate;
  if (!date) return { when: 'unplanned' };
  const days = daysBetween(today, date);
  if (days < 0) return { when: 'overdue', date, days: -days };
  return { when: isAuditNear(site, today) ? 'near' : 'later', date, days };
}
