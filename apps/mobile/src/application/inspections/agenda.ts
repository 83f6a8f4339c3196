import { useMemo } from 'react';

import { levelOn, siteManagers } from '@emberseal/domain/access/permissions';
import type { IndexEntry } from '@emberseal/domain/indexes/registry';
import {
  AGENDA_GROUPS,
  agendaGroupOf,
  inAgendaOrder,
  isAuditNear,
  isPlannedAudit,
  type AgendaGroup,
} from '@emberseal/domain/inspections/agenda';
import { groupBy } from '@emberseal/domain/lists/groupBy';
import type { Site } from '@emberseal/domain/sites/model';
import { byName, compareText } from '@emberseal/domain/text/compareText';

import { useClock } from '../commands';
import { useIndex, useSites } from '../rows';
import { useMe } from '../session';

export type InspectionEntry = IndexEntry<'inspections'>;

export type AgendaRow =
  | { kind: 'heading'; id: AgendaGroup | 'unplanned' }
  | { kind: 'inspection'; id: string; entry: InspectionEntry }
  | { kind: 'unplanned'; id: string; site: Site };

/** The sites on which this person may schedule inspections. */
export function useManagedSites(): Site[] {
  const me = useMe();
  const sites = useSites();
  return useMemo(
    () =>
      sites
        .filter(({ archived }) => !archived)
        .filter(({ teams }) => siteManagers({ role: me.role, level: levelOn(teams, me) }))
        .sort(byName),
    [sites, me],
  );
}

/** One site's inspections, or those of every site in use, with the audits still to be scheduled. */
export function useAgenda(siteId?: string): AgendaRow[] | undefined {
  const { teamIds } = useMe();
  const today = useClock().today();
  const index = useIndex('inspections', siteId);
  const sites = useSites();
  const managed = useManagedSites();

  return useMemo(() => {
    if (!index) return undefined;
    const shown = sites.filter((site) => (siteId ? site.id === siteId : !site.archived));
    const shownIds = new Set(shown.map(({ id }) => id));
    const entries = inAgendaOrder(
      index.filter((entry) => shownIds.has(entry.siteId)),
      teamIds,
    );
    const planned = new Set(entries.filter(isPlannedAudit).map((entry) => entry.siteId));
    const unplanned = managed
      .filter((site) => (siteId ? site.id === siteId : isAuditNear(site, today)))
      .filter((site) => !planned.has(site.id))
      .sort((a, b) => compareText(a.nextAuditDate ?? 'none', b.nextAuditDate ?? 'none'))
      .map((site): AgendaRow => ({ kind: 'unplanned', id: site.id, site }));

    const groups = groupBy(entries, (entry) => agendaGroupOf(entry, today));
    const section = (id: AgendaGroup | 'unplanned', rows: AgendaRow[]): AgendaRow[] =>
      rows.length > 0 ? [{ kind: 'heading', id }, ...rows] : [];
    return AGENDA_GROUPS.flatMap((group) => [
      ...section('unplanned', group === 'finished' ? unplanned : []),
      ...section(
        group,
        (groups.get(group) ?? []).map((entry) => ({ kind: 'inspection', id: entry.id, entry })),
      ),
    ]);
  }, [index, sites, managed, siteId, teamIds, today]);
}
