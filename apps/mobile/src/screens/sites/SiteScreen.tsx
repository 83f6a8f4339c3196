import { useDeferredValue } from 'react';

import { OPEN_ISSUES } from '@emberseal/domain/issues/indexes';

import { useSiteSummary } from '../../application/rows';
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
import { SiteMenu } from './SiteMenu';

export function SiteScreen({ route, navigation }: ScreenProps<'Site'>) {
  const { siteId, tab = 'plans' } = route.params;
  const shown = useDeferredValue(tab);
  const summary = useSiteSummary(siteId);
  if (!summary) return <MissingSite />;
  const { site, tallies } = summary;
  return (
    <Screen
      key={siteId}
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
      {shown === 'plans' && <PlansTab summary={summary} />}
      {shown === 'records' && <RecordsTab siteId={siteId} />}
      {shown === 'inspections' && <InspectionsTab siteId={siteId} />}
      {shown === 'issues' && <IssuesTab siteId={siteId} />}
      {shown === 'documents' && <DocumentsTab site={site} />}
    </Screen>
  );
}

function MissingSite() {
  const { phase } = useSyncState();
  return <NotOnDevice thing="Site" loading={phase === 'syncing'} />;
}
