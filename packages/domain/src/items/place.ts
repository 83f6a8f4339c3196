import { refuse, type Documents } from '../commands/define';
import type { Pin } from '../plans/model';
import type { Item } from './model';

export type Place = Pick<Item, 'buildingId' | 'level' | 'pin'>;

/** A pinned item is in its plan's building and on its level. */
export function placeAt(docs: Pick<Documents, 'get'>, pin: Pin): Place {
  const plan = docs.get('plans', pin.planId) ?? refuse('That plan is not on this site.');
  return { buildingId: plan.buildingId, level: plan.level, pin };
}
