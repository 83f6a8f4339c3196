import { inspectionIndexes, inspectionTallies } from '../inspections/indexes';
import { issueIndexes, issueTallies } from '../issues/indexes';
import { itemIndexes, itemTallies } from '../items/indexes';
import { conflictIndex } from '../merge/conflicts';
import { siteIndexes, siteTallies } from '../sites/indexes';
import type { Projection } from './define';

/** Raise this when an index or tally changes, and devices rebuild theirs from their own rows. */
export const INDEX_VERSION = 1;

export const INDEXES = {
  ...siteIndexes,
  ...itemIndexes,
  ...inspectionIndexes,
  ...issueIndexes,
  conflicts: conflictIndex,
};

export const TALLIES: Projection<string[]>[] = [
  ...siteTallies,
  ...itemTallies,
  ...inspectionTallies,
  ...issueTallies,
];

export type IndexName = keyof typeof INDEXES;

/** An index's entry, with the id of its row and of its site. */
export type IndexEntry<N extends IndexName> = NonNullable<ReturnType<(typeof INDEXES)[N]['of']>> & {
  id: string;
  siteId: string;
};
