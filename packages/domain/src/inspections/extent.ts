import { hashOf } from '../history/hashing';
import type { Item } from '../items/model';
import { isStanding } from '../items/status';
import { sortingBy } from '../lists/sortedBy';
import type { Steps } from '../lists/steps';
import type { Plan } from '../plans/model';
import { dotted } from '../text/dotted';
import type { Extent, Inspection } from './model';

const admits = (chosen: readonly string[], value: string | null | undefined) =>
  chosen.length === 0 || chosen.includes(value ?? '');

/** A plan is taken in whole, whether its level was chosen by its present name or an earlier one. */
export function itemsWithin(
  { buildingIds, levels, formIds }: Extent,
  items: readonly Item[],
  plans: readonly Plan[],
): Item[] {
  const planIds = new Set(plans.flatMap(({ id, level }) => (levels.includes(level) ? id : [])));
  const formerNames = levels.filter((name) => !plans.some(({ level }) => level === name));
  for (const { pin, level } of items)
    if (pin && formerNames.includes(level)) planIds.add(pin.planId);
  return items.filter(
    (item) =>
      isStanding(item) &&
      admits(buildingIds, item.buildingId) &&
      (admits(levels, item.level) || planIds.has(item.pin?.planId ?? '')) &&
      admits(formIds, item.current?.formId),
  );
}

const wasFailedOrUnreached = ({ lastResult, openFails }: Item) =>
  openFails.length > 0 || (lastResult !== null && lastResult.verdict !== 'pass');

/** The items that a start lists. A sample is drawn by hash, so that offline devices agree on it. */
export function* itemsToInspect(
  { id, extent }: Pick<Inspection, 'id' | 'extent'>,
  items: readonly Item[],
  plans: readonly Plan[] = [],
): Steps<Item[]> {
  const within = itemsWithin(extent, items, plans);
  if (extent.samplePercent === 100) return within;
  const size = Math.ceil((within.length * extent.samplePercent) / 100);
  const drawn = yield* sortingBy(within, (item) => hashOf([id, item.id]));
  return drawn.filter((item, place) => place < size || wasFailedOrUnreached(item));
}

/** "20% sample · Block A · Level 1, Level 2", given the names of buildings and forms. */
export function extentText(extent: Extent, named: readonly { id: string; name: string }[]): string {
  const namesOf = (ids: readonly string[]) =>
    named.flatMap(({ id, name }) => (ids.includes(id) ? name : []));
  const parts = [namesOf(extent.buildingIds), extent.levels, namesOf(extent.formIds)]
    .filter((names) => names.length > 0)
    .map((names) => names.join(', '));
  const sample = extent.samplePercent < 100 && `${extent.samplePercent}% sample`;
  return dotted(sample, ...(parts.length ? parts : ['Whole site']));
}
