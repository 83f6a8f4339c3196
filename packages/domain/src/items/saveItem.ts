import type { Documents } from '../commands/define';
import { factChange, itemFacts, NO_ITEM } from '../history/facts';
import type { Happening } from '../history/model';
import { countAuditable, countHeld } from '../sites/census';
import type { Item } from './model';
import { isStanding } from './status';

/** A deleted item keeps nobody from removing its plan, and restoring it brings the plan back. */
function holdersOf(item: Item | null) {
  const present = item?.deleted ? null : item;
  return { plans: present?.pin?.planId, buildings: present?.buildingId };
}

function keepCensus(docs: Documents, before: Item | null, item: Item): void {
  const change = Number(isStanding(item)) - Number(before !== null && isStanding(before));
  countAuditable(docs, item.createdAt, change);
  for (const collection of ['plans', 'buildings'] as const) {
    const was = holdersOf(before)[collection];
    const is = holdersOf(item)[collection];
    if (was && was !== is) countHeld(docs, collection, was, -1);
    if (is && is !== was) countHeld(docs, collection, is, 1);
  }
}

/** The one way an item is stored: with the site's census, and an event that says what changed. */
export function saveItem(docs: Documents, item: Item, happening: Happening): void {
  const before = docs.get('items', item.id);
  keepCensus(docs, before, item);
  docs.put('items', item);
  const change = factChange(before && itemFacts(before), itemFacts(item), NO_ITEM);
  docs.log(
    ['items', item.id],
    change ? { ...happening, detail: { ...happening.detail, item: change } } : happening,
  );
}
