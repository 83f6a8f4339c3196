import { portfolioSearch } from '@emberseal/domain/search/portfolioSearch';
import { useMemo } from 'react';

import { useIndex, useSiteSummaries } from '../rows';

/** Undefined while the indexes load, which they do only once someone searches. */
export function usePortfolioSearch(query: string) {
  const summaries = useSiteSummaries();
  const items = useIndex('items');
  const records = useIndex('recordText');
  const issues = useIndex('issues');
  const search = useMemo(
    () =>
      items &&
      records &&
      issues &&
      portfolioSearch({ sites: summaries.map(({ site }) => site), items, records, issues }),
    [summaries, items, records, issues],
  );
  return useMemo(() => search?.(query), [search, query]);
}
