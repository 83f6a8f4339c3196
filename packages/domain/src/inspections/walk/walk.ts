import type { Item } from '../../items/model';
import { isStanding } from '../../items/status';
import { filtering, visiting, type Steps } from '../../lists/steps';
import { listedIn, markAt, type Listed } from '../checklist';
import { pageId, type ChecklistPage, type Counts, type Inspection } from '../model';
import { walkingOrder, type Floor, type Layout } from './walkingOrder';

/** An item's turn on the checklist. */
export interface Stop extends Listed {
  index: number;
  item: Item;
  floor: Floor;
}

export interface Walk {
  stops: Stop[];
  floors: Floor[];
  byItem: Map<string, Stop>;
  /** Listed, but deleted, removed or made void since. */
  gone: Listed[];
  /** On the site but not on the checklist. */
  unlisted: Item[];
}

export interface WalkSources extends Layout {
  checklists: readonly ChecklistPage[];
  items: readonly Item[];
}

function idPagesOf(inspectionId: string, checklists: readonly ChecklistPage[]): string[][] {
  const own = checklists.filter((page) => page.inspectionId === inspectionId);
  return own.map(
    (_, page) => own.find(({ id }) => id === pageId(inspectionId, page))?.itemIds ?? [],
  );
}

/**
 * The checklist in walking order. A finished one is judged by its `finalMarks`, and so keeps the
 * items that have left the site since.
 */
export function* walkOf(
  inspectionId: string,
  sources: WalkSources,
  finalMarks: readonly string[] | null,
): Steps<Walk> {
  const listed = listedIn(idPagesOf(inspectionId, sources.checklists));
  const slots = new Map<string, Listed>();
  yield* visiting(listed, (slot) => slots.set(slot.itemId, slot));
  const belongs = (item: Item) => {
    const slot = slots.get(item.id);
    return slot && (finalMarks ? markAt(finalMarks, slot) !== 'gone' : isStanding(item));
  };

  const floors = yield* walkingOrder(yield* filtering(sources.items, belongs), sources);
  const byItem = new Map<string, Stop>();
  for (const floor of floors) {
    yield* visiting(floor.items, (item) => {
      const slot = slots.get(item.id);
      if (slot) byItem.set(item.id, { ...slot, index: byItem.size, item, floor });
    });
  }
  return {
    stops: [...byItem.values()],
    floors,
    byItem,
    gone: yield* filtering(listed, ({ itemId }) => !byItem.has(itemId)),
    unlisted: yield* filtering(sources.items, (item) => !slots.has(item.id) && isStanding(item)),
  };
}

export const finalMarksOf = ({ status, marks }: Inspection) =>
  status === 'completed' ? marks : null;

/** The inspection's counts, less the items that have gone but not been dropped yet. */
export function countsOn({ gone }: Walk, { counts, marks }: Inspection): Counts {
  const left = { ...counts };
  for (const slot of gone) {
    const mark = markAt(marks, slot);
    if (mark !== 'gone') left[mark] -= 1;
  }
  return left;
}

/** The next pending stops after a place on the walk, going round to those that were skipped. */
export function pendingAfter(walk: Walk, marks: readonly string[], index: number, wanted: number) {
  const found: Stop[] = [];
  const { length } = walk.stops;
  for (let step = 1; step <= length && found.length < wanted; step += 1) {
    const stop = walk.stops[(index + step) % length];
    if (stop && stop.index !== index && markAt(marks, stop) === 'pending') found.push(stop);
  }
  return found;
}
