import type { Collection, Row, Rows } from '../commands/collections';

export interface Projection<E> {
  collection: Collection;
  of(row: Row): E;
}

/** A small entry for each row that matters, or null, so that a screen can span every site. */
export function defineIndex<C extends Collection, E extends object>(
  collection: C,
  of: (row: Rows[C]) => E | null,
): Projection<E | null> {
  return { collection, of };
}

/** The counters that a row adds one to. Each site's totals are known at start-up. */
export function defineTally<C extends Collection>(
  collection: C,
  of: (row: Rows[C]) => string[],
): Projection<string[]> {
  return { collection, of };
}
