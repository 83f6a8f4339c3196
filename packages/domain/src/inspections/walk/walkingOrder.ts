import type { Item } from '../../items/model';
import { levelsOn } from '../../items/place';
import { byId } from '../../lists/keyBy';
import { ascending, sortingBy } from '../../lists/sortedBy';
import { filtering, MEMBERS_A_STEP, visiting, type Steps } from '../../lists/steps';
import type { Plan, Point } from '../../plans/model';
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

function* routeOn({ id, width, height }: Plan, items: readonly Item[]): Steps<Item[]> {
  const side = Math.max(width, height);
  const pins: (Point & { item: Item })[] = [];
  yield* visiting(items, (item) => {
    const { pin } = item;
    if (pin?.planId !== id) return;
    pins.push({ item, x: (pin.x * width) / side, y: (pin.y * height) / side });
  });
  return (yield* shortRoute(pins)).map(({ item }) => item);
}

function* routeThrough(items: readonly Item[], plans: readonly Plan[]): Steps<Item[]> {
  const numbered = yield* sortingBy(items, ({ number }) => naturalKey(number));
  const unwalked = new Set(items.map(({ pin }) => pin?.planId));
  let route: Item[] = [];
  for (const plan of plans) {
    if (unwalked.delete(plan.id)) route = route.concat(yield* routeOn(plan, numbered));
  }
  return route.concat(yield* filtering(numbered, ({ pin }) => unwalked.has(pin?.planId)));
}

/** For levels with no plan to give their order: basements, ground, numbered floors, the roof. */
function storeyOf(level: string): number {
  const number = Number(/(?:(?:^|\s)-)?\d+/.exec(level)?.[0] ?? NaN);
  if (/^(b\s*\d|basement|lower ground|lg)/i.test(level)) return -Math.abs(number || 0.5);
  if (/^(gf?$|ground)/i.test(level)) return 0;
  return Number.isNaN(number) ? LAST : number;
}

/** Building, then level, then a short route between pins. Items with no pin end their level. */
export function* walkingOrder(
  items: readonly Item[],
  { buildings, plans }: Layout,
): Steps<Floor[]> {
  const floorKey = (place: Pick<Item, 'buildingId' | 'level'>) =>
    `${place.buildingId ?? ''}/${place.level}`;
  const ordered = [...plans].sort((a, b) => a.order - b.order || ascending(a.id, b.id));
  const floorOrder = new Map(ordered.map((plan, place) => [floorKey(plan), place]));
  const levelOf = levelsOn(plans);
  const buildingsById = byId(buildings);

  const floors = new Map<string, { building?: Building; level: string; items: Item[] }>();
  yield* visiting(items, (item) => {
    const level = levelOf(item);
    const key = floorKey({ buildingId: item.buildingId, level });
    const floor = floors.get(key);
    if (floor) floor.items.push(item);
    else {
      const building = buildingsById.get(item.buildingId ?? '');
      floors.set(key, { building, level, items: [item] });
    }
  });

  const upwards = [...floors].sort(
    ([aKey, a], [bKey, b]) =>
      (a.building?.order ?? LAST) - (b.building?.order ?? LAST) ||
      ascending(a.building?.id ?? '', b.building?.id ?? '') ||
      (floorOrder.get(aKey) ?? LAST) - (floorOrder.get(bKey) ?? LAST) ||
      storeyOf(a.level) - storeyOf(b.level) ||
      ascending(a.level, b.level),
  );
  const walked: Floor[] = [];
  for (const [key, floor] of upwards) {
    const name = dotted(floor.building?.name, floor.level) || 'No location';
    walked.push({ key, name, items: yield* routeThrough(floor.items, ordered) });
    if (items.length > MEMBERS_A_STEP) yield;
  }
  return walked;
}
