import { memo, useMemo } from 'react';

import { ROLE_NAMES, type Role, type User } from '@emberseal/domain/access/model';
import { personStatus, type PersonStatus } from '@emberseal/domain/access/people';

import { useClock } from '../../application/commands';
import { useSearched } from '../../application/useSearched';
import { Badge } from '../../components/Badge';
import { EmptyState } from '../../components/EmptyState';
import type { IconName } from '../../components/Icon';
import { IconDisc } from '../../components/IconDisc';
import { List } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { Row } from '../../components/Row';
import { useIsWide } from '../../theme/useIsWide';
import { STATUS_LOOKS } from './looks';

export type PeopleFilter = Readonly<{ query: string; role?: Role; status?: PersonStatus }>;

type Opening = Readonly<{ onOpen: (userId: string) => void }>;
type Props = Opening &
  Readonly<{ people: readonly User[]; filter: PeopleFilter; openId?: string; onClear: () => void }>;

const ROLE_ICONS: Record<Role, IconName> = {
  admin: 'shield-account-outline',
  manager: 'account-tie-outline',
  inspector: 'account-hard-hat-outline',
  viewer: 'account-eye-outline',
};

const textOf = ({ name, email }: User) => `${name} ${email}`;

export function PeopleList({ people, filter, openId, onOpen, onClear }: Props) {
  const { query, role, status } = filter;
  const clock = useClock();
  const found = useSearched(people, textOf, query);
  const shown = useMemo(() => {
    const now = clock.now();
    return found
      .filter((person) => !role || person.role === role)
      .filter((person) => !status || personStatus(person, now) === status);
  }, [found, role, status, clock]);
  return (
    <List
      data={shown}
      criteria={filter}
      extraData={openId}
      separator="line"
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <PersonRow person={item} selected={item.id === openId} onOpen={onOpen} />
      )}
      empty={
        <EmptyState
          icon="account-search-outline"
          title="Nobody matches"
          message="Search by name or e-mail address."
          action={{ label: 'Show everyone', onPress: onClear }}
        />
      }
    />
  );
}

type RowProps = Opening & Readonly<{ person: User; selected: boolean }>;

const PersonRow = memo(function PersonRow({ person, selected, onOpen }: RowProps) {
  const wide = useIsWide();
  const status = personStatus(person, useClock().now());
  const seesNothing = person.active && person.role !== 'admin' && person.teamIds.length === 0;
  const badges = (status !== 'active' || seesNothing) && (
    <>
      {seesNothing && <Badge tone="waiting" icon="alert-outline" label="No team" />}
      {status !== 'active' && <Badge {...STATUS_LOOKS[status]} />}
    </>
  );
  return (
    <ListRow
      brief
      leading={
        <IconDisc icon={ROLE_ICONS[person.role]} tone={person.active ? 'accent' : 'neutral'} />
      }
      title={person.name}
      subtitle={`${ROLE_NAMES[person.role]} · ${person.email}`}
      trailing={wide && badges}
      chevron
      selected={selected}
      onPress={() => onOpen(person.id)}
    >
      {!wide && badges && <Row wrap>{badges}</Row>}
    </ListRow>
  );
});
