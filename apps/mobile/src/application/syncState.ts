import { useMemo } from 'react';

import { addressKey, type Address } from '@emberseal/domain/commands/collections';
import { subjectKey } from '@emberseal/domain/commands/ordering';
import { groupBy } from '@emberseal/domain/lists/groupBy';
import { oncePer } from '@emberseal/domain/lists/oncePer';

import { isDue, type Queued } from '../db/Outbox';
import type { Activity } from '../sync/Scheduler';
import { countChanges } from '../sync/Workspace';
import { useAnyUploadFailed } from './media/useUploads';
import { useIndex } from './rows';
import { useMe, useSessionDetails, useWorkspace } from './session';
import { useStrandedTyping } from './sync/queuedWork';
import { useFollowed, useWatched } from './watching';

export type SyncPhase = Exclude<Activity, 'idle'> | 'attention' | 'pending' | 'synced';

interface Counts {
  changes: number;
  uploads: number;
  refused: number;
  conflicts: number;
  uploadFailed: boolean;
}

function syncPhase(activity: Activity, counts: Counts): SyncPhase {
  if (activity !== 'idle') return activity;
  if (counts.refused || counts.conflicts || counts.uploadFailed) return 'attention';
  return counts.changes || counts.uploads ? 'pending' : 'synced';
}

interface Tally {
  changes: number;
  refused: number;
}

const tallyOf = (outbox: readonly Queued[]): Tally => ({
  changes: countChanges(outbox.filter(isDue)),
  refused: outbox.filter(({ refusal }) => refusal).length,
});

// Worked out once for each state of the outbox, however many badges ask.
const overall = oncePer(tallyOf);
const bySite = oncePer((outbox: readonly Queued[]) =>
  groupBy(outbox, ({ command }) => command.scope),
);
const bySubject = oncePer((outbox: readonly Queued[]) =>
  groupBy(outbox, ({ command }) => subjectKey(command)),
);

export function useMyConflicts() {
  const { id } = useMe();
  const conflicts = useIndex('conflicts');
  return useMemo(() => conflicts?.filter(({ userIds }) => userIds.includes(id)), [conflicts, id]);
}

/** `lastSyncAt` is null until the first download has finished. */
export function useSyncState() {
  const { scheduler, store, transfers } = useWorkspace();
  const activity = useWatched(scheduler.activity);
  const { lastSyncAt } = useSessionDetails();
  const { changes, refused } = overall(useFollowed(store.outbox));
  const counts = {
    changes,
    refused: refused + useStrandedTyping().length,
    uploads: useWatched(transfers.pendingCount),
    conflicts: useMyConflicts()?.length ?? 0,
    uploadFailed: useAnyUploadFailed(),
  };
  return { ...counts, phase: syncPhase(activity, counts), lastSyncAt };
}

/** For jobs that need the server, so that they can say so before anyone starts on one. */
export function useIsOffline(): boolean {
  return useWatched(useWorkspace().scheduler.activity) === 'offline';
}

export function useSiteChanges(siteId: string): Tally {
  return tallyOf(bySite(useFollowed(useWorkspace().store.outbox)).get(siteId) ?? []);
}

/** Whether one thing, such as an item, has changes that the server has not applied. */
export function useUnsentChange({ scope, collection, id }: Address): 'pending' | 'refused' | null {
  const { outbox } = useWorkspace().store;
  const source = useMemo(() => {
    const get = () => {
      const queued = bySubject(outbox.get()).get(addressKey({ scope, collection, id }));
      if (!queued) return null;
      return queued.every(isDue) ? 'pending' : 'refused';
    };
    return { subscribe: outbox.subscribe, get };
  }, [outbox, scope, collection, id]);
  return useFollowed(source);
}
