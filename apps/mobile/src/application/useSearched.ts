import { useMemo } from 'react';

import type { Steps } from '@emberseal/domain/lists/steps';
import { fold } from '@emberseal/domain/search/matching';
import { preparingSearch, type Search } from '@emberseal/domain/search/preparingSearch';
import { textsByItem, type RecordText } from '@emberseal/domain/search/textsByItem';

import { idMap } from '../db/idMap';
import { useWorkedOut } from './useWorkedOut';

/** Undefined with no query, and until the search is prepared, which the first query begins. */
export function useFound<Row>(preparing: Steps<Search<Row>> | undefined, query: string) {
  const search = useWorkedOut(query.trim() ? preparing : undefined, { onInput: true });
  return useMemo(() => search?.(query), [search, query]);
}

/** All that each item's records say, for a search to look through. */
export function useTextsByItem(records: readonly RecordText[] | undefined) {
  return useWorkedOut(useMemo(() => records && textsByItem(records, idMap()), [records]));
}

/** Pass the same `rows` and `textOf` from render to render. */
export function useSearched<Row>(
  rows: readonly Row[],
  textOf: (row: Row) => string,
  query: string,
) {
  const preparing = useMemo(
    () => preparingSearch(rows, (row) => fold(textOf(row))),
    [rows, textOf],
  );
  return useFound(preparing, query) ?? rows;
}
