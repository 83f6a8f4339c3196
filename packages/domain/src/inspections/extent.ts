import { hashOf } from '../history/hashing';
import type { Item } from '../items/model';
import { isStanding } from '../items/status';
import type { Extent, Inspection } from './model';

const admits = (chosen: readonly string[], value: string | null | undefined) =>
  chosen.length === 0 || chosen.includes(value ?? '');

export function isWithin({ buildingIds, levels, formIds }: Extent, item: Item): boolean {
  return (
    isStanding(item) &&
    admits(buildingIds, item.buildingId) &&
    admits(levels, item.level) &&
    admits(formIds, item.current?.formId)
  );
}

const wasFailedOrUnreached = ({ lastResult, openFails }: Item) =>
  openFails.length > 0 || (lastResult !== null && lastResult.verdict !== 'pass');

/** The items that a start lists. A sample is drawn by hash, so that offline devices agree on it. */
export function itemsToInspect(
  { id, extent }: Pick<Inspection, 'id' | 'extent'>,
  items: readonly Item[],
): Item[] {
  const within = items.filter((item) => isWithin(extent, item));
  if (extent.samplePercent === 100) return within;
  const size = Math.ceil((within.length * extent.samplePercent) / 100);
  return within
    .map((item) => ({ item, draw: hashOf([id, item.id]) }))
    .sort((a, b) => (a.draw < b.draw ? -1 : 1))
    .flatMap(({ item }, place) => (place < size || wasFailedOrUnreached(item) ? item : []));
}

/** "20% sample · Block A · Level 1, Level 2", given the names of buildings and forms. */
export function extentText(extent: Extent, named: readonly { id: string; name: string }[]): string {
  const namesOf = (ids: readonly string[]) =>
    named.flatMap(({ id, name }) => (ids.includes(id) ? name : []));
  const parts = [namesOf(extent.buildingIds), extent.levels, namesOf(extent.formIds)]
    .filter((names) => names.length > 0)
    .map((names) => names.join(', '));
  const sample = extent.samplePercent < 100 ? [`${extent.samplePercent}% sample`] : [];
  return [...sample, ...(parts.length ? parts : ['Whole site'])].join(' · ');
}
