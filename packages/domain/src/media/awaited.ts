import type { Documents, RowReader } from '../commands/define';

/** Files that a site's rows name but that are still on their author's device. */
export interface AwaitedFiles {
  /** The first digit of the hashes in it: sixteen rows share the load. */
  id: string;
  marks: string[];
}

/** With no media store nothing ever arrives. The oldest give way, so that saves always fit a commit. */
const MOST_MARKS = 2_000;

export const awaitedRowId = (hash: string) => hash.charAt(0);

/** Enough of a hash to tell a site's files apart, at a quarter of the size. */
export const awaitedMark = (hash: string) => hash.slice(0, 16);

export function isAwaited(docs: RowReader, hash: string): boolean {
  return docs.get('awaited', awaitedRowId(hash))?.marks.includes(awaitedMark(hash)) ?? false;
}

export function setAwaited(docs: Documents, hashes: readonly string[], awaited: boolean): void {
  for (const hash of hashes) {
    if (isAwaited(docs, hash) === awaited) continue;
    const id = awaitedRowId(hash);
    const mark = awaitedMark(hash);
    const marks = docs.get('awaited', id)?.marks ?? [];
    docs.put('awaited', {
      id,
      marks: awaited
        ? [...marks, mark].slice(-MOST_MARKS)
        : marks.filter((other) => other !== mark),
    });
  }
}
