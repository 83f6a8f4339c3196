import { Type } from '@sinclair/typebox';

import { siteWriters } from '../access/permissions';
import type { Named } from '../commands/collections';
import { defineCommand, refuse, type Documents } from '../commands/define';
import { itemIn } from '../items/itemIn';
import { isStanding } from '../items/status';
import { Id, Shape } from '../schema/primitives';
import { censusOf } from '../sites/census';
import { CENSUS } from '../sites/model';
import { counted } from '../text/counting';
import { listedIn, markAt, PAGE_ITEMS, PageHint, pagesOf, withListed, withMark } from './checklist';
import { withNewcomers } from './coverage';
import { aboutInspection, inspectionIn, saveInspection } from './inspectionIn';
import { pageId, type Inspection } from './model';

/** Each of these items is read, where a page of a start is taken unread. */
export const MOST_ITEMS_READ = 200;

const SomeItems = Shape({
  inspectionId: Id,
  itemIds: Type.Array(Id, { minItems: 1, maxItems: MOST_ITEMS_READ }),
});

const namedItems = ({ itemIds }: { itemIds: string[] }) =>
  itemIds.map((id): Named => ['items', id]);

export function startedIn(docs: Documents, inspectionId: string): Inspection {
  const inspection = inspectionIn(docs, inspectionId);
  if (inspection.startedAt === null) refuse('This inspection has not been started.');
  return inspection;
}

/**
 * Sent once for each page of ids. An id that is no item of the site can never take a result, and
 * is dropped at the finish.
 */
export const startInspection = defineCommand({
  scope: 'site',
  schema: Shape({
    inspectionId: Id,
    page: PageHint,
    itemIds: Type.Array(Id, { maxItems: PAGE_ITEMS }),
    /** The site's count of items on the device. `itemsDue` adds those that it had missed. */
    seenItems: Type.Optional(Type.Integer({ minimum: 0 })),
  }),
  allow: siteWriters,
  ...aboutInspection('Started'),
  reads: ({ inspectionId, page }) => [CENSUS, ['checklists', pageId(inspectionId, page)]],
  apply(docs, { inspectionId, itemIds, seenItems = Infinity }, { stamp }) {
    const inspection = inspectionIn(docs, inspectionId);
    if (inspection.status === 'completed') return;
    if (inspection.startedAt !== null) {
      const longer = withListed(docs, inspection, itemIds);
      const startedAt = Math.min(inspection.startedAt, stamp.at);
      return docs.put('inspections', { ...longer, startedAt });
    }
    saveInspection(
      docs,
      {
        ...withListed(docs, inspection, itemIds),
        status: inspection.status === 'cancelled' ? 'cancelled' : 'in_progress',
        startedAt: stamp.at,
        itemsOwed: Math.min(seenItems, censusOf(docs).auditable),
        newcomers: 0,
      },
      { action: 'inspection.start', title: 'Started' },
    );
  },
});

export const addItems = defineCommand({
  scope: 'site',
  schema: SomeItems,
  allow: siteWriters,
  ...aboutInspection('Added to the checklist'),
  reads: namedItems,
  apply(docs, { inspectionId, itemIds }) {
    const inspection = startedIn(docs, inspectionId);
    const items = [...new Set(itemIds)].map((id) => itemIn(docs, id));
    if (inspection.status === 'completed') return;
    const listed = new Set(pagesOf(docs, inspection).flat());
    const added = items.filter(({ id }) => !listed.has(id));
    if (added.length === 0) return;
    const longer = withNewcomers(withListed(docs, inspection, itemIds), added, 1);
    const title = `${counted(added.length, 'item')} added to the checklist`;
    saveInspection(docs, longer, { action: 'inspection.add', title, detail: { itemIds } });
  },
});

/** Takes off the checklist those of the items that have really left the site, and no others. */
export function dropGone(docs: Documents, inspection: Inspection, itemIds: readonly string[]) {
  const gone = new Set(
    itemIds.filter((id) => {
      const item = docs.get('items', id);
      return !item || !isStanding(item);
    }),
  );
  const leaving = listedIn(pagesOf(docs, inspection)).filter(
    (listed) => gone.has(listed.itemId) && markAt(inspection.marks, listed) !== 'gone',
  );
  if (leaving.length === 0) return inspection;
  const real = leaving.flatMap(({ itemId }) => docs.get('items', itemId) ?? []);
  const marked = leaving.reduce((soFar, slot) => withMark(soFar, slot, 'gone'), inspection);
  const shorter = {
    ...withNewcomers(marked, real, -1),
    itemsOwed: inspection.itemsOwed - real.length,
  };
  saveInspection(docs, shorter, {
    action: 'inspection.drop',
    title: `${counted(leaving.length, 'item')} no longer on the site`,
    detail: { itemIds: leaving.map(({ itemId }) => itemId) },
  });
  return shorter;
}

export const dropItems = defineCommand({
  scope: 'site',
  schema: SomeItems,
  allow: siteWriters,
  ...aboutInspection('Checklist brought up to date'),
  reads: namedItems,
  apply(docs, { inspectionId, itemIds }) {
    const inspection = startedIn(docs, inspectionId);
    if (inspection.status !== 'completed') dropGone(docs, inspection, itemIds);
  },
});
