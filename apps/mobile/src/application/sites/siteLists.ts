import { SHARED } from '@emberseal/domain/commands/collections';
import { useMemo } from 'react';

import { useRows, useSiteSummaries } from '../rows';
import { useMe } from '../session';

const byName = new Intl.Collator('en-GB', { numeric: true }).compare;

export function useSitesByName() {
  const summaries = useSiteSummaries();
  return useMemo(() => {
    const sorted = [...summaries].sort((a, b) => byName(a.site.name, b.site.name));
    return {
      active: sorted.filter(({ site }) => !site.archived),
      archived: sorted.filter(({ site }) => site.archived),
    };
  }, [summaries]);
}

/** The teams that this person may give a new site to. */
export function useTeamsForNewSite() {
  const { role, teamIds } = useMe();
  return useRows(SHARED, 'teams')
    ?.filter(({ id }) => role === 'admin' || teamIds.includes(id))
    .sort((a, b) => byName(a.name, b.name));
}
