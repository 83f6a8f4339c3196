import { sortItems } from '../items/listing';
import type { Item } from '../items/model';
import { needsPin, statusOf, type Status } from '../items/status';
import type { Plan } from './model';

/** The id of the plan that shows an item. */
export const shownOn = ({ pin, deleted }: Item) => (deleted ? undefined : pin?.planId);

export function itemsOn(planId: string, items: readonly Item[]): Item[] {
  return items.filter((item) => shownOn(item) === planId);
}

/** Sorted once when items change, so that a change of filter has nothing to sift. */
export function byStatus(items: readonly Item[]): Partial<Record<Status, Item[]>> {
  const groups: Partial<Record<Status, Item[]>> = {};
  for (const item of items) (groups[statusOf(item)] ??= []).push(item);
  return groups;
}

/**
 * The unpinned items that may belong on a plan, those known to be on its level first. Items of
 * another building, or of a level that has a plan of its own, wait for that plan.
 */
export function itemsToPlaceOn(plan: Plan, plans: readonly Plan[], items: readonly Item[]): Item[] {
  const isAt = (item: Item, { level }: Plan) =>
    level !== '' && item.level.toLowerCase() === level.toLowerCase();
  const neighbours = plans.filter(
    (other) => other.buildingId === plan.buildingId && !other.removed,
  );
  const waiting = items.filter(
    (item) => needsPin(item) && (item.buildingId ?? plan.buildingId) === plan.buildingId,
  );
  const here = waiting.filter((item) => isAt(item, plan));
  const planless = waiting.filter((item) => !neighbours.some((other) => isAt(item, other)));
  return [...sortItems(here, 'number'), ...sortItems(planless, 'number')];
}
