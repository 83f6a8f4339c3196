import { useEffect, useRef, useState } from 'react';

import type { ReportRequest } from '@emberseal/reports/request';
import type { Progress } from '@emberseal/reports/source';

import { useWorkspace } from '../session';
import { Cancelled, pacing } from './pacing';
import { shareReport, type Shared } from './shareReport';

export type { Shared };

const STARTING: Progress = { message: 'Starting', done: 0, total: 1 };

/** One report at a time, with its progress and how it ended. Leaving the screen cancels it. */
export function useReport(siteId: string) {
  const workspace = useWorkspace();
  const [progress, setProgress] = useState<Progress | null>(null);
  const [shared, setShared] = useState<Shared | null>(null);
  const running = useRef<AbortController>(null);
  useEffect(() => () => running.current?.abort(), []);

  async function make(request: ReportRequest) {
    running.current = new AbortController();
    const { signal } = running.current;
    setShared(null);
    setProgress(STARTING);
    try {
      setShared(await shareReport(workspace, siteId, request, pacing(signal, setProgress)));
    } catch (error) {
      if (!(error instanceof Cancelled)) throw error;
    } finally {
      setProgress(null);
    }
  }

  function cancel() {
    running.current?.abort();
    setProgress(null);
  }

  return { make, cancel, progress, shared };
}
