import type { Item } from '@emberseal/domain/items/model';
import { STATUS_NAMES, STATUSES, type Status } from '@emberseal/domain/items/status';
import type { Point } from '@emberseal/domain/plans/model';
import { byStatus } from '@emberseal/domain/plans/planItems';

import { standingOf, statusText } from '../selection/standing';
import { INKS, TYPE, type Tone } from './look';
import type { Pen } from './Pen';
import type { Inset } from './Table';

// Paths about the origin, with a radius of about ten.
const CIRCLE = 'M-9 0A9 9 0 1 0 9 0A9 9 0 1 0 -9 0Z';
const SQUARE = 'M-8 -8H8V8H-8Z';
const DIAMOND = 'M0 -11L11 0L0 11L-11 0Z';
const TRIANGLE = 'M0 -12L12 9H-12Z';
const TICK = 'M-4.5 0.5L-1.3 3.7L4.5 -3.3';

/** Every status has a shape of its own, so that a black-and-white print loses nothing. */
export const MARKS: Record<Status, { tone: Tone; shape: string; glyph?: string; hollow?: true }> = {
  defective: { tone: 'bad', shape: TRIANGLE, glyph: 'M0 -4V1M0 5.2V5.3' },
  inProgress: { tone: 'waiting', shape: DIAMOND },
  draft: { tone: 'neutral', shape: SQUARE },
  approved: { tone: 'good', shape: CIRCLE, glyph: TICK },
  verified: { tone: 'good', shape: CIRCLE, glyph: TICK, hollow: true },
  unverified: { tone: 'neutral', shape: CIRCLE, hollow: true },
  void: { tone: 'neutral', shape: SQUARE, glyph: 'M-4 -4L4 4M4 -4L-4 4', hollow: true },
  removed: { tone: 'neutral', shape: SQUARE, glyph: 'M-4 0H4', hollow: true },
};

function outline({ doc }: Pen, status: Status): void {
  const { tone, shape, glyph, hollow } = MARKS[status];
  const [ground, line] = hollow ? [INKS.paper, INKS[tone]] : [INKS[tone], INKS.paper];
  doc.lineJoin('round').lineCap('round');
  doc.lineWidth(2).path(shape).fillAndStroke(ground, line);
  if (glyph) doc.lineWidth(2.4).path(glyph).stroke(line);
}

export const drawMark = (pen: Pen, status: Status, at: Point, radius: number): void =>
  pen.stamp(status, () => outline(pen, status)).press(at, radius / 10);

/** An item's mark and status, for a table. */
export function statusCell(pen: Pen, item: Item): Inset {
  const standing = standingOf(item);
  return {
    height: TYPE.body.leading,
    draw(left, top) {
      drawMark(pen, standing.status, { x: left + 5, y: top + 5.5 }, 4.8);
      pen.write(statusText(standing), left + 14, top, TYPE.body);
    },
  };
}

/** How many items have each status that any of them has. */
export function statusCounts(items: readonly Item[]) {
  const groups = byStatus(items.filter(({ deleted }) => !deleted));
  return STATUSES.flatMap((status) => {
    const value = groups[status]?.length;
    return value ? { status, value, label: STATUS_NAMES[status], tone: MARKS[status].tone } : [];
  });
}
