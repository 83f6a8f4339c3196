import { groupBy } from '../lists/groupBy';
import type { Item, RecordDigest } from './model';

export const importedRecordId = (itemId: string) => `${itemId}-imported`;

/** Follows the number of an item whose import was undone. */
export const UNDONE = ' (undone)';

export const wasUndone = ({ number }: Item) => number.includes(UNDONE);

/** Its import is all that has ever happened to it. */
export const isAsImported = ({ current, chain }: Item) =>
  current?.state === 'imported' && chain?.length === 1;

export const numberRange = (items: readonly { number: string }[]) =>
  [...new Set([items[0]?.number, items.at(-1)?.number])].join(' to ');

export interface PastImport extends Pick<RecordDigest, 'by' | 'at' | 'formName'> {
  /** Those that undoing it would delete. */
  items: Item[];
  /** How many have been worked on since. */
  kept: number;
}

/** An import saves its rows without a break, and nobody can start another this quickly. */
const BREAK_MS = 3000;

/** The imports that can still be undone, the latest first. */
export function pastImports(items: readonly Item[]): PastImport[] {
  const imported = items.filter(({ id, recordIds }) => recordIds[0] === importedRecordId(id));
  const saves = [...groupBy(imported, ({ createdAt }) => createdAt)].sort(([a], [b]) => a - b);
  const sittings: Item[][] = [];
  let last = -Infinity;
  for (const [at, saved] of saves) {
    if (at - last > BREAK_MS) sittings.unshift([]);
    sittings[0]?.push(...saved);
    last = at;
  }
  return sittings.flatMap((sitting) => {
    const present = sitting.filter(({ deleted }) => !deleted);
    const untouched = present.filter(isAsImported);
    const kept = present.length - untouched.length;
    const byAuthor = groupBy(untouched, ({ current }) => `${current?.by.id} ${current?.formId}`);
    return [...byAuthor.values()].flatMap((own) =>
      own[0].current ? { ...own[0].current, items: own, kept } : [],
    );
  });
}
