import { sum } from '../lists/sumOf';
import type { Sight } from './camera';
import type { Point } from './model';

type Placed = Point & Readonly<{ id: string }>;

/** A pin, or a ring that stands for several, at a fraction of the plan. */
export interface Marker<Pin> {
  /** Its first pin's. */
  id: string;
  x: number;
  y: number;
  pins: Pin[];
}

/** Diameters on screen, at every zoom. */
export const PIN_SIZE = 30;
export const RING_SIZE = 40;

const CELL_SIZE = 96;
/** How many pins of a cell may stand alone: usually, and when the selected one is among them. */
const MOST_LOOSE = { usually: 3, aroundSelected: 16 };
const NUMBER = { width: 68, height: 20 };
/** Numbers show once the plan's longer side is this long on screen. */
const NUMBERED_FROM = 1100;

const radiusOf = (marker: Marker<unknown>) => (marker.pins.length > 1 ? RING_SIZE : PIN_SIZE) / 2;

function markerFor<Pin extends Placed>(pins: Pin[]): Marker<Pin> {
  let x = 0;
  let y = 0;
  pins.forEach((pin) => {
    x += pin.x;
    y += pin.y;
  });
  return { id: pins[0]?.id ?? '', x: x / pins.length, y: y / pins.length, pins };
}

/** The grid is fixed to the plan, so that panning never moves a pin from one ring to another. */
function intoCells<Pin extends Placed>(pins: readonly Pin[], { shown, area }: Sight): Pin[][] {
  const across = shown.width / CELL_SIZE;
  const down = shown.height / CELL_SIZE;
  const left = Math.floor(area.left * across);
  const top = Math.floor(area.top * down);
  const columns = Math.floor((area.left + area.width) * across) - left + 1;
  const rows = Math.floor((area.top + area.height) * down) - top + 1;
  const cells = Array.from({ length: columns * rows }, (): Pin[] => []);
  pins.forEach((pin) => {
    const column = ((pin.x * across) | 0) - left;
    if (column < 0 || column >= columns) return;
    const row = ((pin.y * down) | 0) - top;
    if (row >= 0) cells[row * columns + column]?.push(pin);
  });
  return cells;
}

function isCrowded(cell: readonly Placed[], selectedId?: string): boolean {
  if (cell.length <= MOST_LOOSE.usually) return false;
  return cell.length > MOST_LOOSE.aroundSelected || cell.every(({ id }) => id !== selectedId);
}

/** Crowded cells become rings, and markers that would overlap join, so that none hides another. */
export function groupPins<Pin extends Placed>(
  pins: readonly Pin[],
  sight: Sight,
  selectedId?: string,
): Marker<Pin>[] {
  const { width, height } = sight.shown;
  const markers: Marker<Pin>[] = [];

  function place(marker: Marker<Pin>) {
    const covered = markers.findIndex((other) => {
      const down = (other.y - marker.y) * height;
      if (down < -RING_SIZE) return false;
      return Math.hypot((other.x - marker.x) * width, down) < radiusOf(other) + radiusOf(marker);
    });
    const [other] = covered === -1 ? [] : markers.splice(covered, 1);
    if (other) place(markerFor(other.pins.concat(marker.pins)));
    else markers.push(marker);
  }

  for (const cell of intoCells(pins, sight)) {
    if (isCrowded(cell, selectedId)) place(markerFor(cell));
    else cell.forEach((pin) => place(markerFor([pin])));
  }
  return markers;
}

/** A pin's number shows beneath it when zoomed in, unless that would cover another marker. */
export function showsNumber<Pin>(
  marker: Marker<Pin>,
  markers: readonly Marker<Pin>[],
  { shown }: Sight,
): boolean {
  if (marker.pins.length > 1 || Math.max(shown.width, shown.height) < NUMBERED_FROM) return false;
  return markers.every((other) => {
    const across = (other.x - marker.x) * shown.width;
    const down = (other.y - marker.y) * shown.height;
    const beside = across < 0 && across > -NUMBER.width && Math.abs(down) < NUMBER.height;
    const beneath =
      down > 0 &&
      down < PIN_SIZE / 2 + NUMBER.height + radiusOf(other) &&
      Math.abs(across) < NUMBER.width / 2 + radiusOf(other);
    return !beside && !beneath;
  });
}

const LEAST_SHARE = 0.08;

/** How much of a ring each count takes. One defect among a thousand seals still shows. */
export function ringShares(counts: readonly number[]): number[] {
  const total = sum(counts);
  const free = 1 - LEAST_SHARE * counts.filter(Boolean).length;
  return counts.map((count) => count && LEAST_SHARE + (free * count) / total);
}
