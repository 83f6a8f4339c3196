import { memo, useMemo, useState } from 'react';

import { dateTimeText } from '@emberseal/domain/calendar/dates';
import { SHARED } from '@emberseal/domain/commands/collections';
import type { HistoryEvent } from '@emberseal/domain/history/model';
import { counted } from '@emberseal/domain/text/counting';

import { useSearched } from '../../application/useSearched';
import { useRows } from '../../application/rows';
import { ChipRow } from '../../components/ChipRow';
import { EmptyState } from '../../components/EmptyState';
import { FilterChip } from '../../components/FilterChip';
import { IconDisc } from '../../components/IconDisc';
import { List } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { Loading } from '../../components/Loading';
import { Screen } from '../../components/Screen';
import { SearchBox } from '../../components/SearchBox';
import { Text } from '../../components/Text';

/** Each value is the first part of an event's action. */
const KINDS = [
  { value: 'account', label: 'People and roles', icon: 'account-outline' },
  { value: 'team', label: 'Teams', icon: 'account-group-outline' },
  { value: 'access', label: 'Site access', icon: 'key-outline' },
  { value: 'form', label: 'Forms', icon: 'form-select' },
  { value: 'list', label: 'Shared lists', icon: 'format-list-bulleted' },
  { value: 'workflow', label: 'Workflows', icon: 'sitemap-outline' },
  { value: 'system', label: 'Tested systems', icon: 'book-check-outline' },
  { value: 'defect', label: 'Defect library', icon: 'book-alert-outline' },
  { value: 'organisation', label: 'Organisation', icon: 'cog-outline' },
] as const;

const kindOf = ({ action }: HistoryEvent) =>
  KINDS.find(({ value }) => action.startsWith(`${value}.`));
const textOf = ({ title, note = '', by }: HistoryEvent) => `${title} ${note} ${by.name}`;

export function ActivityScreen() {
  const events = useRows(SHARED, 'activity');
  const [query, setQuery] = useState('');
  const [kind, setKind] = useState<string>();
  const newestFirst = useMemo(
    () =>
      (events ?? [])
        .filter((event) => !kind || kindOf(event)?.value === kind)
        .sort((a, b) => b.position - a.position),
    [events, kind],
  );
  const found = useSearched(newestFirst, textOf, query);
  return (
    <Screen
      large
      title="Activity log"
      subtitle={events && counted(found.length, 'change')}
      scroll={false}
      toolbar={
        <>
          <SearchBox label="Search activity" value={query} onChangeText={setQuery} />
          <ChipRow>
            <FilterChip label="Kind" options={KINDS} value={kind} onChange={setKind} />
          </ChipRow>
        </>
      }
    >
      {events?.length ? (
        <List
          data={found}
          separator="line"
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <ActivityRow event={item} />}
          empty={
            <EmptyState
              icon="history"
              title="No change matches"
              message="Try the name of a person, team, site or form."
            />
          }
        />
      ) : (
        <Loading />
      )}
    </Screen>
  );
}

const ActivityRow = memo(function ActivityRow({ event }: Readonly<{ event: HistoryEvent }>) {
  const { title, note, by, arrivedAt } = event;
  return (
    <ListRow
      leading={<IconDisc icon={kindOf(event)?.icon ?? 'history'} />}
      title={title}
      subtitle={`${by.name} · ${arrivedAt === null ? 'Waiting to sync' : dateTimeText(arrivedAt)}`}
    >
      {note ? <Text variant="small">{note}</Text> : null}
    </ListRow>
  );
});
