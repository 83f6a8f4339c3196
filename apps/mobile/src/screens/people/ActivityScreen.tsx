import { memo, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { dateText, timeText } from '@emberseal/domain/calendar/dates';
import { SHARED } from '@emberseal/domain/commands/collections';
import type { HistoryEvent } from '@emberseal/domain/history/model';
import { counted } from '@emberseal/domain/text/counting';
import { dotted } from '@emberseal/domain/text/dotted';

import { useSearched } from '../../application/useSearched';
import { useRows } from '../../application/rows';
import { ChipRow } from '../../components/ChipRow';
import { EmptyState } from '../../components/EmptyState';
import { FilterChip } from '../../components/FilterChip';
import { IconDisc } from '../../components/IconDisc';
import { List } from '../../components/List';
import { Loading } from '../../components/Loading';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { SearchBox } from '../../components/SearchBox';
import { SectionHeading } from '../../components/SectionHeading';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { space } from '../../theme/scale';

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
const dayOf = (event?: HistoryEvent) =>
  event && (event.arrivedAt === null ? 'Waiting to sync' : dateText(event.arrivedAt));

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
          criteria={[query, kind]}
          keyExtractor={({ id }) => id}
          renderItem={({ item, index }) => (
            <ActivityRow event={item} startsDay={dayOf(item) !== dayOf(found[index - 1])} />
          )}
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

type RowProps = Readonly<{ event: HistoryEvent; startsDay: boolean }>;

const ActivityRow = memo(function ActivityRow({ event, startsDay }: RowProps) {
  const { title, note, by, arrivedAt } = event;
  return (
    <Stack style={styles.entry}>
      {startsDay && <SectionHeading title={dayOf(event) ?? ''} />}
      <Row gap="medium" align="flex-start">
        <IconDisc icon={kindOf(event)?.icon ?? 'history'} />
        <Stack grow gap="none">
          <Text>{title}</Text>
          <Text variant="small" tone="muted">
            {dotted(by.name, arrivedAt !== null && timeText(arrivedAt), note)}
          </Text>
        </Stack>
      </Row>
    </Stack>
  );
});

const styles = StyleSheet.create({ entry: { paddingVertical: space.small } });
