import { proxy } from 'comlink';

import { Background } from '../Background';
import type { CanvasWorker } from './canvas.worker';
import { sizeOfImage } from './imageElement';
import type { Renderer } from './Renderer';

/** Does a renderer's jobs in a Worker, which starts with the first. Gives the way to end it. */
export function drawInWorker({ job: latest, bridge }: Renderer): () => void {
  let worker: Background<CanvasWorker> | undefined;

  function takeJob() {
    const job = latest.get();
    if (!job) return;
    const app = proxy({ ...bridge, sizeOf: sizeOfImage });
    worker ??= new Background(new Worker(new URL('./canvas.worker', window.location.href)));
    worker
      .ask((take) => take(job, app, navigator.maxTouchPoints > 0))
      .catch((error: Error) => {
        endWorker();
        return bridge.fail(job.id, error.message);
      });
  }

  function endWorker() {
    worker?.close();
    worker = undefined;
  }

  const unsubscribe = latest.subscribe(takeJob);
  takeJob();
  return () => {
    unsubscribe();
    endWorker();
  };
}
