import { present } from '@emberseal/domain/lists/present';
import { StyleSheet } from 'react-native';

import { dateText, localDay, shortDateText, timeText } from '@emberseal/domain/calendar/dates';
import { SHARED } from '@emberseal/domain/commands/collections';
import { detailOf } from '@emberseal/domain/history/facts';
import type { TimelineEntry } from '@emberseal/domain/history/timeline';
import { concernsText } from '@emberseal/domain/records/evidence';
import { stageOf } from '@emberseal/domain/workflows/stages';

import { useRow } from '../../../application/rows';
import { Badge, type BadgeLook } from '../../../components/Badge';
import { IconDisc } from '../../../components/IconDisc';
import { eventTitle } from '../../../components/issues/eventTitle';
import { ListRow } from '../../../components/ListRow';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { space } from '../../../theme/scale';
import { eventLook } from './eventLook';
import { EventChanges } from './EventChanges';

type Props = Readonly<{
  siteId: string;
  entry: TimelineEntry;
  selected: boolean;
  /** Verification failed at this event. */
  broken: boolean;
  onPress?: () => void;
}>;

export function EventRow({ siteId, entry, selected, broken, onPress }: Props) {
  const { event, lines, photos, losers } = entry;
  const { happened, issueTitle } = eventTitle(event);
  const remarks = [...(issueTitle ? [{ label: issueTitle }] : []), ...useRemarks(entry, broken)];
  const hasMore = event.note || remarks.length + lines.length + photos.length + losers.length > 0;
  return (
    <>
      <ListRow
        title={happened}
        subtitle={`${event.by.name} · ${shortDateText(event.editedAt)}, ${timeText(event.editedAt)}`}
        leading={<IconDisc {...eventLook(event)} />}
        selected={selected}
        chevron={false}
        onPress={onPress}
      />
      {hasMore ? (
        <Stack gap="small" style={styles.more}>
          {event.note ? <Text>“{event.note}”</Text> : null}
          {remarks.length > 0 && (
            <Row wrap>
              {remarks.map((remark) => (
                <Badge key={remark.label} {...remark} />
              ))}
            </Row>
          )}
          {/* A phone's list reuses this row for other events, which must not open in full too. */}
          <EventChanges key={event.id} siteId={siteId} entry={entry} />
        </Stack>
      ) : null}
    </>
  );
}

function useRemarks({ event, state }: TimelineEntry, broken: boolean): BadgeLook[] {
  const { arrivedAt, editedAt } = event;
  const { record, direction, self, warnings = [], filesToCome = 0 } = detailOf(event);
  const workflowId = direction && state?.records.get(event.recordId ?? '')?.workflowId;
  const workflow = useRow(SHARED, 'workflows', workflowId);
  const stages =
    workflow &&
    [record?.from?.stage, record?.to.stage].map((key = '') => stageOf(workflow, key)?.label);
  const overlooked = concernsText(warnings.length, filesToCome);

  const remarks: (BadgeLook | false | null | undefined)[] = [
    broken && { tone: 'bad', icon: 'shield-alert-outline', label: 'Breaks here' },
    stages && { label: stages.join(' → ') },
    self && { tone: 'waiting', icon: 'account-check-outline', label: 'Self-approved' },
    overlooked !== '' && { tone: 'waiting', icon: 'alert-outline', label: `Despite ${overlooked}` },
    arrivedAt === null
      ? { tone: 'waiting', icon: 'cloud-upload-outline', label: 'Not sent yet' }
      : localDay(arrivedAt) !== localDay(editedAt) && {
          icon: 'cloud-check-outline',
          label: `Received ${dateText(arrivedAt)}`,
        },
  ];
  return present(remarks);
}

const styles = StyleSheet.create({
  // In line with the title, past the disc.
  more: {
    paddingLeft: space.page + space.large,
    paddingTop: space.tiny,
    paddingBottom: space.small,
  },
});
