import type { User } from '@emberseal/domain/access/model';

import type { Directory } from '../../application/people/directory';
import { namedOption } from '../../components/options';
import { useGo } from '../../navigation/useGo';
import { Memberships } from './Memberships';
import { useTeamActions } from './useTeamActions';

type Props = Readonly<{ directory: Directory; person: User }>;

export function PersonTeams({ directory, person }: Props) {
  const go = useGo();
  const { setMember, takeOut } = useTeamActions(directory);
  const teams = directory.teams.map(namedOption);
  return (
    <Memberships
      title="Teams"
      icon="account-group-outline"
      words={{ add: 'Add to teams', remove: 'Remove from', none: 'Not in a team yet.' }}
      joined={teams.filter(({ value }) => person.teamIds.includes(value))}
      offered={teams}
      onOpen={(teamId) => go.to('Team', { teamId })}
      onSet={(teamId, member) => setMember(teamId, person.id, member)}
      onRemove={(team) => takeOut(team, person)}
    />
  );
}
