import { sum } from '@emberseal/domain/lists/sumOf';
import { useFocusEffect } from '@react-navigation/native';
import { startTransition, useCallback, useState } from 'react';

import { bytesIn, distinctFiles } from '@emberseal/domain/media/model';

import type { DeviceFiles } from '../../media/files/DeviceFiles';
import { useWorkspace } from '../session';
import { useLongJob } from '../useLongJob';
import { useFollowed, useWatched } from '../watching';

export interface Usage {
  byScope: ReadonlyMap<string, number>;
  used: number;
  free: number;
}

const MEASURE_EVERY_MS = 3000;

async function measure(files: DeviceFiles): Promise<Usage> {
  const byScope = new Map<string, number>();
  for (const scope of await files.scopes()) byScope.set(scope, bytesIn(await files.list(scope)));
  const used = sum([...byScope.values()]);
  return { byScope, used, free: await files.freeBytes() };
}

/** `usage` is undefined while it is being measured, and null if it could not be. */
export function useStorage() {
  const { transfers } = useWorkspace();
  const { choices, queue, downloader } = transfers;
  const { files, lastDownloaded } = transfers.library;
  const [usage, setUsage] = useState<Usage | null>();
  const clearing = useLongJob();
  const held = useFollowed(queue.shelf).flatMap((upload) => upload.files.map(({ file }) => file));

  const refresh = useCallback(
    () =>
      measure(files).then(
        (found) => startTransition(() => setUsage(found)),
        () => setUsage(null),
      ),
    [files],
  );
  useFocusEffect(
    useCallback(() => {
      let measuredAfter = lastDownloaded.get();
      const measuring = setInterval(() => {
        if (measuredAfter !== lastDownloaded.get()) void refresh();
        measuredAfter = lastDownloaded.get();
      }, MEASURE_EVERY_MS);
      void refresh();
      return () => clearInterval(measuring);
    }, [refresh, lastDownloaded]),
  );

  const freeUp = () =>
    clearing.run(async ({ signal, onProgress }) => {
      const scopes = await files.scopes();
      let freed = 0;
      try {
        for (const [done, scope] of scopes.entries()) {
          if (signal.aborted) break;
          onProgress({ done, total: scopes.length });
          freed += await transfers.freeUp(scope);
        }
        return freed;
      } finally {
        downloader.tryAgain();
        await refresh();
      }
    });

  const { subscribe } = choices.shelf;
  return {
    usage,
    unsentBytes: bytesIn(distinctFiles(held)),
    refresh,
    freeUp,
    clearing: clearing.progress,
    stopClearing: clearing.stop,
    videosWaitForWifi: useWatched({ subscribe, get: () => choices.videosWaitForWifi() }),
    setVideosWaitForWifi: (on: boolean) => choices.setVideosWaitForWifi(on),
  };
}
