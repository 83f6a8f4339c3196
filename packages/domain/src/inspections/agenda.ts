import { daysBetween } from '../calendar/dates';
import { ascending } from '../lists/sortedBy';
import type { Site } from '../sites/model';
import { isOutstanding } from './indexes';
import type { Inspection } from './model';

/** Work counts as due this many days ahead. */
export const DUE_DAYS = 30;

/** An audit needs booking well before it is due. */
const AUDIT_NEAR_DAYS = 90;

export const AGENDA_GROUPS = ['overdue', 'due', 'later', 'finished', 'cancelled'] as const;
export type AgendaGroup = (typeof AGENDA_GROUPS)[number];

type Entry = Pick<Inspection, 'id' | 'type' | 'teamId' | 'dueDate' | 'status' | 'completedAt'>;

export function agendaGroupOf({ status, dueDate }: Entry, today: string): AgendaGroup {
  if (status === 'completed') return 'finished';
  if (status === 'cancelled') return 'cancelled';
  if (dueDate < today) return 'overdue';
  return status === 'in_progress' || daysBetween(today, dueDate) <= DUE_DAYS ? 'due' : 'later';
}

/** Within a group: my teams' work first, then the most pressing or the most recently finished. */
export function inAgendaOrder<E extends Entry>(entries: readonly E[], teamIds: readonly string[]) {
  const mine = ({ teamId }: Entry) => Number(teamIds.includes(teamId));
  return [...entries].sort(
    (a, b) =>
      mine(b) - mine(a) ||
      (b.completedAt ?? 0) - (a.completedAt ?? 0) ||
      ascending(a.dueDate, b.dueDate) ||
      ascending(a.id, b.id),
  );
}

export const isPlannedAudit = (entry: Entry) =>
  entry.type === 'annual_audit' && isOutstanding(entry);

export function isAuditNear({ nextAuditDate }: Site, today: string): boolean {
  return !nextAuditDate || daysBetween(today, nextAuditDate) <= AUDIT_NEAR_DAYS;
}
