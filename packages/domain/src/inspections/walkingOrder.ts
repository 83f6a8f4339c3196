import type { Item } from '../items/model';
import type { Plan } from '../plans/model';
import type { Building } from '../sites/model';

/** One level of one building, with its items in the order in which to walk them. */
export interface Floor {
  key: string;
  /** "Block A · Level 3". */
  name: string;
  items: Item[];
}

export interface Layout {
  buildings: readonly Building[];
  plans: readonly Plan[];
}

const GRID = 1024;
const LAST = Number.MAX_SAFE_INTEGER;

const byText = (a: string, b: string) => (a < b ? -1 : Number(a > b));

/** Sorts "D9" before "D10". */
const padded = (text: string) => text.replace(/\d+/g, (digits) => digits.padStart(8, '0'));

/**
 * How far along a Hilbert curve a point of the unit square lies. Sorting by it gives a short route
 * at once for any number of pins, and a new pin never reshuffles the others.
 */
function alongCurve(across: number, down: number): number {
  let x = Math.min(GRID - 1, Math.floor(across * GRID));
  let y = Math.min(GRID - 1, Math.floor(down * GRID));
  let distance = 0;
  for (let half = GRID / 2; half >= 1; half /= 2) {
    const right = x & half ? 1 : 0;
    const lower = y & half ? 1 : 0;
    distance += half * half * ((3 * right) ^ lower);
    if (!lower) [x, y] = right ? [GRID - 1 - y, GRID - 1 - x] : [y, x];
  }
  return distance;
}

function routeThrough(items: readonly Item[], planOrder: ReadonlyMap<string, number>): Item[] {
  return items
    .map((item) => ({
      item,
      plan: item.pin ? (planOrder.get(item.pin.planId) ?? LAST) : LAST,
      distance: item.pin ? alongCurve(item.pin.x, item.pin.y) : 0,
      number: item.pin ? item.number : padded(item.number),
    }))
    .sort((a, b) => a.plan - b.plan || a.distance - b.distance || byText(a.number, b.number))
    .map(({ item }) => item);
}

/** For levels with no plan to give their order: basements, ground, numbered floors, the roof. */
function storeyOf(level: string): number {
  const number = Number(/(?:(?:^|\s)-)?\d+/.exec(level)?.[0] ?? NaN);
  if (/^(b\s*\d|basement|lower ground|lg)/i.test(level)) return -Math.abs(number || 0.5);
  if (/^(gf?$|ground)/i.test(level)) return 0;
  return Number.isNaN(number) ? LAST : number;
}

/** Building, then level, then a short route between pins. Items with no pin end their level. */
export function walkingOrder(items: readonly Item[], { buildings, plans }: Layout): Floor[] {
  const floorKey = (place: Pick<Item, 'buildingId' | 'level'>) =>
    `${place.buildingId ?? ''}/${place.level}`;
  const ordered = [...plans].sort((a, b) => a.order - b.order || byText(a.id, b.id));
  const planOrder = new Map(ordered.map(({ id }, place) => [id, place]));
  const floorOrder = new Map(ordered.map((plan, place) => [floorKey(plan), place]));
  const buildingsById = new Map(buildings.map((building) => [building.id, building]));

  const floors = new Map<string, { building?: Building; level: string; items: Item[] }>();
  for (const item of items) {
    const floor = floors.get(floorKey(item));
    if (floor) floor.items.push(item);
    else {
      const building = buildingsById.get(item.buildingId ?? '');
      floors.set(floorKey(item), { building, level: item.level, items: [item] });
    }
  }

  return [...floors]
    .sort(
      ([aKey, a], [bKey, b]) =>
        (a.building?.order ?? LAST) - (b.building?.order ?? LAST) ||
        byText(a.building?.id ?? '', b.building?.id ?? '') ||
        (floorOrder.get(aKey) ?? LAST) - (floorOrder.get(bKey) ?? LAST) ||
        storeyOf(a.level) - storeyOf(b.level) ||
        byText(a.level, b.level),
    )
    .map(([key, floor]) => ({
      key,
      name: [floor.building?.name, floor.level].filter(Boolean).join(' · ') || 'No location',
      items: routeThrough(floor.items, planOrder),
    }));
}
