import type { Item } from '@emberseal/domain/items/model';
import type { Plan } from '@emberseal/domain/plans/model';
import { itemsOn } from '@emberseal/domain/plans/planItems';
import { inOrder } from '@emberseal/domain/sites/buildings';
import { counted } from '@emberseal/domain/text/counting';
import { present } from '@emberseal/domain/lists/present';
import { dotted } from '@emberseal/domain/text/dotted';

import { paced } from '../paced';
import { opening } from '../pdf/blocks';
import { statusCell } from '../pdf/marks';
import type { Pages } from '../pdf/Pages';
import { pdfFile, type Drawing } from '../pdf/pdfFile';
import { strong, Table } from '../pdf/Table';
import type { Filters, ReportFile } from '../request';
import { particularsOf } from '../selection/describe';
import { admits, type Selection } from '../selection/select';
import type { SiteRows, Source } from '../source';
import { type Particular } from '../wording';
import { drawPins, tagSizeOf } from './drawPins';
import { drawingsInUse } from './drawTiles';
import { gridSquare, planPage, WINDOW, type PlanSubject } from './planPage';
import { planSheets, type Part, type Pinned } from './planSheets';

const SCHEDULE_COLUMNS = 3;

async function* schedule(
  pages: Pages,
  { title, selection }: PlanSubject,
  items: readonly Item[],
  squares: ReadonlyMap<Item, string>,
): Drawing {
  const { source } = pages;
  const unpinned = selection.items.filter(({ pin }) => !pin).length;
  const particulars = present<Particular>([
    ...particularsOf(source, selection),
    unpinned > 0 && ['On no plan', counted(unpinned, 'item')],
  ]);
  pages.addPage(SCHEDULE_COLUMNS);
  opening(pages, 'Schedule of pins', dotted(title, counted(items.length, 'item')), particulars);
  const columns = [
    { title: 'Number', share: 28 },
    { title: 'Find at', share: 21 },
    { title: 'Location and form', share: 40 },
    { title: 'Status', share: 22 },
  ];
  const table = new Table(pages, columns, { padding: 1.5 });
  for (const [done, item] of items.entries()) {
    await source.progress({ message: title, done, total: items.length });
    const what = dotted(item.current?.location, item.current?.formName ?? 'Pinned defect');
    table.row(strong(item.number), squares.get(item), what, statusCell(pages, item));
    yield;
  }
}

async function* drawPlan(pages: Pages, subject: PlanSubject): Drawing {
  const { plan, title: message, selection } = subject;
  const items = itemsOn(plan.id, selection.items);
  const progress = (done: number) => pages.source.progress({ message, done, total: items.length });
  const pinned: Pinned[] = [];
  for (const item of items) {
    if (item.pin) pinned.push({ item, pin: item.pin, tagSize: tagSizeOf(pages, item) });
    await progress(0);
  }
  const sheets = await paced(planSheets(plan, WINDOW, pinned), pages.source.progress);

  const nameOf = (part: Part) => `Detail ${sheets.findIndex((sheet) => sheet.part === part)}`;
  const squares = new Map<Item, string>();
  for (const sheet of sheets) {
    const { part, view, pins, details } = sheet;
    const crowded = pins.filter(({ tag }) => !tag).length;
    const name = part.span < 1 && nameOf(part);
    const caption = dotted(
      name,
      details.length > 0 && 'Framed parts are enlarged on later pages',
      crowded > 0 && `${counted(crowded, 'number')} only in the schedule`,
    );
    await planPage(pages, subject, { view, caption, items: part.pinned.map(({ item }) => item) });
    await paced(drawPins(pages, sheet, nameOf), pages.source.progress);
    for (const { item, at } of pins) squares.set(item, dotted(name, gridSquare(at)));
    await progress(squares.size);
    yield;
  }
  if (items.length > 0) yield* schedule(pages, subject, items, squares);
}

/** The plans that these filters take in, in order, each under its building's name. */
export function plansWithin({ buildings, plans }: SiteRows, filters: Filters) {
  return inOrder(buildings)
    .filter(({ id }) => admits(filters.building, id))
    .flatMap((building) =>
      inOrder(plans)
        .filter(({ buildingId }) => buildingId === building.id)
        .filter(({ id, level }) => admits(filters.planId, id) && admits(filters.level, level))
        .map((plan) => ({ plan, title: dotted(building.name, plan.name) })),
    );
}

export function numberedPlans(
  source: Source,
  selection: Selection,
  plans: readonly { plan: Plan; title: string }[],
): ReportFile {
  return pdfFile(source, { title: 'Numbered plan', paper: 'drawing' }, async function* (pages) {
    const drawings = await drawingsInUse(source);
    for (const { plan, title } of plans) {
      yield* drawPlan(pages, { plan, title, selection, drawing: drawings.get(plan.id) });
    }
  });
}
