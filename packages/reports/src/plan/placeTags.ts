import type { Steps } from '@emberseal/domain/lists/steps';
import { clamp } from '@emberseal/domain/plans/camera';
import type { Area, Point, Size } from '@emberseal/domain/plans/model';

export const MARK_RADIUS = 4.6;

const CELL = 1.5;
const SPECKS_IN_A_MARK = 2;
/** How far a tag may stand from its pin, nearest first. */
const REACHES = [11, 17, 24, 32, 42, 54, 68, 84, 102];
/** Diagonals first, which keep a tag off the wall that its pin is on. */
const BEARINGS = [14, 2, 10, 6, 0, 8, 12, 4, 15, 1, 9, 7, 13, 3, 11, 5].map((sixteenths) => ({
  x: Math.cos((sixteenths * Math.PI) / 8),
  y: Math.sin((sixteenths * Math.PI) / 8),
}));

const around = ({ x, y }: Point, reach: number): Area => ({
  left: x - reach,
  top: y - reach,
  width: 2 * reach,
  height: 2 * reach,
});

/** Where the line from a pin meets its tag. */
export const nearestOn = ({ left, top, width, height }: Area, { x, y }: Point): Point => ({
  x: clamp(x, left, left + width),
  y: clamp(y, top, top + height),
});

/** The line from a pin to its tag, as a row of specks. */
function lineTo(tag: Area, from: Point): Area[] {
  const to = nearestOn(tag, from);
  const length = Math.ceil(Math.hypot(to.x - from.x, to.y - from.y) / (2 * CELL));
  return Array.from({ length }, (_, step) => {
    const along = (axis: keyof Point) => from[axis] + ((to[axis] - from[axis]) * step) / length;
    return around({ x: along('x'), y: along('y') }, 0.2);
  });
}

/** Which parts of a window have something on them. */
class Ground {
  private readonly across: number;
  private readonly cells: Uint8Array;

  constructor(private readonly window: Area) {
    this.across = Math.ceil(window.width / CELL);
    this.cells = new Uint8Array(this.across * Math.ceil(window.height / CELL));
  }

  take(area: Area): void {
    this.everyRow(area, (row) => row.fill(1));
  }

  isFree(area: Area): boolean {
    const { left, top, width, height } = this.window;
    return (
      area.left >= left &&
      area.top >= top &&
      area.left + area.width <= left + width &&
      area.top + area.height <= top + height &&
      this.everyRow(area, (row) => !row.includes(1))
    );
  }

  private everyRow(area: Area, test: (row: Uint8Array) => unknown): boolean {
    const [x, y] = [area.left - this.window.left, area.top - this.window.top];
    const first = clamp(Math.floor(x / CELL), 0, this.across);
    const end = clamp(Math.ceil((x + area.width) / CELL), 0, this.across);
    for (let row = Math.max(0, Math.floor(y / CELL)); row * CELL < y + area.height; row++) {
      const start = row * this.across;
      if (!test(this.cells.subarray(start + first, start + end))) return false;
    }
    return true;
  }
}

export interface Tag extends Area {
  /** Its line passes under another tag or pin, and so could be misread. */
  tangled: boolean;
}

function* placesAround({ x, y, width, height }: Point & Size): Generator<Area> {
  for (const reach of REACHES) {
    for (const bearing of BEARINGS) {
      const left = x + bearing.x * reach + ((clamp(bearing.x * 2, -1, 1) - 1) * width) / 2;
      const top = y + bearing.y * reach + ((clamp(bearing.y * 2, -1, 1) - 1) * height) / 2;
      yield { left, top, width, height };
    }
  }
}

function bestPlace(pin: Point & Size, everything: Ground, solids: Ground): Tag | null {
  let fallback: Tag | null = null;
  for (const place of placesAround(pin)) {
    if (!everything.isFree(place)) continue;
    const beyondMark = lineTo(place, pin).slice(SPECKS_IN_A_MARK);
    const tangled = !beyondMark.every((speck) => solids.isFree(speck));
    if (!tangled) return { ...place, tangled };
    fallback ??= { ...place, tangled };
  }
  return fallback;
}

/** For each pin and size of tag, a place that covers no pin, tag or earlier line; or null. */
export function* placeTags(
  pins: readonly (Point & Size)[],
  window: Area,
  reserved: readonly Area[],
): Steps<(Tag | null)[]> {
  const [everything, solids] = [new Ground(window), new Ground(window)];
  for (const area of reserved) everything.take(area);
  for (const pin of pins) {
    everything.take(around(pin, MARK_RADIUS + CELL));
    solids.take(around(pin, CELL));
    yield;
  }
  const tags: (Tag | null)[] = [];
  for (const pin of pins) {
    yield;
    const tag = bestPlace(pin, everything, solids);
    tags.push(tag);
    if (!tag) continue;
    solids.take(tag);
    for (const area of [tag, ...lineTo(tag, pin)]) everything.take(area);
  }
  return tags;
}
