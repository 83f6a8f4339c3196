import { groupBy } from '../lists/groupBy';
import { sortingBy } from '../lists/sortedBy';
import { filtering, visiting, type Steps } from '../lists/steps';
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

function* inSittings(items: readonly Item[]): Steps<Item[][]> {
  const sittings: Item[][] = [];
  let last = -Infinity;
  yield* visiting(yield* sortingBy(items, ({ createdAt }) => createdAt), (item) => {
    if (item.createdAt - last > BREAK_MS) sittings.unshift([]);
    if (!item.deleted) sittings[0]?.push(item);
    last = item.createdAt;
  });
  return sittings;
}

/** The imports that can still be undone, the latest first. */
export function* pastImports(items: readonly Item[]): Steps<PastImport[]> {
  const imported = yield* filtering(
    items,
    ({ id, recordIds }) => recordIds[0] === importedRecordId(id),
  );
  const imports: PastImport[] = [];
  for (const sitting of yield* inSittings(imported)) {
    const untouched = yield* filtering(sitting, isAsImported);
    const kept = sitting.length - untouched.length;
    // Two people may have been importing at once.
    for (const own of groupBy(untouched, ({ current }) => current?.by.id).values()) {
      if (own[0].current) imports.push({ ...own[0].current, items: own, kept });
    }
  }
  return imports;
}
