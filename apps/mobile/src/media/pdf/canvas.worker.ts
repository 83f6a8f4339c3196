// pdf.js looks for a page as it loads, so this must come first.
import './pageGlobals.worker';

import { expose } from 'comlink';

import { CanvasJobs } from './CanvasJobs';
import type { Bridge, Job } from './jobs';
import type { Studio } from './Studio';

const jobs = new CanvasJobs();

const take = (job: Job, app: Bridge & Pick<Studio, 'sizeOf'>, handheld: boolean) =>
  jobs.take(job, app, {
    handheld,
    sizeOf: (image) => app.sizeOf(image),
    decode: (image) => createImageBitmap(image),
    // Each lasts as long as this Worker does.
    addressOf: async (jpeg) => URL.createObjectURL(jpeg),
  });

export type CanvasWorker = typeof take;

expose(take);
