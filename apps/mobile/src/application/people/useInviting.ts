import type { InviteRequest } from '@emberseal/domain/access/calls';

import { useWorkspace } from '../session';
import { useLongJob } from '../useLongJob';
import { useAccountCall } from './accountCalls';
import { inviteAll } from './inviteAll';

export function useInviting() {
  const call = useAccountCall();
  const { scheduler } = useWorkspace();
  const { progress, run, stop } = useLongJob();

  const invite = (requests: readonly InviteRequest[]) =>
    run(async (job) => {
      const onProgress = (done: number) => job.onProgress({ done, total: requests.length });
      onProgress(0);
      // A team made a moment ago has to reach the server before anyone is invited into it.
      await scheduler.nudge();
      const options = { signal: job.signal, onProgress };
      const report = await inviteAll(requests, (request) => call('invite', request), options);
      await scheduler.syncNow();
      return report;
    });

  return { invite, progress: progress && { ...progress, stop } };
}
