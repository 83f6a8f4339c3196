import { mapping, type Steps } from '../lists/steps';
import { searcher } from './matching';

export type Search<Row> = (query: string) => readonly Row[];

/** A `searcher` for rows whose texts take a while to put together. */
export function* preparingSearch<Row>(
  rows: readonly Row[],
  foldedTextOf: (row: Row) => string,
): Steps<Search<Row>> {
  const texts = yield* mapping(rows, foldedTextOf);
  return searcher(rows, (_, place) => texts[place] ?? '');
}
