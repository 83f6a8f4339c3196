import { useState } from 'react';

import type { User } from '@emberseal/domain/access/model';

import type { Directory } from '../../application/people/directory';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ChoiceSheet } from '../../components/ChoiceSheet';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { namedOption } from '../../components/options';
import { SomeOf } from '../../components/SomeOf';
import { useGo } from '../../navigation/useGo';
import { NoRows } from './NoRows';
import { useTeamActions } from './useTeamActions';

type Props = Readonly<{ directory: Directory; person: User }>;

export function PersonTeams({ directory, person }: Props) {
  const go = useGo();
  const { setMember, takeOut } = useTeamActions(directory);
  const [choosing, setChoosing] = useState(false);
  const teams = directory.teams.filter(({ id }) => person.teamIds.includes(id));
  return (
    <Card
      rows
      title="Teams"
      trailing={
        directory.teams.length > 0 && (
          <Button
            variant="text"
            icon="plus"
            label="Add to teams"
            onPress={() => setChoosing(true)}
          />
        )
      }
    >
      {teams.length === 0 && <NoRows>Not in a team yet.</NoRows>}
      <SomeOf list={teams}>
        {(team) => (
          <ListRow
            key={team.id}
            icon="account-group-outline"
            title={team.name}
            onPress={() => go.to('Team', { teamId: team.id })}
            after={
              <IconButton
                icon="close"
                label={`Remove from ${team.name}`}
                onPress={() => takeOut(team, person)}
              />
            }
          />
        )}
      </SomeOf>
      {choosing && (
        <ChoiceSheet
          multiple
          title="Teams"
          options={directory.teams.map(namedOption)}
          selected={person.teamIds}
          onPick={(teamId) => setMember(teamId, person.id, !person.teamIds.includes(teamId))}
          onClose={() => setChoosing(false)}
        />
      )}
    </Card>
  );
}
