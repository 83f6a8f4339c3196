import type { Collection, Row } from '@emberseal/domain/commands/collections';
import { INDEXES, TALLIES, type IndexName } from '@emberseal/domain/indexes/registry';

export type Tallies = Record<string, number>;

export interface Indexed {
  id: string;
  siteId: string;
}

export function indexesOn(collection: Collection): IndexName[] {
  const names = Object.keys(INDEXES) as IndexName[];
  return names.filter((name) => INDEXES[name].collection === collection);
}

export function entryOf(name: IndexName, siteId: string, row: Row | null): Indexed | null {
  const entry = row && INDEXES[name].of(row);
  return entry && { ...entry, id: row.id, siteId };
}

export function entriesOf(name: IndexName, siteId: string, rows: Iterable<Row | null>): Indexed[] {
  return [...rows].flatMap((row) => entryOf(name, siteId, row) ?? []);
}

export function addTo(tallies: Tallies, key: string, amount: number): void {
  const total = (tallies[key] ?? 0) + amount;
  if (total) tallies[key] = total;
  else delete tallies[key];
}

/** Moves the counters from what a row was to what it is. */
export function recount(tallies: Tallies, collection: Collection, was: Row | null, is: Row | null) {
  for (const tally of TALLIES) {
    if (tally.collection !== collection) continue;
    if (was) for (const key of tally.of(was)) addTo(tallies, key, -1);
    if (is) for (const key of tally.of(is)) addTo(tallies, key, 1);
  }
}
