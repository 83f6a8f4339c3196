import { toByteArray } from 'base64-js';

import { sizeWithin } from '@emberseal/domain/media/scaling';

import { cutTiles } from '../plans/cutTiles';
import { jpegUri, withCanvas } from './canvas';
import type { Answer, Bridge, FileFacts, Job, PagePicture } from './jobs';
import { openImage } from './openImage';
import { openPdf } from './openPdf';
import { turned, type OpenFile, type Page } from './pages';

const PART_BYTES = 768 * 1024;

async function openFile({ name, type, size }: FileFacts, bridge: Bridge): Promise<OpenFile> {
  const bytes = new Uint8Array(size);
  for (let start = 0; start < size; start += PART_BYTES) {
    const part = await bridge.readPart(start, Math.min(start + PART_BYTES, size));
    bytes.set(toByteArray(part), start);
  }
  return type === 'application/pdf' ? openPdf(bytes, name) : openImage(bytes, type, name);
}

function pictureOf(page: Page, longSide: number): Promise<PagePicture> {
  const { width, height } = page;
  const size = sizeWithin(page, longSide);
  return withCanvas(size, async (context) => {
    await page.draw(context, new DOMMatrix().scale(size.width / width, size.height / height));
    return { ...size, uri: jpegUri(context), storedSize: { width, height } };
  });
}

/** Does jobs where there is a canvas. It keeps only the last file open. */
export class CanvasJobs {
  private last?: { key: string; file: OpenFile };

  async take(job: Job, bridge: Bridge): Promise<void> {
    await this.answer(job, bridge).then(
      (answer) => bridge.finish(job.id, answer),
      (error: Error) => bridge.fail(job.id, error.message),
    );
  }

  close(): void {
    this.last?.file.close();
    this.last = undefined;
  }

  private async answer(job: Job, bridge: Bridge): Promise<Answer> {
    if (this.last?.key !== job.file.key) {
      this.close();
      this.last = { key: job.file.key, file: await openFile(job.file, bridge) };
    }
    const { file } = this.last;
    if (job.task === 'count') return file.pages;
    const page = turned(await file.page(job.request.page), job.request.quarterTurns);
    if (job.task === 'picture') return pictureOf(page, job.request.longSide);
    return cutTiles(page, bridge.keepTile);
  }
}
