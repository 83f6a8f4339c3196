import type { Signature } from '../model';

export interface Stroke {
  points: readonly { x: number; y: number }[];
}

const MARGIN = 4;

/** Keeps the longest scribble to a tenth of what a record may hold. */
const MOST_POINTS = 2000;

/** Pen strokes as an SVG path, cropped to the ink. Null where nothing was drawn. */
export function drawingOf(strokes: readonly Stroke[]): Omit<Signature, 'name' | 'at'> | null {
  const step = Math.ceil(strokes.flatMap(({ points }) => points).length / MOST_POINTS);
  const lines = strokes
    .map(({ points }) => points.filter((_, index) => index % step === 0))
    .filter((points) => points.length > 0);
  if (lines.length === 0) return null;

  const [xs, ys] = [lines.flat().map(({ x }) => x), lines.flat().map(({ y }) => y)];
  const [left, top] = [Math.min(...xs) - MARGIN, Math.min(...ys) - MARGIN];
  const path = lines
    .map((points) => points.map(({ x, y }) => `${Math.round(x - left)} ${Math.round(y - top)}`))
    .map((places) => `M${places[0]}L${places.join(' ')}`)
    .join('');
  return {
    path,
    width: Math.ceil(Math.max(...xs) - left + MARGIN),
    height: Math.ceil(Math.max(...ys) - top + MARGIN),
  };
}
