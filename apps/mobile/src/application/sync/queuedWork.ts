import { useMemo } from 'react';

import { subjectKey } from '@emberseal/domain/commands/ordering';
import { groupBy } from '@emberseal/domain/lists/groupBy';
import type { Command } from '@emberseal/domain/sync/wire';

import { isDue, type Queued } from '../../db/Outbox';
import { isChange } from '../../sync/Workspace';
import { useWorkspace } from '../session';
import { useFollowed } from '../watching';
import { strandedTyping } from './strandedTyping';

/** The queued commands on one thing, or a refused command with those that wait with it. */
export interface QueuedWork {
  id: string;
  scope: string;
  site: string;
  title: string;
  refusal: string | undefined;
  commands: readonly [Command, ...Command[]];
  /** Where it is kept, if it is unsaved typing. That is not in the queue, so it has no retry. */
  shelf?: string;
}

function workOf([first, ...rest]: [Queued, ...Queued[]]): QueuedWork {
  const { thing, site } = first.description;
  const changes = new Set([first, ...rest].map(({ description }) => description.change));
  return {
    id: first.id,
    scope: first.command.scope,
    site,
    title: `${thing} · ${[...changes].join(', ')}`,
    refusal: first.refusal,
    commands: [first.command, ...rest.map(({ command }) => command)],
  };
}

function queuedWorkIn(outbox: readonly Queued[]) {
  const due = outbox.filter((queued) => isDue(queued) && isChange(queued));
  const stopped = outbox.filter((queued) => !isDue(queued));
  return {
    pending: [...groupBy(due, ({ command }) => subjectKey(command)).values()].map(workOf),
    refused: [...groupBy(stopped, ({ id, behind }) => behind ?? id).values()].map(workOf),
  };
}

export function useQueuedWork() {
  const outbox = useFollowed(useWorkspace().store.outbox);
  return useMemo(() => queuedWorkIn(outbox), [outbox]);
}

export function useStrandedTyping() {
  const workspace = useWorkspace();
  return useFollowed(useMemo(() => strandedTyping(workspace), [workspace]));
}

/** Resolves to whether the server answered. */
export function useSyncNow(): () => Promise<boolean> {
  const { scheduler } = useWorkspace();
  return async () => {
    await scheduler.syncNow();
    return scheduler.activity.get() !== 'offline';
  };
}
