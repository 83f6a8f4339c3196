import type { Item } from '../items/model';
import { auditableBefore, censusDay } from '../sites/census';
import type { Census } from '../sites/model';
import type { Inspection } from './model';

/** Counts items on to (+1) or off (-1) the checklist, so that a new one never stands in for an old. */
export function withNewcomers(inspection: Inspection, items: readonly Item[], change: 1 | -1) {
  const { newcomers, startedAt } = inspection;
  if (newcomers === undefined || startedAt === null) return inspection;
  const { length } = items.filter(({ createdAt }) => censusDay(createdAt) >= censusDay(startedAt));
  return { ...inspection, newcomers: Math.max(0, newcomers + change * length) };
}

/**
 * How many items an annual audit must list: all that the starting device knew of, and all that were
 * recorded before that day, even if it had not heard of them. None that has since gone is owed.
 */
export function itemsDue(audit: Inspection, census: Census): number {
  const { itemsOwed, newcomers, startedAt } = audit;
  const byCensus =
    newcomers === undefined || startedAt === null
      ? 0
      : auditableBefore(census, startedAt) + newcomers;
  return Math.min(Math.max(itemsOwed, byCensus), census.auditable);
}
