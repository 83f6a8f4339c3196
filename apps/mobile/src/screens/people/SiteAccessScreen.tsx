import { counted } from '@emberseal/domain/text/counting';

import type { Directory } from '../../application/people/directory';
import { Banner } from '../../components/Banner';
import { NotOnDevice } from '../../components/NotOnDevice';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';
import { useGo } from '../../navigation/useGo';
import { Grants } from './Grants';
import { SitePeople } from './SitePeople';
import { WithDirectory } from './WithDirectory';

export function SiteAccessScreen({ route }: ScreenProps<'SiteAccess'>) {
  return (
    <WithDirectory>
      {(directory) => <SiteAccess directory={directory} siteId={route.params.siteId} />}
    </WithDirectory>
  );
}

function SiteAccess({ directory, siteId }: Readonly<{ directory: Directory; siteId: string }>) {
  const go = useGo();
  const site = directory.sites.find(({ id }) => id === siteId);
  if (!site) return <NotOnDevice thing="Site" />;
  const pairings = directory.teams.map(({ id, name }) => {
    const note = counted(directory.membersOf(id).length, 'member');
    return { id, name, note, siteId, teamId: id, level: site.teams[id] };
  });
  const empty =
    pairings.length > 0
      ? 'Only admins reach this site so far.'
      : 'Access is given to teams, and there are none yet. Choose Manage teams to create one.';
  return (
    <Screen title="Site access" subtitle={site.name}>
      <Grants title="Teams" pairings={pairings} empty={empty} />
      <Banner
        message="Admins reach every site. Someone in two teams gets the higher level."
        action={{ label: 'Manage teams', onPress: () => go.to('People', { tab: 'teams' }) }}
      />
      <SitePeople site={site} people={directory.people} />
    </Screen>
  );
}
