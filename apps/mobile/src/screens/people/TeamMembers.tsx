import { useMemo, useState } from 'react';

import { ROLE_NAMES, type Team } from '@emberseal/domain/access/model';

import type { Directory } from '../../application/people/directory';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ChoiceSheet } from '../../components/ChoiceSheet';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { SomeOf } from '../../components/SomeOf';
import { NoRows } from './NoRows';
import { useTeamActions } from './useTeamActions';

export function TeamMembers({ directory, team }: Readonly<{ directory: Directory; team: Team }>) {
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
      {members.length === 0 && <NoRows>Nobody is in this team yet.</NoRows>}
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
