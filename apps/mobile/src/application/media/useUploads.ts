import { useMemo } from 'react';

import type { FileRef } from '@emberseal/domain/media/model';

import { isDue } from '../../db/Outbox';
import { isPending, waitBefore, type Upload } from '../../sync/files/uploads';
import { useWorkspace } from '../session';
import { useFollowed } from '../watching';

export type UploadState =
  | 'sending'
  | 'queued'
  | 'noStore'
  | 'refused'
  | 'failed'
  | 'noSignal'
  | 'noAccess'
  | 'noWifi'
  | 'retrying';

export interface ListedUpload extends Pick<Upload, 'id' | 'scope' | 'kind'> {
  title: string;
  thumbnail: FileRef | null;
  state: UploadState;
  /** From 0 to 1. */
  progress: number;
}

const FIRST: readonly UploadState[] = ['failed', 'sending'];

const hasFailed = (upload: Upload) => waitBefore(upload, upload.failedAt) === Infinity;

/** Whether any upload has used up its tries, and so waits for someone to press Retry. */
export function useAnyUploadFailed(): boolean {
  const { shelf } = useWorkspace().transfers.queue;
  return useFollowed(
    useMemo(() => {
      const get = () => shelf.get().some((upload) => hasFailed(upload) && isPending(upload));
      return { subscribe: shelf.subscribe, get };
    }, [shelf]),
  );
}

/** The pending uploads, with those under way and those that need the user at the top. */
export function useUploads() {
  const { transfers, store, scheduler, services } = useWorkspace();
  const { queue, uploader } = transfers;
  const pending = useFollowed(queue.shelf).filter(isPending);
  const progress = useFollowed(uploader.progress);
  const activity = useFollowed(scheduler.activity);
  const outbox = useFollowed(store.outbox);
  const refused = new Set(outbox.flatMap((queued) => (isDue(queued) ? [] : queued.id)));

  function stateOf(upload: Upload): UploadState {
    if (progress.has(upload.id)) return 'sending';
    if (upload.files.some((held) => held.commandIds.some((id) => refused.has(id))))
      return 'refused';
    if (activity === 'idle' && uploader.lacksAccess(upload)) return 'noAccess';
    if (!services.mediaStore) return 'noStore';
    if (hasFailed(upload)) return 'failed';
    if (activity === 'offline') return 'noSignal';
    if (uploader.waitsForWifi(upload)) return 'noWifi';
    return upload.failures ? 'retrying' : 'queued';
  }

  const uploads = pending.map((upload): ListedUpload => {
    const { id, scope, kind, thumbnail, thing, label } = upload;
    const title = thing && thing !== label ? `${thing} · ${label}` : label;
    const state = stateOf(upload);
    return { id, scope, kind, thumbnail, title, state, progress: progress.get(id) ?? 0 };
  });
  return {
    uploads: uploads.sort((a, b) => FIRST.indexOf(b.state) - FIRST.indexOf(a.state)),
    discard: (ids: readonly string[]) => transfers.discardUploads(ids),
    retry: (ids: readonly string[]) => Promise.all(ids.map((id) => transfers.retry(id))),
  };
}
