import { portfolioSearch } from '@emberseal/domain/search/portfolioSearch';
import { useMemo } from 'react';

import type { Query, View } from '../../db/View';
import { useSites } from '../rows';
import { useWorkspace } from '../session';
import { useTextsByItem } from '../useSearched';
import { useWorkedOut } from '../useWorkedOut';
import { useFollowed } from '../watching';

const SEARCHED = ['items', 'recordText', 'issues'] as const;
/** Preparing a search means a look at every item, too much to do for each downloaded page. */
const REFRESH_MS = 3000;

function indexesIn(view: View) {
  const items = view.index('items').get();
  const records = view.index('recordText').get();
  const issues = view.index('issues').get();
  return items && records && issues && { items, records, issues };
}

function searchedIn(view: View): Query<ReturnType<typeof indexesIn>> {
  const queries = SEARCHED.map((name) => view.index(name));
  const get = () => indexesIn(view);
  return {
    get,
    load: () => Promise.all(queries.map((query) => query.load())).then(get),
    subscribe(listener) {
      let changed = false;
      const stops = queries.map((query) => query.subscribe(() => (changed = true)));
      const timer = setInterval(() => {
        if (changed) listener();
        changed = false;
      }, REFRESH_MS);
      return () => {
        clearInterval(timer);
        stops.forEach((stop) => stop());
      };
    },
  };
}

/** Undefined while the indexes load, which they do only once someone searches. */
export function usePortfolioSearch(query: string) {
  const { view } = useWorkspace().store;
  const sites = useSites();
  const indexes = useFollowed(useMemo(() => searchedIn(view), [view]));
  const { items, records, issues } = indexes ?? {};
  const texts = useTextsByItem(records);
  const preparing = useMemo(
    () =>
      items &&
      texts &&
      issues &&
      portfolioSearch({ sites, items, issues, answersOf: ({ id }) => texts.get(id) }),
    [sites, items, texts, issues],
  );
  const search = useWorkedOut(preparing);
  return useWorkedOut(useMemo(() => search?.(query), [search, query]));
}
