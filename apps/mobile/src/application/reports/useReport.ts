import { useEffect, useState } from 'react';

import type { ReportRequest } from '@emberseal/reports/request';
import type { Progress } from '@emberseal/reports/paced';

import { useWorkspace } from '../session';
import { useLongJob } from '../useLongJob';
import { Cancelled, pacing } from './pacing';
import { shareReport, type Shared } from './shareReport';

export type { Shared };

const STARTING: Progress = { message: 'Starting', done: 0, total: 1 };

/** One report at a time, with its progress and how it ended. Leaving the screen cancels it. */
export function useReport(siteId: string) {
  const workspace = useWorkspace();
  const { progress, run, stop, stopAndHide } = useLongJob<Progress>();
  const [shared, setShared] = useState<Shared | null>(null);
  useEffect(() => stop, [stop]);

  const make = (request: ReportRequest) =>
    run(async ({ signal, onProgress }) => {
      setShared(null);
      onProgress(STARTING);
      try {
        setShared(await shareReport(workspace, siteId, request, pacing(signal, onProgress)));
      } catch (error) {
        if (!(error instanceof Cancelled)) throw error;
      }
    });

  return { make, cancel: stopAndHide, progress, shared };
}
