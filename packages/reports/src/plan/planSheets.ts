import type { Item } from '@emberseal/domain/items/model';
import { groupBy } from '@emberseal/domain/lists/groupBy';
import type { Steps } from '@emberseal/domain/lists/steps';
import type { Area, Plan, Point, Size } from '@emberseal/domain/plans/model';

import { onPage, viewOf, type PlanView } from './drawTiles';
import { placeTags, type Tag } from './placeTags';

const MOST_PINS = 400;
const MOST_TANGLED = 4;
/** A detail is a quarter as wide as the sheet that it enlarges, and may have details of its own. */
const CUTS = 4;
const SMALLEST_SPAN = 1 / CUTS ** 2;
/** A detail shows a little of its neighbours, and so has room for the tags at its edges. */
const DETAIL_SCALE = 0.85;

export interface Pinned {
  item: Item;
  pin: Point;
  tagSize: Size;
}

/** A square of the plan, in fractions of its width and height, with the pins inside it. */
export interface Part {
  corner: Point;
  span: number;
  pinned: readonly Pinned[];
}

export interface PlanSheet {
  part: Part;
  view: PlanView;
  /** Those that it numbers itself. */
  pins: { item: Item; at: Point; tag: Tag | null }[];
  details: Part[];
}

export function frameOf(view: PlanView, { corner, span }: Part): Area {
  const { x: left, y: top } = onPage(view, corner);
  return { left, top, width: view.whole.width * span, height: view.whole.height * span };
}

function viewOfPart(plan: Plan, window: Area, { corner, span }: Part): PlanView {
  const fitted = Math.min(window.width, (window.height * plan.width) / plan.height);
  const centre = { x: corner.x + span / 2, y: corner.y + span / 2 };
  return viewOf(plan, window, span === 1 ? fitted : (fitted / span) * DETAIL_SCALE, centre);
}

/** In reading order. */
function cut({ corner, span: whole, pinned }: Part): Part[] {
  const span = whole / CUTS;
  const step = (offset: number) => Math.min(CUTS - 1, Math.floor(offset / span));
  const squares = groupBy(
    pinned,
    ({ pin }) => step(pin.x - corner.x) + CUTS * step(pin.y - corner.y),
  );
  return [...squares]
    .sort(([a], [b]) => a - b)
    .map(([square, within]) => ({
      corner: {
        x: corner.x + (square % CUTS) * span,
        y: corner.y + Math.floor(square / CUTS) * span,
      },
      span,
      pinned: within,
    }));
}

/** Gives up its most crowded parts to details, one by one, until the rest can be read. */
function* sheetOf(plan: Plan, window: Area, part: Part): Steps<PlanSheet> {
  const view = viewOfPart(plan, window, part);
  const parts = cut(part);
  const last = part.span <= SMALLEST_SPAN;
  for (let kept = parts; ;) {
    yield;
    const details = parts.filter((each) => !kept.includes(each));
    const own = kept.flatMap(({ pinned }) => pinned);
    let crowded = own;
    if (last || own.length <= MOST_PINS) {
      const wanted = own.map(({ pin, tagSize }) => ({ ...onPage(view, pin), ...tagSize }));
      const frames = details.map((detail) => frameOf(view, detail));
      const tags = yield* placeTags(wanted, window, frames);
      crowded = own.filter((_, index) => tags[index]?.tangled !== false);
      if (last || (!tags.includes(null) && crowded.length <= MOST_TANGLED)) {
        const pins = own.map(({ item, pin }, index) => ({
          item,
          at: onPage(view, pin),
          tag: tags[index] ?? null,
        }));
        return { part, view, pins, details };
      }
    }
    const troubled = new Set(crowded);
    const troubles = kept.map(({ pinned }) => pinned.filter((one) => troubled.has(one)).length);
    const worst = troubles.indexOf(Math.max(...troubles));
    kept = kept.filter((_, index) => index !== worst);
  }
}

function* sheetsOf(plan: Plan, window: Area, part: Part): Steps<PlanSheet[]> {
  const sheet = yield* sheetOf(plan, window, part);
  const sheets = [sheet];
  for (const detail of sheet.details) sheets.push(...(yield* sheetsOf(plan, window, detail)));
  return sheets;
}

/** The whole plan, then its details. Each pin is numbered on exactly one of them. */
export const planSheets = (plan: Plan, window: Area, pinned: readonly Pinned[]) =>
  sheetsOf(plan, window, { corner: { x: 0, y: 0 }, span: 1, pinned });
