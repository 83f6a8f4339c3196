import { DAY } from '../calendar/dates';
import { refuse, type Documents, type RowReader } from '../commands/define';
import { sumOf } from '../lists/sumOf';
import { CENSUS, type Census } from './model';

type Counted = Pick<Documents, 'get' | 'put'>;

export function censusOf(docs: RowReader): Census {
  return docs.get(...CENSUS) ?? { id: CENSUS[1], auditable: 0, holds: {} };
}

/** Whether a building or plan may be removed. */
export function holdsNothing(census: Census | null, holderId: string): boolean {
  return !census?.holds[holderId];
}

export const censusDay = (time: number) => Math.floor(time / DAY);

/** How many of the site's auditable items were first recorded before the day of this time. */
export function auditableBefore({ auditable, recordedOn = {} }: Census, time: number): number {
  const since = Object.entries(recordedOn).filter(([day]) => Number(day) >= censusDay(time));
  return auditable - sumOf(since, ([, count]) => count);
}

function recounted(counts: Record<string, number>, key: string, change: number) {
  const { [key]: count = 0, ...others } = counts;
  return count + change > 0 ? { ...others, [key]: count + change } : others;
}

export function countAuditable(docs: Counted, recordedAt: number, change: number): void {
  if (change === 0) return;
  const census = censusOf(docs);
  const recordedOn = recounted(census.recordedOn ?? {}, String(censusDay(recordedAt)), change);
  docs.put('census', { ...census, auditable: census.auditable + change, recordedOn });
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
  docs.put('census', { ...census, holds: recounted(census.holds, holderId, change) });
  if (change < 0 || !holder.removed) return;
  docs.put(collection, { ...holder, removed: false });
  if ('buildingId' in holder) countHeld(docs, 'buildings', holder.buildingId, 1);
}
