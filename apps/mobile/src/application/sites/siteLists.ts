import { SHARED } from '@emberseal/domain/commands/collections';
import { byName, compareText } from '@emberseal/domain/text/compareText';
import { useMemo } from 'react';

import { useRows, useSiteSummaries } from '../rows';
import { useMe } from '../session';

export function useSitesByName() {
  const summaries = useSiteSummaries();
  return useMemo(() => {
    const sorted = [...summaries].sort((a, b) => compareText(a.site.name, b.site.name));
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
    .sort(byName);
}
