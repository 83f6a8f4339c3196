import { refuse, type Documents, type RowReader } from '../commands/define';
import { CENSUS, type Census } from './model';

type Counted = Pick<Documents, 'get' | 'put'>;

export function censusOf(docs: RowReader): Census {
  return docs.get(...CENSUS) ?? { id: CENSUS[1], auditable: 0, holds: {} };
}

/** Whether a building or plan may be removed. */
export function holdsNothing(census: Census | null, holderId: string): boolean {
  return !census?.holds[holderId];
}

export function countAuditable(docs: Counted, change: number): void {
  if (change === 0) return;
  const census = censusOf(docs);
  docs.put('census', { ...census, auditable: census.auditable + change });
}

/**
 * Counts an item or plan into (+1) or out of (-1) what holds it. Work done offline in a building
 * or on a plan that has since been removed brings it back.
 */
export function countHeld(
  docs: Counted,
  collection: 'buildings' | 'plans',
  holderId: string,
  change: 1 | -1,
): void {
  const holder = docs.get(collection, holderId);
  if (!holder) refuse(`That ${collection === 'plans' ? 'plan' : 'building'} is not on this site.`);
  const census = censusOf(docs);
  const { [holderId]: held = 0, ...others } = census.holds;
  const holds = held + change > 0 ? { ...others, [holderId]: held + change } : others;
  docs.put('census', { ...census, holds });
  if (change < 0 || !holder.removed) return;
  docs.put(collection, { ...holder, removed: false });
  if ('buildingId' in holder) countHeld(docs, 'buildings', holder.buildingId, 1);
}
