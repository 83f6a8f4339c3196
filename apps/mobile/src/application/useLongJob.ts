import { startTransition, useCallback, useRef, useState } from 'react';

export interface JobWatcher<Progress> {
  signal: AbortSignal;
  onProgress: (progress: Progress) => void;
}

/** Work that shows its progress and can be stopped. `progress` is undefined between runs. */
export function useLongJob<Progress = { done: number; total: number }>() {
  const [progress, setProgress] = useState<Progress>();
  const running = useRef<AbortController>(undefined);
  const stop = useCallback(() => running.current?.abort(), []);

  async function run<Outcome>(work: (watcher: JobWatcher<Progress>) => Promise<Outcome>) {
    running.current = new AbortController();
    // Putting up a sheet is too much to do within the tap that starts the work.
    const onProgress = (latest: Progress) => startTransition(() => setProgress(latest));
    try {
      return await work({ signal: running.current.signal, onProgress });
    } finally {
      setProgress(undefined);
    }
  }

  function stopAndHide() {
    stop();
    setProgress(undefined);
  }

  return { progress, run, stop, stopAndHide };
}
