import { useDownloads } from '../application/sync/downloads';
import { useSyncState } from '../application/syncState';
import { EmptyState } from './EmptyState';
import { Loading } from './Loading';
import { Screen } from './Screen';

type Props = Readonly<{
  thing: 'Site' | 'Plan' | 'Item' | 'Record' | 'Inspection' | 'Issue';
  loading?: boolean;
  onBack?: () => void;
}>;

/** Stands in for the screen of anything on a site until its row is there. */
export function NotOnDevice({ thing, loading, onBack }: Props) {
  const { phase } = useSyncState();
  const arriving = useDownloads().some(({ usable }) => !usable) && phase === 'syncing';
  return (
    <Screen title={thing} onBack={onBack}>
      {loading || arriving ? (
        <Loading label={loading ? undefined : 'Downloading'} />
      ) : (
        <EmptyState
          icon="cloud-question-outline"
          tone="neutral"
          title={`This ${thing.toLowerCase()} is not on this device`}
          message="It downloads by itself when you have signal, unless it has been removed or your teams have no access to it."
        />
      )}
    </Screen>
  );
}
