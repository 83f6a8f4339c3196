import { defineIndex, defineTally } from '../indexes/define';
import type { Item, RecordDigest } from './model';
import { isStanding, statusOf, type Status } from './status';

export const statusTally = (status: Status) => `status:${status}`;
export const draftsTally = (userId: string) => `drafts:${userId}`;
export const sentBackTally = (userId: string) => `sentBack:${userId}`;
export const reviewTally = (workflowId: string, stage: string) => `review:${workflowId}:${stage}`;

/** Nobody has anything left to do for an item that is deleted, removed or void. */
function workOn(item: Item): RecordDigest[] {
  return isStanding(item) && item.current ? [...(item.overtaken ?? []), item.current] : [];
}

const unfinishedOn = (item: Item) =>
  workOn(item).findLast(({ state, sentBack }) => state === 'draft' || sentBack);

/** An item's records are reviewed in the order that they were made. */
const toReviewOn = (item: Item) => workOn(item).find(({ review }) => review);

export const itemIndexes = {
  items: defineIndex('items', (item) =>
    item.deleted
      ? null
      : {
          number: item.number,
          labelCode: item.labelCode,
          status: statusOf(item),
          recordId: item.current?.recordId ?? null,
          location: item.current?.location ?? '',
        },
  ),

  /** Records that wait for their author: drafts, and those sent back. */
  unfinished: defineIndex('items', (item) => {
    const work = unfinishedOn(item);
    return work ? { ...work, number: item.number } : null;
  }),

  review: defineIndex('items', (item) => {
    const work = toReviewOn(item);
    if (!work?.review) return null;
    const { review, state, ...shown } = work;
    return { ...shown, ...review, number: item.number, level: item.level, pin: item.pin };
  }),

  awaited: defineIndex('awaited', ({ marks }) => (marks.length ? { marks } : null)),
};

function workTallies(item: Item): string[] {
  const own = unfinishedOn(item);
  const waiting = toReviewOn(item);
  return [
    ...(own ? [(own.sentBack ? sentBackTally : draftsTally)(own.by.id)] : []),
    ...(waiting ? [reviewTally(waiting.workflowId, waiting.stage)] : []),
  ];
}

export const itemTallies = [
  defineTally('items', (item) => (isStanding(item) ? [statusTally(statusOf(item))] : [])),
  defineTally('items', workTallies),
];
