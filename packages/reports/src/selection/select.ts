import { walkingOrder, type Floor } from '@emberseal/domain/inspections/walk/walkingOrder';
import { sortingItems } from '@emberseal/domain/items/listing';
import type { Item } from '@emberseal/domain/items/model';
import { groupBy } from '@emberseal/domain/lists/groupBy';
import { filtering, visiting, type Steps } from '@emberseal/domain/lists/steps';

import { paced } from '../paced';
import type { Filters } from '../request';
import type { RowSource, SiteRows, Source } from '../source';
import { dayOf, placeOf } from '../wording';
import { dossiersOf, type ItemDossier } from './dossiers';
import { endOf, hasOpenDefect, situationOf, standingOf, type Standing } from './standing';
import { workOn, type Work } from './work';

export interface Selection {
  filters: Filters;
  /** By building, level and number. */
  items: readonly Item[];
  leftOut: Record<'draft' | 'void' | 'removed' | 'deleted', number>;
  /** The numbers of items with open defects that the filters do not take in. */
  defectsElsewhere: string[];
}

/** A sheet, or a row of the register. A pinned defect has no work yet. */
export interface Entry {
  dossier: ItemDossier;
  standing: Standing;
  work: Work | null;
  unsynced: boolean;
}

export const admits = (chosen: string | undefined, value: string | null | undefined) =>
  chosen === undefined || chosen === value;

export function* floorsOf(rows: SiteRows, items: readonly Item[]): Steps<Floor[]> {
  const groups = [...groupBy(items, ({ buildingId, level }) => `${buildingId}/${level}`).values()];
  // One item stands for each floor, since no route through the others is wanted.
  const byFirst = new Map<Item | undefined, Item[]>(groups.map((group) => [group[0], group]));
  const firsts = groups.map(([first]) => first);
  const floors: Floor[] = [];
  for (const floor of yield* walkingOrder(firsts, rows)) {
    floors.push({
      ...floor,
      items: yield* sortingItems(byFirst.get(floor.items[0]) ?? [], 'number'),
    });
  }
  return floors;
}

/** By building, level and number, which is how a reader looks an item up. */
export const inReadingOrder = async (source: RowSource, items: readonly Item[]) =>
  (await paced(floorsOf(source, items), source.progress)).flatMap((floor) => floor.items);

function isWithin(rows: SiteRows, filters: Filters, standing: Standing): boolean {
  return (
    admits(filters.planId, standing.pin?.planId) &&
    admits(filters.building, standing.buildingId) &&
    admits(filters.status, standing.status) &&
    admits(filters.level, placeOf(rows, standing).level)
  );
}

function isInPeriod(rows: SiteRows, { from, until, byApproval }: Filters, work: Work | null) {
  if (!from && !until) return true;
  const approval = work?.firstApproval;
  const day = byApproval ? approval && dayOf(rows, approval.at) : work?.installedOn;
  return Boolean(day && day >= (from ?? day) && day <= (until ?? day));
}

/** A period takes in all the work done in it, even where a later repair has replaced that work. */
function judge(rows: SiteRows, filters: Filters, dossier: ItemDossier) {
  const situation = situationOf(rows, dossier, filters.asAt);
  if (!situation) return null;
  const failing = !filters.asAt && dossier.item.current?.failing;
  const all = workOn(rows, situation, Boolean(filters.everything || failing));
  const reached = filters.earlierWork || filters.from || filters.until ? all : all.slice(0, 1);
  const works = (all.length ? reached : [null]).filter(
    (work) =>
      admits(filters.form, work?.template.formId) &&
      admits(filters.person, work?.installer?.id) &&
      isInPeriod(rows, filters, work),
  );
  return { standing: situation.standing, works };
}

function omissionOf(filters: Filters, standing: Standing) {
  if (filters.everything || filters.itemId || hasOpenDefect(standing)) return null;
  return endOf(standing) ?? (standing.draft === 'only' ? 'draft' : null);
}

/** Decides which items a report holds, and counts what it leaves out. */
export async function select(source: RowSource, filters: Filters): Promise<Selection> {
  const { itemId, form, person, from, until, asAt, everything } = filters;
  const candidates = source.items.filter(({ id }) => admits(itemId, id));
  const leftOut = { draft: 0, void: 0, removed: 0, deleted: 0 };
  const defectsElsewhere: string[] = [];
  const chosen = new Set<string>();

  function weigh(item: Item, standing: Standing, hasWork: boolean) {
    const omission = omissionOf(filters, standing);
    if (!hasWork || !isWithin(source, filters, standing)) {
      if (hasOpenDefect(standing)) defectsElsewhere.push(standing.number);
    } else if (omission) {
      leftOut[omission] += 1;
    } else {
      if (standing.draft === 'later' && !everything && !item.current?.failing) leftOut.draft += 1;
      chosen.add(item.id);
    }
  }

  if (form || person || from || until || asAt) {
    const reading = { step: 'Checking item', events: Boolean(asAt) };
    for await (const dossier of dossiersOf(source, candidates, reading)) {
      const judged = judge(source, filters, dossier);
      if (judged) weigh(dossier.item, judged.standing, judged.works.length > 0);
    }
  } else {
    await paced(
      visiting(candidates, (item) => weigh(item, standingOf(item), true)),
      source.progress,
    );
  }

  const kept = await paced(
    filtering(candidates, ({ id }) => chosen.has(id)),
    source.progress,
  );
  const items = await inReadingOrder(source, kept);
  return { filters, items, leftOut, defectsElsewhere: defectsElsewhere.sort() };
}

export async function* entriesOf(
  source: Source,
  { items, filters }: Selection,
  step: string,
): AsyncGenerator<Entry> {
  for await (const dossier of dossiersOf(source, items, { step, events: true })) {
    const judged = judge(source, filters, dossier);
    if (!judged) continue;
    const unsynced = !filters.asAt && Boolean(dossier.unsentIds?.size);
    for (const work of judged.works) yield { dossier, standing: judged.standing, work, unsynced };
  }
}
