import { useCan } from '../../application/commands';
import { useSyncState } from '../../application/syncState';
import type { Action } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Loading } from '../../components/Loading';
import { useGo } from '../../navigation/useGo';
import { SetUpSteps } from './SetUpSteps';

/** Says that there are no sites only once the server has said so. */
export function NoSites({ create }: Readonly<{ create: Action | false }>) {
  const go = useGo();
  const setsUp = useCan('team.create');
  const { phase, lastSyncAt } = useSyncState();
  if (lastSyncAt !== null) {
    return (
      <EmptyState
        icon="domain"
        title="No sites yet"
        message={
          create
            ? 'A site holds its buildings, their plans and every seal in them.'
            : 'Sites appear here once an administrator gives your team access to them.'
        }
        action={create}
      >
        {setsUp && <SetUpSteps />}
      </EmptyState>
    );
  }
  if (phase === 'syncing' || phase === 'synced') return <Loading label="Fetching your sites" />;
  return (
    <EmptyState
      icon="cloud-download-outline"
      tone="neutral"
      title="Your sites have not arrived yet"
      message="They download by themselves when there is a signal, and then work without one."
      action={{ label: 'Open Sync status', onPress: () => go.to('Sync') }}
    />
  );
}
