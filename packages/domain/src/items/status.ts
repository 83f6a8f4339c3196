import type { Item } from './model';

export const STATUSES = [
  'defective',
  'inProgress',
  'draft',
  'approved',
  'verified',
  'unverified',
  'void',
  'removed',
] as const;
export type Status = (typeof STATUSES)[number];

export const STATUS_NAMES: Record<Status, string> = {
  defective: 'Defective',
  inProgress: 'In progress',
  draft: 'Draft',
  approved: 'Approved',
  verified: 'Verified',
  unverified: 'Unverified',
  void: 'Void',
  removed: 'Removed',
};

/** The one place that status is derived, for pins, lists, totals and reports. */
export function statusOf(item: Item): Status {
  const state = item.current?.state ?? 'imported';
  if (item.removed) return 'removed';
  if (state === 'void') return 'void';
  if (item.openIssueIds.length || item.openFails.length || item.current?.failing) {
    return 'defective';
  }
  if (state === 'imported') return item.verified ? 'verified' : 'unverified';
  if (state === 'draft') return 'draft';
  return state === 'submitted' ? 'inProgress' : 'approved';
}

/** Deleted, removed and void items keep their history but leave checklists and totals. */
export function isStanding(item: Item): boolean {
  return !item.deleted && !item.removed && item.current?.state !== 'void';
}

export const needsPin = (item: Item) => !item.pin && isStanding(item);
