import { useMemo } from 'react';

import { fold, searcher } from '@emberseal/domain/search/matching';

/** Pass the same `textOf` from render to render. */
export function useSearched<Row>(
  rows: readonly Row[],
  textOf: (row: Row) => string,
  query: string,
) {
  const search = useMemo(() => searcher(rows, (row) => fold(textOf(row))), [rows, textOf]);
  return useMemo(() => search(query), [search, query]);
}
