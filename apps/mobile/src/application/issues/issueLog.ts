import { useMemo } from 'react';

import { filteredIssues, issueSearch, type IssueFilters } from '@emberseal/domain/issues/log';
import { byId } from '@emberseal/domain/lists/keyBy';

import { useClock } from '../commands';
import { useIndex, useRecordText, useSites } from '../rows';
import { useFound, useTextsByItem } from '../useSearched';
import { useWorkedOut } from '../useWorkedOut';

/** An archived site's issues show only when that site is asked for. */
export function useIssueLog(filters: IssueFilters, query: string) {
  const { siteId, severity, status, assigneeId, overdue } = filters;
  const today = useClock().today();
  const siteRows = useSites();
  const index = useIndex('issues', siteId);
  const searching = query.trim() !== '';
  const texts = useTextsByItem(useRecordText(searching, siteId));

  const sites = useMemo(() => byId(siteRows), [siteRows]);
  const all = useMemo(
    () =>
      index?.filter((entry) =>
        siteId ? entry.siteId === siteId : !sites.get(entry.siteId)?.archived,
      ),
    [index, sites, siteId],
  );
  const filtered = useWorkedOut(
    useMemo(
      () => all && filteredIssues(all, { severity, status, assigneeId, overdue }, today),
      [all, severity, status, assigneeId, overdue, today],
    ),
  );
  const search = useMemo(
    () => filtered && issueSearch(filtered, siteRows, (itemId) => texts?.get(itemId)),
    [filtered, siteRows, texts],
  );
  const found = useFound(search, query) ?? filtered;
  const stillLooking = searching && !texts && found?.length === 0;

  return { all, found: stillLooking ? undefined : found, sites, today };
}
