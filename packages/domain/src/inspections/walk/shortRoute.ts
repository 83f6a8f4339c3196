import { sortingBy } from '../../lists/sortedBy';
import { visiting, type Steps } from '../../lists/steps';
import type { Point } from '../../plans/model';

const GRID = 1024;

/** How many stops ahead a shortcut is looked for. It keeps the cost in step with the pins. */
const REACH = 24;
const MOST_PASSES = 4;

/** How far along a Hilbert curve a point of the unit square lies. Near on it is near on the plan. */
function alongCurve(point: Point): number {
  let x = Math.min(GRID - 1, Math.floor(point.x * GRID));
  let y = Math.min(GRID - 1, Math.floor(point.y * GRID));
  let distance = 0;
  for (let half = GRID / 2; half >= 1; half /= 2) {
    const right = x & half ? 1 : 0;
    const lower = y & half ? 1 : 0;
    distance += half * half * ((3 * right) ^ lower);
    if (lower) continue;
    const turned = right ? GRID - 1 - y : y;
    y = right ? GRID - 1 - x : x;
    x = turned;
  }
  return distance;
}

/** The ends of a route are free, so the step on to or off it costs nothing. */
function step(from: Point | undefined, to: Point | undefined): number {
  if (!from || !to) return 0;
  const across = from.x - to.x;
  const down = from.y - to.y;
  return Math.sqrt(across * across + down * down);
}

/** One pass of 2-opt: walks a stretch the other way wherever that is shorter. */
function* untangling(route: Point[]): Steps<boolean> {
  let improved = false;
  yield* visiting(route, (_, first) => {
    const before = route[first - 1];
    for (let last = first + 1; last < Math.min(route.length, first + REACH); last += 1) {
      const after = route[last + 1];
      const now = step(before, route[first]) + step(route[last], after);
      if (step(before, route[last]) + step(route[first], after) >= now) continue;
      route.slice(first, last + 1).forEach((point, offset) => (route[last - offset] = point));
      improved = true;
    }
  });
  return improved;
}

/** Orders points of the unit square into a short walk. */
export function* shortRoute<P extends Point>(points: readonly P[]): Steps<P[]> {
  const route = yield* sortingBy(points, alongCurve);
  for (let pass = 0; pass < MOST_PASSES; pass += 1) if (!(yield* untangling(route))) break;
  return route;
}
