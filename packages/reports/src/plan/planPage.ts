import type { Item } from '@emberseal/domain/items/model';
import { clamp } from '@emberseal/domain/plans/camera';
import type { Area, Drawing, Plan, Point } from '@emberseal/domain/plans/model';
import { figure } from '@emberseal/domain/text/counting';
import { dotted } from '@emberseal/domain/text/dotted';

import { GAP, inked, MARGIN, TYPE } from '../pdf/look';
import { drawMark, statusCounts } from '../pdf/marks';
import type { Pages } from '../pdf/Pages';
import { filtersText, leftOutText } from '../selection/describe';
import type { Selection } from '../selection/select';
import { dayText } from '../wording';
import { drawTiles, type PlanView } from './drawTiles';

/** Where the drawing goes on an A3 page. */
export const WINDOW: Area = { left: MARGIN, top: 130, width: 1110, height: 636 };

const LETTERS = [...'ABCDEFGHJKLM'];
const ROWS = 7;
const SQUARE = { width: WINDOW.width / LETTERS.length, height: WINDOW.height / ROWS };

export interface PlanSubject {
  plan: Plan;
  title: string;
  drawing: Drawing | undefined;
  selection: Selection;
}

/** "C4": the square of the page in which to look for a pin. */
export function gridSquare({ x, y }: Point): string {
  const place = (offset: number, size: number, count: number) =>
    clamp(Math.floor(offset / size), 0, count - 1);
  const letter = LETTERS[place(x - WINDOW.left, SQUARE.width, LETTERS.length)];
  return `${letter}${place(y - WINDOW.top, SQUARE.height, ROWS) + 1}`;
}

function drawGrid(pages: Pages): void {
  const { left, top } = WINDOW;
  LETTERS.forEach((letter, index) => {
    pages.write(letter, left + (index + 0.5) * SQUARE.width, top - 12, TYPE.label, 'centre');
    pages.rule(left + index * SQUARE.width, top - 6, 0.5, 'outline', 6);
  });
  for (let row = 0; row < ROWS; row++) {
    const y = top + row * SQUARE.height;
    pages.write(String(row + 1), left - 8, y + SQUARE.height / 2 - 5, TYPE.label, 'centre');
    pages.rule(left - 6, y, 6, 'outline');
  }
}

function drawKey(pages: Pages, items: readonly Item[]): void {
  const top = WINDOW.top + WINDOW.height + GAP;
  pages.write(items.length ? 'Key' : 'No pins to show', WINDOW.left, top, TYPE.strong);
  let x = WINDOW.left + 40;
  for (const { status, label, value } of statusCounts(items)) {
    const text = `${label} (${figure(value)})`;
    drawMark(pages, status, { x, y: top + 5.5 }, 6);
    pages.write(text, x + GAP, top, TYPE.body);
    x += pages.measure(text, TYPE.body) + 3.6 * GAP;
  }
}

/** A page with its title, drawing, grid and key, ready for the pins of these items. */
export async function planPage(
  pages: Pages,
  { plan, title, drawing, selection }: PlanSubject,
  { view, items, caption }: { view: PlanView; items: readonly Item[]; caption: string },
): Promise<void> {
  pages.addPage();
  const { source, left, width, y } = pages;
  const leftOut = leftOutText(selection);
  const details = dotted(
    `Drawing revision ${plan.drawingIds.length}`,
    drawing && `${drawing.fileName}, added ${dayText(source, drawing.at)}`,
    `Covers: ${filtersText(source, selection.filters)}`,
    leftOut && `Left out: ${leftOut}`,
  );
  pages.doc.outline.addItem(dotted(title, caption));
  pages.write(pages.fit(title, width * 0.7, TYPE.title), left, y - 2, TYPE.title);
  pages.write(caption, left + width, y + 2, inked(TYPE.heading, 'accent'), 'right');
  pages.write(pages.fit(details, width, TYPE.quiet), left, y + 22, TYPE.quiet);
  await drawTiles(pages, drawing, view);
  drawGrid(pages);
  drawKey(pages, items);
}
