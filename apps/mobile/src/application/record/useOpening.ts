import { startTransition, useCallback, useEffect, useState } from 'react';

import { StoreClosed } from '../../db/errors';
import { useCan } from '../commands';
import { useSessionDetails, useWorkspace } from '../session';
import { openRecord, templateInUse, type Opening, type RecordRequest } from './openRecord';

/** Opens the request that it is first given. `opening` is undefined while the device is read. */
export function useOpening(first: RecordRequest) {
  const workspace = useWorkspace();
  const mayWrite = useCan('record.edit', first.siteId);
  const [request, setRequest] = useState(first);
  const [opening, setOpening] = useState<Opening>();
  const [failure, setFailure] = useState<{ error: unknown }>();

  useEffect(() => {
    if (!mayWrite) return;
    let live = true;
    openRecord(workspace, request).then(
      (opened) => live && startTransition(() => setOpening(opened)),
      (error) => live && !(error instanceof StoreClosed) && setFailure({ error }),
    );
    return () => {
      live = false;
    };
  }, [workspace, request, mayWrite]);

  const reopen = useCallback(
    (changes?: Partial<RecordRequest>) =>
      startTransition(() => setRequest((was) => ({ ...was, ...changes }))),
    [],
  );

  // A link followed straight after signing in is opened before its forms have arrived.
  const downloaded = useSessionDetails().lastSyncAt !== null;
  const [early, setEarly] = useState(!downloaded);
  if (early && downloaded) {
    setEarly(false);
    if (typeof opening !== 'object') setRequest({ ...request, intent: first.intent });
  }

  const read = () => startTransition(() => setOpening('read'));

  if (failure) throw failure.error;
  return { opening: mayWrite ? opening : 'read', reopen, read } as const;
}

export function useTemplateLoader() {
  const workspace = useWorkspace();
  return (formId: string) => templateInUse(workspace, formId);
}
