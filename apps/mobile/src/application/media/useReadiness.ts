import { dequal } from 'dequal';
import { useMemo } from 'react';

import type { Watchable } from '../../db/Observable';
import { useWorkspace, type Workspace } from '../session';
import { useFollowed, useWatched } from '../watching';
import { readinessOf, scopesFor, type Readiness } from './readiness';

function watchReadiness(workspace: Workspace, siteId: string): Watchable<Readiness> {
  let last: Readiness | undefined;
  return {
    get() {
      const now = readinessOf(workspace, siteId);
      return (last = last && dequal(last, now) ? last : now);
    },
    subscribe(listener) {
      const { downloader } = workspace.transfers;
      const stops = scopesFor(siteId).map((scope) => downloader.watch(scope, listener));
      return () => stops.forEach((stop) => stop());
    },
  };
}

export function useReadiness(siteId: string): Readiness {
  const workspace = useWorkspace();
  return useFollowed(useMemo(() => watchReadiness(workspace, siteId), [workspace, siteId]));
}

export function useKeepOffline(siteId: string) {
  const { choices } = useWorkspace().transfers;
  const { subscribe } = choices.shelf;
  const on = useWatched({ subscribe, get: () => choices.keepsOffline(siteId) });
  return [on, (next: boolean) => choices.setKeepsOffline(siteId, next)] as const;
}
