import { memo, useDeferredValue } from 'react';

import { OPEN_ISSUES } from '@emberseal/domain/issues/indexes';

import { useSiteSummary, type SiteSummary } from '../../application/rows';
import { useSyncState } from '../../application/syncState';
import { NotOnDevice } from '../../components/NotOnDevice';
import { Screen } from '../../components/Screen';
import { SiteSyncBadge } from '../../components/SyncBadge';
import { Tabs } from '../../components/Tabs';
import type { ScreenProps } from '../../navigation/routes';
import { RecordsTab } from '../items/RecordsTab';
import { InspectionsTab } from '../inspections/InspectionsTab';
import { IssuesTab } from '../issues/IssuesTab';
import { DocumentsTab } from './DocumentsTab';
import { PlansTab } from './PlansTab';
import type { SitesParams } from './routes';
import { SiteMenu } from './SiteMenu';

export function SiteScreen({ route, navigation }: ScreenProps<'Site'>) {
  const { siteId, tab = 'plans' } = route.params;
  const summary = useSiteSummary(siteId);
  const shown = { tab: useDeferredValue(tab), summary: useDeferredValue(summary) };
  if (!summary) return <MissingSite />;
  const { site, tallies } = summary;
  return (
    <Screen
      title={site.name}
      subtitle={site.reference}
      width="wide"
      scroll={false}
      trailing={<SiteSyncBadge summary={summary} />}
      actions={<SiteMenu site={site} />}
      toolbar={
        <Tabs
          value={tab}
          onChange={(next) => navigation.setParams({ tab: next })}
          tabs={[
            { value: 'plans', label: 'Plans' },
            { value: 'records', label: 'Records' },
            { value: 'issues', label: 'Issues', count: tallies[OPEN_ISSUES] },
            { value: 'inspections', label: 'Inspections' },
            { value: 'documents', label: 'Documents' },
          ]}
        />
      }
    >
      <SiteTab key={shown.summary?.site.id} {...shown} />
    </Screen>
  );
}

type TabProps = Readonly<{ tab: SitesParams['Site']['tab']; summary: SiteSummary | null }>;

/** Follows a moment behind the tabs, so that it can be drawn in slices. */
const SiteTab = memo(function SiteTab({ tab, summary }: TabProps) {
  if (!summary) return null;
  const { site } = summary;
  if (tab === 'records') return <RecordsTab siteId={site.id} />;
  if (tab === 'inspections') return <InspectionsTab siteId={site.id} />;
  if (tab === 'issues') return <IssuesTab siteId={site.id} />;
  return tab === 'documents' ? <DocumentsTab site={site} /> : <PlansTab summary={summary} />;
});

function MissingSite() {
  const { phase } = useSyncState();
  return <NotOnDevice thing="Site" loading={phase === 'syncing'} />;
}
