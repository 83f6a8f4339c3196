import { StyleSheet } from 'react-native';

import { dateText, localDay, timeText } from '@emberseal/domain/calendar/dates';

import { useClock } from '../../application/commands';
import { useSyncNow } from '../../application/sync/queuedWork';
import { useSyncState, type SyncPhase } from '../../application/syncState';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Figure } from '../../components/Figure';
import { notify } from '../../components/notices';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import type { Tone } from '../../theme/palette';

const EXPLANATIONS: Partial<Record<SyncPhase, { tone: Tone; message: string }>> = {
  offline: {
    tone: 'neutral',
    message: 'Keep working. Everything is safe on this device, and syncs when signal returns.',
  },
  updateRequired: {
    tone: 'waiting',
    message: 'This version of Emberseal is too old to sync. Update it: your work is kept.',
  },
  storageFull: {
    tone: 'bad',
    message: 'This device is full, so sync has paused. Free up space: your work is kept.',
  },
  faulty: {
    tone: 'bad',
    message: 'Sync met a problem and will keep trying. Your work is safe on this device.',
  },
};

const plural = (count: number, word: string) => (count === 1 ? word : `${word}s`);

export function SyncSummary() {
  const { phase, changes, uploads, conflicts, lastSyncAt } = useSyncState();
  const syncNow = useSyncNow();
  const today = useClock().today();
  const explanation = EXPLANATIONS[phase];
  const when = (at: number) =>
    `${localDay(at) === today ? 'today' : dateText(at)}, ${timeText(at)}`;

  async function sync() {
    if (!(await syncNow())) notify('There is no connection. Your work is safe on this device.');
  }

  return (
    <>
      <Card>
        <Row align="flex-start">
          <Figure value={changes} label={plural(changes, 'pending\nchange')} />
          <Figure value={uploads} label={plural(uploads, 'pending\nupload')} />
          <Figure value={conflicts} label={plural(conflicts, 'conflict')} />
        </Row>
        <Row wrap>
          <Text variant="small" tone="muted" style={styles.lastSync}>
            {lastSyncAt ? `Last sync ${when(lastSyncAt)}` : 'Not synced yet'}
          </Text>
          <Button icon="sync" label="Sync now" onPress={sync} />
        </Row>
      </Card>
      {explanation && <Banner {...explanation} />}
    </>
  );
}

const styles = StyleSheet.create({ lastSync: { flexGrow: 1 } });
