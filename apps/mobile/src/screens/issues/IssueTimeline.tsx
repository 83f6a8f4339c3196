import { dateTimeText } from '@emberseal/domain/calendar/dates';
import type { HistoryEvent } from '@emberseal/domain/history/model';
import { Photos, type Issue } from '@emberseal/domain/issues/model';
import { issueCellLabel, issueCellText, issueChangeLines } from '@emberseal/domain/issues/wording';
import { fits } from '@emberseal/domain/schema/validator';

import { useCan, useCommands } from '../../application/commands';
import { useHistory } from '../../application/rows';
import { Button } from '../../components/Button';
import { askText } from '../../components/dialogs';
import type { IconName } from '../../components/Icon';
import { IconDisc } from '../../components/IconDisc';
import { eventTitle } from '../../components/issues/eventTitle';
import { PROGRESS_LOOKS } from '../../components/issues/issueLooks';
import { Loading } from '../../components/Loading';
import { AttachmentsField } from '../../components/media/AttachmentsField';
import { Row } from '../../components/Row';
import { SectionHeading } from '../../components/SectionHeading';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { Tone } from '../../theme/palette';

const LOOKS: Record<string, { icon: IconName; tone?: Tone } | undefined> = {
  'issue.raise': { icon: 'alert-circle-outline', tone: 'bad' },
  'issue.stillPresent': { icon: 'alert-circle-outline', tone: 'bad' },
  'issue.reopen': { icon: 'restore', tone: 'bad' },
  'issue.note': { icon: 'note-text-outline' },
  'issue.evidence': { icon: 'camera-outline' },
  'issue.start': PROGRESS_LOOKS.in_progress,
  'issue.ready': PROGRESS_LOOKS.ready,
  'issue.close': PROGRESS_LOOKS.closed,
};

export function IssueTimeline({ siteId, issue }: Readonly<{ siteId: string; issue: Issue }>) {
  const { run } = useCommands();
  const canNote = useCan('issue.note', siteId);
  const events = useHistory(siteId, issue.itemId ?? issue.id)
    ?.filter(({ issueId, action }) => issueId === issue.id && action.startsWith('issue.'))
    .reverse();

  async function addNote() {
    const note = await askText({
      title: 'Add a note',
      label: 'Note',
      multiline: true,
      confirmLabel: 'Save note',
    });
    if (note) await run('issue.note', siteId, { issueId: issue.id, note });
  }

  return (
    <>
      <SectionHeading
        title="Timeline"
        trailing={
          canNote && <Button variant="text" icon="plus" label="Add note" onPress={addNote} />
        }
      />
      {events ? (
        events.map((event) => <Entry key={event.id} siteId={siteId} event={event} />)
      ) : (
        <Loading />
      )}
    </>
  );
}

function Entry({ siteId, event }: Readonly<{ siteId: string; event: HistoryEvent }>) {
  const { happened } = eventTitle(event);
  const photos = event.detail?.photos;
  return (
    <Row align="flex-start" gap="medium">
      <IconDisc icon="pencil-outline" {...LOOKS[event.action]} />
      <Stack grow gap="tiny">
        <Stack gap="none">
          <Text variant="strong">{happened}</Text>
          <Text variant="small" tone="muted">
            {event.by.name} · {dateTimeText(event.editedAt)}
            {event.arrivedAt === null && ' · not synced yet'}
          </Text>
        </Stack>
        {event.note ? <Text>{event.note}</Text> : null}
        {issueChangeLines(event.changes ?? []).map(({ label, from, to }, index) => (
          <Text key={index} variant="small">
            {label}: {from} → {to}
          </Text>
        ))}
        {event.clashes?.map((clash, index) => (
          <Text key={index} variant="small" tone="muted">
            {issueCellLabel(clash)} from {clash.lost.by.name} was not kept:{' '}
            {issueCellText(clash, clash.lost.value)}
          </Text>
        ))}
        {fits(Photos, photos) && photos.length > 0 && (
          <AttachmentsField scope={siteId} kind="photo" label={happened} value={photos} />
        )}
      </Stack>
    </Row>
  );
}
