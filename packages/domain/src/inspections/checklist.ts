import { Type } from '@sinclair/typebox';

import { refuse, type Documents, type RowReader } from '../commands/define';
import { pageId, type Inspection, type Verdict } from './model';

export const PAGE_ITEMS = 1000;

/** The page that the sender expects. It only says what to fetch first: devices can differ. */
export const PageHint = Type.Integer({ minimum: 0, maximum: 500 });

/** `gone` is an item that was deleted, removed or made void after it was listed. */
export type Mark = Verdict | 'pending' | 'gone';

const LETTERS: Record<Mark, string> = {
  pending: '-',
  pass: 'p',
  fail: 'f',
  not_accessible: 'n',
  gone: 'x',
};
const MARKS: Record<string, Mark> = { p: 'pass', f: 'fail', n: 'not_accessible', x: 'gone' };

export interface Slot {
  page: number;
  place: number;
}

export interface Listed extends Slot {
  itemId: string;
}

export function markAt(marks: readonly string[], { page, place }: Slot): Mark {
  return MARKS[marks[page]?.charAt(place) ?? ''] ?? 'pending';
}

/** For an item that is on the walk: one that was dropped and has come back is pending again. */
export function resultAt(marks: readonly string[], slot: Slot): Exclude<Mark, 'gone'> {
  const mark = markAt(marks, slot);
  return mark === 'gone' ? 'pending' : mark;
}

export function withMark(inspection: Inspection, slot: Slot, mark: Mark): Inspection {
  const was = markAt(inspection.marks, slot);
  const counts = { ...inspection.counts };
  if (was !== 'gone') counts[was] -= 1;
  if (mark !== 'gone') counts[mark] += 1;
  const marks = inspection.marks.map((letters, page) =>
    page === slot.page
      ? letters.slice(0, slot.place) + LETTERS[mark] + letters.slice(slot.place + 1)
      : letters,
  );
  return { ...inspection, marks, counts };
}

function idsOn(docs: RowReader, inspection: Inspection, page: number): string[] {
  const itemIds = docs.get('checklists', pageId(inspection.id, page))?.itemIds ?? [];
  const length = inspection.marks[page]?.length ?? 0;
  if (itemIds.length < length) refuse('The checklist has not finished downloading.');
  return itemIds;
}

export function slotOf(
  docs: RowReader,
  inspection: Inspection,
  itemId: string,
  hint: number,
): Slot | null {
  for (const page of new Set([hint, ...inspection.marks.keys()])) {
    const place = idsOn(docs, inspection, page).indexOf(itemId);
    if (place >= 0) return { page, place };
  }
  return null;
}

export function listedIn(pages: readonly (readonly string[])[]): Listed[] {
  return pages.flatMap((itemIds, page) =>
    itemIds.map((itemId, place) => ({ itemId, page, place })),
  );
}

export function pagesOf(docs: RowReader, inspection: Inspection): string[][] {
  return inspection.marks.map((_, page) => idsOn(docs, inspection, page));
}

/** Appends those that are not listed yet, so that two offline starts make one checklist. */
export function withListed(
  docs: Documents,
  inspection: Inspection,
  itemIds: readonly string[],
): Inspection {
  const pages = pagesOf(docs, inspection);
  const unlisted = new Set(itemIds);
  for (const listed of pages) for (const id of listed) unlisted.delete(id);
  if (unlisted.size === 0) return inspection;

  const waiting = [...unlisted];
  const marks = [...inspection.marks];
  for (let page = Math.max(0, pages.length - 1); waiting.length > 0; page += 1) {
    const held = pages[page] ?? [];
    const joining = waiting.splice(0, PAGE_ITEMS - held.length);
    if (joining.length === 0) continue;
    marks[page] = (marks[page] ?? '') + LETTERS.pending.repeat(joining.length);
    docs.put('checklists', {
      id: pageId(inspection.id, page),
      inspectionId: inspection.id,
      itemIds: [...held, ...joining],
    });
  }
  const pending = inspection.counts.pending + unlisted.size;
  return { ...inspection, marks, counts: { ...inspection.counts, pending } };
}
