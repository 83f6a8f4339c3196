import { useState } from 'react';

import type { InviteRequest } from '@emberseal/domain/access/calls';

import { useWorkspace } from '../session';
import { useAccountCall } from './accountCalls';
import { inviteAll } from './inviteAll';

export function useInviting() {
  const call = useAccountCall();
  const { scheduler } = useWorkspace();
  const [progress, setProgress] = useState<{ done: number; total: number; stop: () => void }>();

  async function invite(requests: readonly InviteRequest[]) {
    const stopper = new AbortController();
    const onProgress = (done: number) =>
      setProgress({ done, total: requests.length, stop: () => stopper.abort() });
    onProgress(0);
    // A team made a moment ago has to reach the server before anyone is invited into it.
    await scheduler.nudge();
    const options = { signal: stopper.signal, onProgress };
    const report = await inviteAll(requests, (request) => call('invite', request), options);
    await scheduler.syncNow();
    setProgress(undefined);
    return report;
  }

  return { invite, progress };
}
