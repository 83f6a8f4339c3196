import type { Item } from '@emberseal/domain/items/model';
import { statusOf } from '@emberseal/domain/items/status';
import type { Area, Size } from '@emberseal/domain/plans/model';

import { GAP, inked, INKS, TYPE, type Style } from '../pdf/look';
import { drawMark } from '../pdf/marks';
import type { Pen } from '../pdf/Pen';
import { onPage } from './drawTiles';
import { MARK_RADIUS, nearestOn } from './placeTags';
import { frameOf, type Part, type PlanSheet } from './planSheets';

const TAG: Style = { font: 'bold', size: 6.5, leading: 9, ink: 'text' };
const TAG_PADDING = 2;
const LONGEST_TAG = 110;

const isDefective = ({ item }: { item: Item }) => statusOf(item) === 'defective';

const tagText = (pen: Pen, { number }: Item) => pen.fit(number, LONGEST_TAG, TAG);

export const tagSizeOf = (pen: Pen, item: Item): Size => ({
  width: pen.measure(tagText(pen, item), TAG) + 2 * TAG_PADDING,
  height: TAG.leading,
});

/** A defect's tag is white on dark, so that it is the first thing seen. */
function drawTag(pen: Pen, item: Item, { left, top, width, height }: Area): void {
  const defective = isDefective({ item });
  const [ground, edge] = defective ? [INKS.bad, INKS.bad] : [INKS.paper, INKS.text];
  pen.doc.lineWidth(0.35).rect(left, top, width, height).fillAndStroke(ground, edge);
  pen.write(tagText(pen, item), left + TAG_PADDING, top, defective ? inked(TAG, 'paper') : TAG);
}

function drawFrame(pen: Pen, frame: Area, name: string): void {
  const style = inked(TYPE.strong, 'paper');
  pen.frame(frame, 'accent', 1.2);
  pen.box(
    { ...frame, width: pen.measure(name, style) + GAP, height: style.leading },
    INKS.accent,
    0,
  );
  pen.write(name, frame.left + GAP / 2, frame.top, style);
}

/** Where marks overlap, a defect's goes on top. */
export function drawPins(pen: Pen, sheet: PlanSheet, nameOf: (part: Part) => string): void {
  const { part, view, pins, details } = sheet;
  for (const each of part.span < 1 ? [part, ...details] : details) {
    drawFrame(pen, frameOf(view, each), nameOf(each));
  }
  for (const { at, tag } of pins) {
    const end = tag ? nearestOn(tag, at) : at;
    pen.doc.lineWidth(0.6).moveTo(at.x, at.y).lineTo(end.x, end.y).stroke(INKS.text);
  }
  const marks = [...part.pinned].sort((a, b) => Number(isDefective(a)) - Number(isDefective(b)));
  for (const { item, pin } of marks) drawMark(pen, statusOf(item), onPage(view, pin), MARK_RADIUS);
  for (const { item, tag } of pins) if (tag) drawTag(pen, item, tag);
}
