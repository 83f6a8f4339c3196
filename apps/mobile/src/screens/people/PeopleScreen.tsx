import { useState } from 'react';

import type { Directory } from '../../application/people/directory';
import { Screen } from '../../components/Screen';
import { SearchBox } from '../../components/SearchBox';
import { SplitView } from '../../components/SplitView';
import { Stack } from '../../components/Stack';
import { Tabs } from '../../components/Tabs';
import { useRowOpener } from '../../components/useRowOpener';
import { useUnhurriedState } from '../../components/useUnhurriedState';
import type { ScreenProps } from '../../navigation/routes';
import { useGo } from '../../navigation/useGo';
import { useIsWide } from '../../theme/useIsWide';
import { InviteSheet } from './InviteSheet';
import { PeopleChips } from './PeopleChips';
import { PeopleList, type PeopleFilter } from './PeopleList';
import { PersonDetail } from './PersonDetail';
import { TeamDetail } from './TeamDetail';
import { TeamList } from './TeamList';
import { useTeamActions } from './useTeamActions';
import { WithDirectory } from './WithDirectory';

const EVERYONE: PeopleFilter = { query: '' };

export function PeopleScreen(props: ScreenProps<'People'>) {
  return (
    <WithDirectory large>
      {(directory) => <UsersAndTeams directory={directory} {...props} />}
    </WithDirectory>
  );
}

type Props = ScreenProps<'People'> & Readonly<{ directory: Directory }>;

function UsersAndTeams({ directory, route, navigation }: Props) {
  const { tab, openId } = route.params ?? {};
  const { people, teams } = directory;
  const onTeams = tab === 'teams';
  const go = useGo();
  const wide = useIsWide();
  const { create } = useTeamActions(directory);
  const [filter, setFilter] = useState(EVERYONE);
  const [inviting, setInviting] = useUnhurriedState<boolean>();
  const narrow = (change: Partial<PeopleFilter>) => setFilter({ ...filter, ...change });
  const [closed, setClosed] = useState(false);
  function close() {
    setClosed(true);
    navigation.setParams({ openId: undefined });
  }
  const open = useRowOpener({
    opened: openId ?? closed,
    first: (onTeams ? teams : people)[0]?.id,
    beside: (id) => navigation.setParams({ openId: id }),
    alone: (id) => (onTeams ? go.to('Team', { teamId: id }) : go.to('Person', { userId: id })),
  });
  const opening = { openId: wide ? openId : undefined, onOpen: open };

  const toolbar = (
    <Stack gap="small">
      <Tabs
        tabs={[
          { value: 'people', label: 'People', count: people.length },
          { value: 'teams', label: 'Teams', count: teams.length },
        ]}
        value={onTeams ? 'teams' : 'people'}
        onChange={(next) => {
          setFilter(EVERYONE);
          navigation.setParams({ tab: next, openId: undefined });
        }}
      />
      {(!onTeams || teams.length > 0) && (
        <SearchBox
          label={onTeams ? 'Search teams' : 'Search people'}
          value={filter.query}
          onChangeText={(query) => narrow({ query })}
        />
      )}
      {!onTeams && <PeopleChips filter={filter} onChange={narrow} />}
    </Stack>
  );

  return (
    <SplitView
      list={
        <Screen
          large
          title="Users & Teams"
          scroll={false}
          toolbar={toolbar}
          mainAction={
            onTeams
              ? { label: 'Create team', icon: 'plus', onPress: () => create(open) }
              : {
                  label: 'Invite people',
                  icon: 'account-plus-outline',
                  onPress: () => setInviting(true),
                }
          }
        >
          {onTeams ? (
            <TeamList directory={directory} query={filter.query} {...opening} />
          ) : (
            <PeopleList
              people={people}
              filter={filter}
              onClear={() => setFilter(EVERYONE)}
              {...opening}
            />
          )}
          {inviting && <InviteSheet teams={teams} onClose={() => setInviting(false)} />}
        </Screen>
      }
      detail={
        openId &&
        (onTeams ? (
          <TeamDetail key={openId} directory={directory} teamId={openId} onClose={close} />
        ) : (
          <PersonDetail key={openId} directory={directory} userId={openId} onClose={close} />
        ))
      }
    />
  );
}
