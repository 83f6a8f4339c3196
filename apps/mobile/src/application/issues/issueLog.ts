import { useMemo } from 'react';

import {
  filteredIssues,
  issueSearch,
  type IssueEntry,
  type IssueFilters,
} from '@emberseal/domain/issues/log';
import { byId } from '@emberseal/domain/lists/keyBy';
import { textsByItem, type RecordText } from '@emberseal/domain/search/textsByItem';
import type { Site } from '@emberseal/domain/sites/model';

import { idMap } from '../../db/idMap';
import { useClock } from '../commands';
import { useIndex, useRecordText, useSites } from '../rows';
import { useFound } from '../useSearched';
import { useWorkedOut } from '../useWorkedOut';

function* searchingIssues(
  issues: readonly IssueEntry[],
  sites: readonly Site[],
  records: readonly RecordText[],
) {
  const answers = yield* textsByItem(records, idMap());
  return yield* issueSearch(issues, sites, (itemId) => answers.get(itemId));
}

/** An archived site's issues show only when that site is asked for. */
export function useIssueLog(filters: IssueFilters, query: string) {
  const { siteId, severity, status, assigneeId, overdue } = filters;
  const today = useClock().today();
  const siteRows = useSites();
  const index = useIndex('issues', siteId);
  const searching = query.trim() !== '';
  const records = useRecordText(searching, siteId);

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
    () => filtered && searchingIssues(filtered, siteRows, records ?? []),
    [filtered, siteRows, records],
  );
  const found = useFound(search, query) ?? filtered;
  const stillLooking = searching && !records && found?.length === 0;

  return { all, found: stillLooking ? undefined : found, sites, today };
}
