import type { Item } from '@emberseal/domain/items/model';
import { statusOf } from '@emberseal/domain/items/status';
import { inBatches } from '@emberseal/domain/lists/inBatches';
import type { Steps } from '@emberseal/domain/lists/steps';
import type { Area, Size } from '@emberseal/domain/plans/model';

import { GAP, inked, INKS, TYPE, type Style } from '../pdf/look';
import { drawMark } from '../pdf/marks';
import type { Pen } from '../pdf/Pen';
import { Stamp } from '../pdf/Stamp';
import { onPage } from './drawTiles';
import { MARK_RADIUS, nearestOn } from './placeTags';
import { frameOf, type Part, type Pinned, type PlanSheet } from './planSheets';

const TAG: Style = { font: 'bold', size: 6.5, leading: 9, ink: 'text' };
const TAG_PADDING = 2;
const LONGEST_TAG = 110;
/** A page is compressed in one step, so thousands of marks go on it in layers. */
const MARKS_A_LAYER = 400;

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
export function* drawPins(pen: Pen, sheet: PlanSheet, nameOf: (part: Part) => string): Steps<void> {
  const { part, view, pins, details } = sheet;
  for (const each of part.span < 1 ? [part, ...details] : details) {
    drawFrame(pen, frameOf(view, each), nameOf(each));
  }
  for (const { at, tag } of pins) {
    const end = tag ? nearestOn(tag, at) : at;
    pen.doc.lineWidth(0.6).moveTo(at.x, at.y).lineTo(end.x, end.y).stroke(INKS.text);
    yield;
  }
  const marks = [...part.pinned].sort((a, b) => Number(isDefective(a)) - Number(isDefective(b)));
  const mark = ({ item, pin }: Pinned) =>
    drawMark(pen, statusOf(item), onPage(view, pin), MARK_RADIUS);
  for (const some of inBatches(marks, MARKS_A_LAYER)) {
    yield new Stamp(pen.doc).cut(() => some.forEach(mark)).press({ x: 0, y: 0 });
  }
  for (const { item, tag } of pins) {
    if (tag) drawTag(pen, item, tag);
    yield;
  }
}
