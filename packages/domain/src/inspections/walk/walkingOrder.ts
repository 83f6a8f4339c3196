import type { Item } from '../../items/model';
import { levelsOn } from '../../items/place';
import { byId } from '../../lists/keyBy';
import { ascending, sortedBy } from '../../lists/sortedBy';
import type { Plan } from '../../plans/model';
import type { Building } from '../../sites/model';
import { dotted } from '../../text/dotted';
import { naturalKey } from '../../text/naturalKey';
import { shortRoute } from './shortRoute';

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

const LAST = Number.MAX_SAFE_INTEGER;

function routeOn({ id, width, height }: Plan, items: readonly Item[]): Item[] {
  const side = Math.max(width, height);
  const pins = items.flatMap((item) =>
    item.pin?.planId === id
      ? { item, x: (item.pin.x * width) / side, y: (item.pin.y * height) / side }
      : [],
  );
  return shortRoute(pins).map(({ item }) => item);
}

function routeThrough(items: readonly Item[], plans: readonly Plan[]): Item[] {
  const numbered = sortedBy(items, ({ number }) => naturalKey(number));
  const planIds = new Set(items.map(({ pin }) => pin?.planId));
  const pinned = plans.flatMap((plan) => (planIds.has(plan.id) ? routeOn(plan, numbered) : []));
  return [...new Set([...pinned, ...numbered])];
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
  const ordered = [...plans].sort((a, b) => a.order - b.order || ascending(a.id, b.id));
  const floorOrder = new Map(ordered.map((plan, place) => [floorKey(plan), place]));
  const levelOf = levelsOn(plans);
  const buildingsById = byId(buildings);

  const floors = new Map<string, { building?: Building; level: string; items: Item[] }>();
  for (const item of items) {
    const level = levelOf(item);
    const key = floorKey({ buildingId: item.buildingId, level });
    const floor = floors.get(key);
    if (floor) floor.items.push(item);
    else {
      const building = buildingsById.get(item.buildingId ?? '');
      floors.set(key, { building, level, items: [item] });
    }
  }

  return [...floors]
    .sort(
      ([aKey, a], [bKey, b]) =>
        (a.building?.order ?? LAST) - (b.building?.order ?? LAST) ||
        ascending(a.building?.id ?? '', b.building?.id ?? '') ||
        (floorOrder.get(aKey) ?? LAST) - (floorOrder.get(bKey) ?? LAST) ||
        storeyOf(a.level) - storeyOf(b.level) ||
        ascending(a.level, b.level),
    )
    .map(([key, floor]) => ({
      key,
      name: dotted(floor.building?.name, floor.level) || 'No location',
      items: routeThrough(floor.items, ordered),
    }));
}
