import { capitalised } from '@emberseal/domain/text/keyWords';

import type { DraftKind } from '../../application/builder/drafts';
import { EmptyState } from '../EmptyState';
import { Loading } from '../Loading';
import { Screen } from '../Screen';

export function DesignNotOnDevice({
  kind,
  loading,
}: Readonly<{ kind: DraftKind; loading: boolean }>) {
  return (
    <Screen title={`${capitalised(kind)} builder`}>
      {loading ? (
        <Loading />
      ) : (
        <EmptyState
          icon="file-question-outline"
          title={`This ${kind} is not on this device`}
          message="It may have been discarded. A draft begun on another device appears once both have had signal."
        />
      )}
    </Screen>
  );
}
