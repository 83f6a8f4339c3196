import { Type, type Static } from '@sinclair/typebox';

import { clamp } from '../plans/camera';
import type { Size } from '../plans/model';
import { OneOf, Shape } from '../schema/primitives';

/** Stored by name, and the same in both themes, because they are drawn into the photo. */
export const INKS = {
  red: { colour: '#E5231B', edge: '#FFFFFF' },
  yellow: { colour: '#FFD60A', edge: '#000000' },
  blue: { colour: '#0A6CFF', edge: '#FFFFFF' },
  white: { colour: '#FFFFFF', edge: '#000000' },
  black: { colour: '#000000', edge: '#FFFFFF' },
} as const;
export const INK_NAMES = ['red', 'yellow', 'blue', 'white', 'black'] as const;

/** Marks travel inside a record's answers, which have a size limit of their own. */
export const MARK_LIMITS = { marks: 60, strokePoints: 120, characters: 60 } as const;

export type Spot = [x: number, y: number];
const Spot = Type.Unsafe<Spot>(Type.Array(Type.Integer(), { minItems: 2, maxItems: 2 }));

/** One thing drawn on a photo, in the pixels of its flattened copy. */
const Mark = Shape({
  tool: OneOf(['pen', 'arrow', 'rectangle', 'text']),
  ink: OneOf(INK_NAMES),
  /** A pen's whole stroke; an arrow's tail and tip; opposite corners; the middle of the words. */
  points: Type.Array(Spot, { minItems: 1, maxItems: MARK_LIMITS.strokePoints }),
  text: Type.Optional(Type.String({ maxLength: MARK_LIMITS.characters })),
});
export type Mark = Static<typeof Mark>;

export const Marks = Type.Array(Mark, { maxItems: MARK_LIMITS.marks });

/** In proportion to the photo, so that a mark looks the same in every copy of it. */
const lineWidth = ({ width, height }: Size) => Math.max(width, height) / 110;

const distance = (a: Spot, b: Spot) => Math.hypot(b[0] - a[0], b[1] - a[1]);

function ends({ points }: Mark): [Spot, Spot] {
  const [first = [0, 0]] = points;
  return [first, points.at(-1) ?? first];
}

function thinned(points: readonly Spot[], step: number): Spot[] {
  const kept: Spot[] = [];
  for (const [index, point] of points.entries()) {
    const last = kept.at(-1);
    if (!last || index === points.length - 1 || distance(last, point) >= step) kept.push(point);
  }
  return kept.length > MARK_LIMITS.strokePoints ? thinned(points, step * 1.5) : kept;
}

/** What a finger's trail leaves on the photo. Null for a slip too short to be an arrow or a box. */
export function finishedMark(trail: Mark, photo: Size): Mark | null {
  const onPhoto = (value: number, limit: number) => Math.round(clamp(value, 0, limit));
  const points = trail.points.map(([x, y]): Spot => [
    onPhoto(x, photo.width),
    onPhoto(y, photo.height),
  ]);
  const [from, to] = ends({ ...trail, points });
  if (trail.tool === 'text') return { ...trail, points: [to] };
  if (trail.tool === 'pen') return { ...trail, points: thinned(points, lineWidth(photo) / 2) };
  return distance(from, to) < lineWidth(photo) ? null : { ...trail, points: [from, to] };
}

/** The SVG path of a pen stroke, arrow or rectangle. */
function markPath(mark: Mark, photo: Size): string {
  const [from, to] = ends(mark);
  if (mark.tool === 'rectangle') return `M${from}H${to[0]}V${to[1]}H${from[0]}Z`;
  if (mark.tool !== 'arrow') return `M${from}L${mark.points.join(' ')}`;

  const heading = Math.atan2(to[1] - from[1], to[0] - from[0]);
  const length = Math.min(5 * lineWidth(photo), distance(from, to) / 2);
  const barb = (turn: number) => [
    Math.round(to[0] - length * Math.cos(heading + turn)),
    Math.round(to[1] - length * Math.sin(heading + turn)),
  ];
  return `M${from}L${to}M${barb(0.5)}L${to} ${barb(-0.5)}`;
}

/** A generous width for a bold letter, as a share of its height. */
const LETTER_WIDTH = 0.66;

/** The middle of the baseline and the size of a text mark, shrunk and moved to stay on the photo. */
function textPlace(mark: Mark, photo: Size) {
  const letters = Math.max(1, mark.text?.length ?? 0) * LETTER_WIDTH;
  const size = Math.min(6 * lineWidth(photo), photo.width / letters, photo.height);
  const inside = (value: number, margin: number, limit: number) =>
    clamp(value, margin, limit - margin);
  const [[x, y]] = ends(mark);
  return {
    x: inside(x, (size * letters) / 2, photo.width),
    y: inside(y, size * 0.6, photo.height) + size * 0.35,
    size,
  };
}

/** A path to stroke, or words to stroke and fill, in one colour. */
export type Coat = { colour: string; width: number } & (
  { path: string } | { text: string; x: number; y: number; size: number }
);

/** What to paint, in order, on screen and in the flattened copy. An edge shows on any background. */
export function coatsOf(marks: readonly Mark[], photo: Size): Coat[] {
  const line = lineWidth(photo);
  return marks.flatMap((mark) => {
    const { colour, edge } = INKS[mark.ink];
    const { text = '', tool } = mark;
    const shape =
      tool === 'text' ? { text, ...textPlace(mark, photo) } : { path: markPath(mark, photo) };
    const [outer, inner] =
      'path' in shape ? [1.4 * line, line] : [shape.size / 6, shape.size / 100];
    return [
      { ...shape, colour: edge, width: outer },
      { ...shape, colour, width: inner },
    ];
  });
}
