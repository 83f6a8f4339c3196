// pdf.js looks for a page as it loads, so this must come first.
import './pageGlobals.worker';

import { expose } from 'comlink';

import { bytesOf } from './canvas';
import { CanvasJobs } from './CanvasJobs';
import type { Bridge, Job } from './jobs';
import type { Studio } from './Studio';

const jobs = new CanvasJobs();

function take(job: Job, file: Blob, app: Bridge, handheld: boolean) {
  const { keepTile, finish, fail } = app;
  const readPart = (start: number, end: number) => bytesOf(file.slice(start, end));
  const studio: Studio = {
    handheld,
    decode: (image) => createImageBitmap(image),
    // Each lasts as long as this Worker does.
    addressOf: async (jpeg) => URL.createObjectURL(jpeg),
  };
  return jobs.take(job, { readPart, keepTile, finish, fail }, studio);
}

export type CanvasWorker = typeof take;

expose(take);
