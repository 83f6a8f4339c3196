import { EmptyState } from '../EmptyState';
import { Loading } from '../Loading';
import { Screen } from '../Screen';

type Props = Readonly<{ thing: 'Inspection' | 'Issue'; loading: boolean }>;

/** Stands in for an inspection's or issue's screen until its row is there. */
export function NotOnDevice({ thing, loading }: Props) {
  return (
    <Screen title={thing}>
      {loading ? (
        <Loading />
      ) : (
        <EmptyState
          icon="cloud-question-outline"
          tone="neutral"
          title={`This ${thing.toLowerCase()} is not on this device`}
          message="Either it has not downloaded yet, or your teams have no access to its site."
        />
      )}
    </Screen>
  );
}
