import { useMemo, useState } from 'react';

import type { User } from '@emberseal/domain/access/model';
import { sitesReached } from '@emberseal/domain/access/reach';

import type { Directory } from '../../application/people/directory';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ChoiceSheet } from '../../components/ChoiceSheet';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { namedOption } from '../../components/options';
import { SomeOf } from '../../components/SomeOf';
import { useGo } from '../../navigation/useGo';
import { LEVEL_LOOKS } from './looks';
import { Remark } from './Remark';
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
      {teams.length === 0 && <Remark>Not in a team yet.</Remark>}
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

export function PersonSites({ directory: { teams, sites }, person }: Props) {
  const reached = useMemo(() => sitesReached(person, teams, sites), [person, teams, sites]);
  const remark =
    (!person.active && 'None while deactivated.') ||
    (person.role === 'admin' && 'Admins reach every site, whatever their teams.') ||
    (reached.length === 0 && 'None yet. Add them to a team that has access to a site.');
  return (
    <Card rows title="Sites">
      {remark ? (
        <Remark>{remark}</Remark>
      ) : (
        <SomeOf list={reached}>
          {({ site, level, through }) => (
            <ListRow
              key={site.id}
              icon="domain"
              title={site.name}
              subtitle={`Through ${through.map(({ id, name }) => `${name} (${site.teams[id]})`).join(', ')}`}
              trailing={<Badge {...LEVEL_LOOKS[level]} />}
            />
          )}
        </SomeOf>
      )}
    </Card>
  );
}
