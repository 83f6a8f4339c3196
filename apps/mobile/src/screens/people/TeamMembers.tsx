import { useMemo } from 'react';

import type { Team } from '@emberseal/domain/access/model';

import type { Directory } from '../../application/people/directory';
import { personOption } from '../../components/options';
import { useGo } from '../../navigation/useGo';
import { Memberships } from './Memberships';
import { useTeamActions } from './useTeamActions';

export function TeamMembers({ directory, team }: Readonly<{ directory: Directory; team: Team }>) {
  const { people, membersOf } = directory;
  const go = useGo();
  const { setMember, takeOut } = useTeamActions(directory);
  const offered = useMemo(() => people.filter(({ active }) => active).map(personOption), [people]);
  return (
    <Memberships
      title="Members"
      icon="account-outline"
      words={{ add: 'Add members', remove: 'Remove', none: 'Nobody is in this team yet.' }}
      joined={membersOf(team.id).map(personOption)}
      offered={offered}
      onOpen={(userId) => go.to('Person', { userId })}
      onSet={(userId, member) => setMember(team.id, userId, member)}
      onRemove={(person) => takeOut(team, person)}
    />
  );
}
