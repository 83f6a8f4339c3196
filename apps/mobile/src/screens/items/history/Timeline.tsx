import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { localDay } from '@emberseal/domain/calendar/dates';
import type { TimelineEntry } from '@emberseal/domain/history/timeline';

import type { Verification } from '../../../application/items/dossier';
import { List } from '../../../components/List';
import { Text } from '../../../components/Text';
import { useGo } from '../../../navigation/useGo';
import { space } from '../../../theme/scale';
import { EventRow } from './EventRow';
import { Fingerprint } from './Fingerprint';

type Props = Readonly<{
  siteId: string;
  entries: readonly TimelineEntry[];
  verification: Verification;
  selected: TimelineEntry | undefined;
  onOpen: (entry: TimelineEntry) => void;
  header: ReactElement;
}>;

const yearOf = ({ event }: TimelineEntry) => localDay(event.editedAt).slice(0, 4);

export function Timeline({ siteId, entries, verification, selected, onOpen, header }: Props) {
  const go = useGo();
  const brokenAt = verification.outcome === 'broken' ? verification.position : undefined;
  // Where an event is missing, the one after the gap is marked.
  const broken = brokenAt && entries.findLast(({ event }) => event.position >= brokenAt);
  const rows = useMemo(
    () =>
      entries.flatMap((entry, index) => {
        const newer = entries[index - 1];
        return newer && yearOf(newer) === yearOf(entry) ? [entry] : [yearOf(entry), entry];
      }),
    [entries],
  );

  function opener(entry: TimelineEntry) {
    const { issueId } = entry.event;
    if (issueId) return () => go.to('Issue', { siteId, issueId });
    return entry.state ? () => onOpen(entry) : undefined;
  }

  return (
    <List
      data={rows}
      header={header}
      footer={
        verification.outcome === 'verified' ? (
          <Fingerprint label="Latest fingerprint" hash={verification.fingerprint} />
        ) : null
      }
      extraData={[selected, broken]}
      getItemType={(row) => typeof row}
      keyExtractor={(row, index) => (typeof row === 'string' ? `${row}/${index}` : row.event.id)}
      renderItem={({ item: row }) =>
        typeof row === 'string' ? (
          <Text variant="label" tone="muted" heading={2} style={styles.year}>
            {row}
          </Text>
        ) : (
          <EventRow
            siteId={siteId}
            entry={row}
            selected={row === selected}
            broken={row === broken}
            onPress={opener(row)}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  year: { paddingTop: space.small, paddingBottom: space.tiny },
});
