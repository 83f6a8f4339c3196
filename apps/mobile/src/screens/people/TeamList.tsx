import type { Team } from '@emberseal/domain/access/model';
import { counted } from '@emberseal/domain/text/counting';

import type { Directory } from '../../application/people/directory';
import { useSearched } from '../../application/useSearched';
import { EmptyState } from '../../components/EmptyState';
import { IconDisc } from '../../components/IconDisc';
import { List } from '../../components/List';
import { ListRow } from '../../components/ListRow';

type Props = Readonly<{
  directory: Directory;
  query: string;
  openId?: string;
  onOpen: (teamId: string) => void;
}>;

const textOf = ({ name }: Team) => name;

export function teamSummary({ membersOf, sites }: Directory, teamId: string): string {
  const granted = sites.filter(({ teams }) => teams[teamId]);
  return `${counted(membersOf(teamId).length, 'member')} · ${counted(granted.length, 'site')}`;
}

export function TeamList({ directory, query, openId, onOpen }: Props) {
  const { teams } = directory;
  return (
    <List
      data={useSearched(teams, textOf, query)}
      criteria={query}
      separator="line"
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <ListRow
          leading={<IconDisc icon="account-group-outline" />}
          title={item.name}
          subtitle={teamSummary(directory, item.id)}
          selected={item.id === openId}
          onPress={() => onOpen(item.id)}
        />
      )}
      empty={
        <EmptyState
          icon="account-group-outline"
          title={teams.length ? 'No team matches' : 'No teams yet'}
          message="People reach sites through their teams. Create one for each crew or client."
        />
      }
    />
  );
}
