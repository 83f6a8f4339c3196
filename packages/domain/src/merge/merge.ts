import { dequal } from 'dequal';

import { refuse } from '../commands/define';
import { cellKey, isMember, readCell, stampsByCell, withCells, type Fields } from './cells';
import type { Cell, Change, Clash, Edit, Stamp, Stamped } from './model';

export interface Merged<V> extends Stamped<V> {
  changes: Change[];
  clashes: Clash[];
}

/** In a clash, a value of higher rank wins whenever it was given. */
type Rank = (cell: Cell, value: unknown) => number;

const isLater = (a: Stamp, b: Stamp) => (a.at === b.at ? a.id > b.id : a.at > b.at);

function grouped(byCell: Map<string, Stamp>): Stamped<unknown>['stamps'] {
  const groups = new Map<string, Stamp & { cells: string[] }>();
  for (const [key, stamp] of byCell) {
    const group = groups.get(stamp.id) ?? { ...stamp, cells: [] };
    group.cells.push(key);
    groups.set(stamp.id, group);
  }
  return [...groups.values()];
}

/**
 * Merges edits cell by cell, for records, issues and results alike. Where someone else has set a
 * cell since its author saw it, the later edit wins, in whichever order the two arrive.
 */
export function merge<V extends Fields>(
  base: Stamped<V>,
  edits: readonly Edit[],
  stamp: Stamp,
  rank: Rank = () => 0,
): Merged<V> {
  const stamps = stampsByCell(base);
  const changes: Change[] = [];
  const clashes: Clash[] = [];

  for (const { value, seen, ...cell } of edits) {
    const key = cellKey(cell);
    const standing = stamps.get(key);
    const misnamed =
      cell.member && value !== null && !(isMember(value) && value.id === cell.member);
    if (misnamed || standing?.id === stamp.id) refuse('The answers are not in a readable form.');

    const from = readCell(base.values, cell);
    const differs = !dequal(from, value);
    const rival = standing?.id === seen ? undefined : standing;
    const lead = rank(cell, value) - rank(cell, from);
    const wins = !rival || (lead === 0 ? isLater(stamp, rival) : lead > 0);

    if (wins) stamps.set(key, stamp);
    if (wins && differs) changes.push({ ...cell, from, to: value });
    if (rival && differs) {
      const ours = { value, by: stamp.by, at: stamp.at };
      const theirs = { value: from, by: rival.by, at: rival.at };
      clashes.push({ ...cell, kept: wins ? ours : theirs, lost: wins ? theirs : ours });
    }
  }

  return { values: withCells(base.values, changes), stamps: grouped(stamps), changes, clashes };
}
