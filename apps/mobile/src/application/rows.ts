import { useDeferredValue, useMemo } from 'react';

import { SHARED, type Collection, type Rows } from '@emberseal/domain/commands/collections';
import type { HistoryEvent } from '@emberseal/domain/history/model';
import type { IndexEntry, IndexName } from '@emberseal/domain/indexes/registry';
import { ORGANISATION } from '@emberseal/domain/organisation/model';

import { Observable, type Watchable } from '../db/Observable';
import type { SiteSummary } from '../db/summaries';
import { useWorkspace } from './session';
import { useFollowed } from './watching';

export type { SiteSummary };

const NO_ROW = new Observable(null);
const NOT_READ = new Observable(undefined);

// Each of these gives undefined while it loads from the device. Unsent changes are included.

/** One row, reading only its page. Null where there is none, or it has not been downloaded yet. */
export function useRow<C extends Collection>(
  scope: string,
  collection: C,
  id: string | null | undefined,
): Rows[C] | null | undefined {
  const { view } = useWorkspace().store;
  const query = useMemo<Watchable<Rows[C] | null | undefined>>(
    () => (id ? view.row(scope, collection, id) : NO_ROW),
    [view, scope, collection, id],
  );
  return useFollowed(query);
}

/** A whole collection of one scope, unsorted. Rows that did not change keep their identity. */
export function useRows<C extends Collection>(
  scope: string,
  collection: C,
): readonly Rows[C][] | undefined {
  const { view } = useWorkspace().store;
  return useFollowed(useMemo(() => view.rows(scope, collection), [view, scope, collection]));
}

/** Of every site, unless one is named. */
export function useIndex<N extends IndexName>(
  name: N,
  siteId?: string,
): readonly IndexEntry<N>[] | undefined {
  const { view } = useWorkspace().store;
  return useFollowed(useMemo(() => view.index(name, siteId), [view, name, siteId]));
}

/** The text of records is large, so it is read only once a search's first key has shown. */
export function useRecordText(wanted: boolean, siteId?: string) {
  const searching = useDeferredValue(wanted);
  const { view } = useWorkspace().store;
  return useFollowed(
    useMemo<Watchable<readonly IndexEntry<'recordText'>[] | undefined>>(
      () => (searching ? view.index('recordText', siteId) : NOT_READ),
      [view, searching, siteId],
    ),
  );
}

export function useHistory(scope: string, subjectId: string): readonly HistoryEvent[] | undefined {
  const { view } = useWorkspace().store;
  return useFollowed(useMemo(() => view.history(scope, subjectId), [view, scope, subjectId]));
}

export const useOrganisation = () => useRow(SHARED, ...ORGANISATION);

export const useSites = () => useFollowed(useWorkspace().store.view.sites);

/** Every site that the user reaches, with its tallies. Known from start-up, so never loading. */
export function useSiteSummaries(): readonly SiteSummary[] {
  return useFollowed(useWorkspace().store.view.summaries);
}

/** For adding up every site's tallies, which a save's own redraw must not wait for. */
export const useLaggingSummaries = () => useDeferredValue(useSiteSummaries());

export function useSiteSummary(siteId: string): SiteSummary | null {
  const { view } = useWorkspace().store;
  return useFollowed(useMemo(() => view.summary(siteId), [view, siteId]));
}
