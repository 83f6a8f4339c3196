import { useState } from 'react';

import { levelOn } from '@emberseal/domain/access/permissions';
import type { IssueEntry, IssueFilters } from '@emberseal/domain/issues/log';

import { useIssueLog } from '../../application/issues/issueLog';
import { useMe } from '../../application/session';
import { useTicks } from '../../components/useTicks';

/** What the portfolio's log and a site's tab share: the search, and ticking issues to assign. */
export function useLogView(filters: IssueFilters) {
  const me = useMe();
  const [query, setQuery] = useState('');
  const log = useIssueLog(filters, query);
  const ticks = useTicks();
  const writableSites = [...log.sites.values()].filter(
    (site) =>
      (!filters.siteId || site.id === filters.siteId) && levelOn(site.teams, me) === 'write',
  );
  const writableIds = new Set(writableSites.map(({ id }) => id));
  const canAssign = ({ siteId, status }: IssueEntry) =>
    status !== 'closed' && writableIds.has(siteId);
  return { ...log, filters, query, setQuery, ticks, writableSites, canAssign };
}

export type LogView = ReturnType<typeof useLogView>;
