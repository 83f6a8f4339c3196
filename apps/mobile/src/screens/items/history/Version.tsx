import { dateTimeText } from '@emberseal/domain/calendar/dates';
import { SHARED } from '@emberseal/domain/commands/collections';
import { currentIn, type ItemState } from '@emberseal/domain/history/asAt';
import type { HistoryEvent } from '@emberseal/domain/history/model';

import { useRow } from '../../../application/rows';
import { AnswersView } from '../../../components/forms/AnswersView';
import { PlanExtract } from '../../../components/plans/PlanExtract';
import { Screen } from '../../../components/Screen';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Fingerprint } from './Fingerprint';
import { ItemStateCard } from './ItemStateCard';

const EXTRACT_HEIGHT = 200;

type Props = Readonly<{
  siteId: string;
  event: HistoryEvent;
  state: ItemState;
  /** Shows the record that was then current, even if the event was about another. */
  asAt: boolean;
}>;

/** The item as one event left it, rebuilt from history alone. */
export function Version({ siteId, event, state, asAt }: Props) {
  const record = (!asAt && state.records.get(event.recordId ?? '')) || currentIn(state);
  const template = useRow(SHARED, 'templates', record?.templateId);
  return (
    <Screen
      title={`${state.number} as it was`}
      subtitle={`${event.title} · ${dateTimeText(event.editedAt)}`}
    >
      <Stack role="region" aria-label="The item as it was">
        <ItemStateCard
          siteId={siteId}
          title={`After event ${event.position}`}
          state={state}
          record={record}
        />
        {record && template ? (
          <AnswersView siteId={siteId} template={template} values={record.values} />
        ) : (
          !record && <Text tone="muted">No work had been recorded yet.</Text>
        )}
        {state.pin && <PlanExtract siteId={siteId} pin={state.pin} height={EXTRACT_HEIGHT} />}
        <Fingerprint label="Fingerprint at this event" hash={event.hash} />
      </Stack>
    </Screen>
  );
}
