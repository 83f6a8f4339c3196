import type { RowReader } from '../commands/define';
import type { Pin, Plan } from '../plans/model';
import { planIn } from '../plans/planIn';
import type { Item } from './model';

export type Place = Pick<Item, 'buildingId' | 'level' | 'pin'>;
export type Whereabouts = Omit<Place, 'pin'>;

/** A pinned item is in its plan's building and on its level. */
export function placeAt(docs: RowReader, pin: Pin): Place {
  const plan = planIn(docs, pin.planId);
  return { buildingId: plan.buildingId, level: plan.level, pin };
}

/** An item keeps the level that it was pinned on, but its plan may have renamed that since. */
export function levelsOn(
  plans: readonly Pick<Plan, 'id' | 'level'>[],
): (place: Omit<Place, 'buildingId'>) => string {
  const levels = new Map(plans.map(({ id, level }) => [id, level]));
  return ({ pin, level }) => (pin && levels.get(pin.planId)) ?? level;
}
