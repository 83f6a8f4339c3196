import { proxy } from 'comlink';

import { Background } from '../Background';
import { blobOf } from '../files/BlobFile';
import type { CanvasWorker } from './canvas.worker';
import type { Renderer } from './Renderer';

/** Does a renderer's jobs in a Worker, which starts with the first. Gives the way to end it. */
export function drawInWorker(renderer: Renderer): () => void {
  const { job: latest, bridge } = renderer;
  let worker: Background<CanvasWorker> | undefined;

  function takeJob() {
    const job = latest.get();
    if (!job) return;
    const app = proxy({ ...bridge });
    worker ??= new Background(new Worker(new URL('./canvas.worker', window.location.href)));
    worker
      .ask(async (take) =>
        take(job, await blobOf(renderer.file), app, navigator.maxTouchPoints > 0),
      )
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
