import { SHARED } from '@emberseal/domain/commands/collections';

import type { Directory } from '../../application/people/directory';
import { EmptyState } from '../../components/EmptyState';
import { Menu } from '../../components/Menu';
import { Screen } from '../../components/Screen';
import { UnsentBadge } from '../../components/SyncBadge';
import { Grants } from './Grants';
import { teamSummary } from './TeamList';
import { TeamMembers } from './TeamMembers';
import { useTeamActions } from './useTeamActions';

type Props = Readonly<{ directory: Directory; teamId: string; onClose: () => void }>;

export function TeamDetail({ directory, teamId, onClose }: Props) {
  const { rename, remove } = useTeamActions(directory);
  const team = directory.teams.find(({ id }) => id === teamId);
  if (!team) {
    return (
      <Screen title="Team" onBack={onClose}>
        <EmptyState
          icon="account-group-outline"
          title="This team no longer exists"
          message="Its members and their records are still here. The activity log says who removed it."
        />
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
      <TeamMembers directory={directory} team={team} />
    </Screen>
  );
}
