import { useQueuedWork, useStrandedTyping } from '../../application/sync/queuedWork';
import { useMyConflicts, useSyncState } from '../../application/syncState';
import { EmptyState } from '../../components/EmptyState';
import { UploadList } from '../../components/media/UploadList';
import { Screen } from '../../components/Screen';
import { SectionHeading } from '../../components/SectionHeading';
import { SomeOf } from '../../components/SomeOf';
import { SyncBadge } from '../../components/SyncBadge';
import { ConflictCard } from './ConflictCard';
import { Downloads } from './Downloads';
import { PendingList } from './PendingList';
import { RefusedList } from './RefusedList';
import { SyncSummary } from './SyncSummary';

export function SyncScreen() {
  const { uploads } = useSyncState();
  const { pending, refused: refusedCommands } = useQueuedWork();
  const refused = [...refusedCommands, ...useStrandedTyping()];
  const conflicts = useMyConflicts() ?? [];
  const allSent = uploads + pending.length + refused.length + conflicts.length === 0;

  return (
    <Screen large title="Sync status" trailing={<SyncBadge />}>
      <SyncSummary />
      <RefusedList refused={refused} />
      {conflicts.length > 0 && <SectionHeading title="Conflicts" />}
      <SomeOf list={conflicts}>
        {(conflict) => <ConflictCard key={conflict.id} conflict={conflict} />}
      </SomeOf>
      <PendingList pending={pending} />
      <UploadList />
      <Downloads />
      {allSent && (
        <EmptyState
          icon="cloud-check-outline"
          tone="good"
          title="Nothing waiting to send"
          message="What you save with no signal is listed here until it reaches the office."
        />
      )}
    </Screen>
  );
}
