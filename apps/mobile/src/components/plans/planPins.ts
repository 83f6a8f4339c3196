import type { Item } from '@emberseal/domain/items/model';
import { STATUS_NAMES, statusOf } from '@emberseal/domain/items/status';
import type { Point } from '@emberseal/domain/plans/model';

import { STATUS_LOOKS, type StatusLook } from '../items/statusLook';

export type PlanPin = Point &
  Readonly<{
    id: string;
    number: string;
    look: StatusLook;
    /** The look in words, such as "Defective" or "Passed". */
    state: string;
    /** Tells pins on one spot apart. */
    detail?: string;
  }>;

export const NEW_PIN: StatusLook = { tone: 'accent', glyph: 'plus', hollow: false };

// Unchanged items keep their pins' identity, so a save redraws one pin.
const known = new WeakMap<Item, PlanPin>();

function pinOf(item: Item, { x, y }: Point): PlanPin {
  const status = statusOf(item);
  const { id, number, current } = item;
  const detail = current?.summary || current?.formName;
  const pin = { id, x, y, number, look: STATUS_LOOKS[status], state: STATUS_NAMES[status], detail };
  known.set(item, pin);
  return pin;
}

/** The pins of those items that have one, each showing its status. */
export function statusPins(items: readonly Item[]): PlanPin[] {
  const pins: PlanPin[] = [];
  items.forEach((item) => {
    if (item.pin) pins.push(known.get(item) ?? pinOf(item, item.pin));
  });
  return pins;
}
