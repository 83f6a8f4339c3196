import { useMemo, useState } from 'react';

import { ROLE_NAMES, type Team } from '@emberseal/domain/access/model';
import { SHARED } from '@emberseal/domain/commands/collections';

import type { Directory } from '../../application/people/directory';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ChoiceSheet } from '../../components/ChoiceSheet';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Menu } from '../../components/Menu';
import { Screen } from '../../components/Screen';
import { SomeOf } from '../../components/SomeOf';
import { UnsentBadge } from '../../components/SyncBadge';
import { Grants } from './Grants';
import { Remark } from './Remark';
import { teamSummary } from './TeamList';
import { useTeamActions } from './useTeamActions';

type Props = Readonly<{ directory: Directory; teamId: string; onClose: () => void }>;

export function TeamDetail({ directory, teamId, onClose }: Props) {
  const { rename, remove } = useTeamActions(directory);
  const team = directory.teams.find(({ id }) => id === teamId);
  if (!team) {
    return (
      <Screen title="Team" onBack={onClose}>
        <EmptyState icon="account-group-outline" title="This team no longer exists" />
      </Screen>
    );
  }
  const pairings = directory.sites.map(({ id, name, reference, archived, teams }) => {
    const note = archived ? 'Archived' : reference;
    return { id, name, note, siteId: id, teamId, level: teams[teamId] };
  });
  return (
    <Screen
      title={team.name}
      subtitle={teamSummary(directory, teamId)}
      onBack={onClose}
      trailing={<UnsentBadge scope={SHARED} collection="teams" id={teamId} />}
      actions={
        <Menu
          title={team.name}
          label="Team actions"
          actions={[
            { label: 'Rename team', icon: 'pencil-outline', onPress: () => rename(team) },
            {
              label: 'Remove team',
              icon: 'trash-can-outline',
              danger: true,
              onPress: () => remove(team, onClose),
            },
          ]}
        />
      }
    >
      <Grants title="Sites" pairings={pairings} empty="This team reaches no sites yet." />
      <Members directory={directory} team={team} />
    </Screen>
  );
}

function Members({ directory, team }: Readonly<{ directory: Directory; team: Team }>) {
  const { people, membersOf } = directory;
  const { setMember, takeOut } = useTeamActions(directory);
  const [choosing, setChoosing] = useState(false);
  const members = membersOf(team.id);
  const memberIds = members.map(({ id }) => id);
  const options = useMemo(
    () =>
      people
        .filter(({ active }) => active)
        .map(({ id, name, email }) => ({ value: id, label: name, description: email })),
    [people],
  );
  return (
    <Card
      rows
      title="Members"
      trailing={
        <Button variant="text" icon="plus" label="Add members" onPress={() => setChoosing(true)} />
      }
    >
      {members.length === 0 && <Remark>Nobody is in this team yet.</Remark>}
      <SomeOf list={members}>
        {(person) => (
          <ListRow
            key={person.id}
            icon="account-outline"
            title={person.name}
            subtitle={`${person.active ? ROLE_NAMES[person.role] : 'Deactivated'} · ${person.email}`}
            after={
              <IconButton
                icon="close"
                label={`Remove ${person.name}`}
                onPress={() => takeOut(team, person)}
              />
            }
          />
        )}
      </SomeOf>
      {choosing && (
        <ChoiceSheet
          multiple
          title="Members"
          options={options}
          selected={memberIds}
          onPick={(userId) => setMember(team.id, userId, !memberIds.includes(userId))}
          onClose={() => setChoosing(false)}
        />
      )}
    </Card>
  );
}
