import { sizeWithin } from '@emberseal/domain/media/scaling';

import { cutTiles } from '../plans/cutTiles';
import { JPEG, withCanvas } from './canvas';
import type { Answer, Bridge, FileFacts, Job, PagePicture } from './jobs';
import { openImage } from './openImage';
import { openPdf } from './openPdf';
import { turned, type OpenFile, type Page } from './pages';
import type { Studio } from './Studio';

const PART_BYTES = 768 * 1024;

async function openFile(facts: FileFacts, bridge: Bridge, studio: Studio): Promise<OpenFile> {
  const { name, type, size } = facts;
  const bytes = new Uint8Array(size);
  for (let start = 0; start < size; start += PART_BYTES) {
    bytes.set(await bridge.readPart(start, Math.min(start + PART_BYTES, size)), start);
  }
  return type === 'application/pdf' ? openPdf(bytes, name) : openImage(bytes, facts, studio);
}

function pictureOf(page: Page, longSide: number, studio: Studio): Promise<PagePicture> {
  const { width, height } = page;
  const size = sizeWithin(page, longSide);
  return withCanvas(size, async (context) => {
    await page.draw(context, new DOMMatrix().scale(size.width / width, size.height / height));
    const uri = await studio.addressOf(await context.canvas.convertToBlob(JPEG));
    return { ...size, uri, storedSize: { width, height } };
  });
}

/** Does jobs where there is a canvas. It keeps only the last file open. */
export class CanvasJobs {
  private last?: { key: string; file: OpenFile };

  async take(job: Job, bridge: Bridge, studio: Studio): Promise<void> {
    await this.answer(job, bridge, studio).then(
      (answer) => bridge.finish(job.id, answer),
      (error: Error) => bridge.fail(job.id, error.message),
    );
  }

  close(): void {
    this.last?.file.close();
    this.last = undefined;
  }

  private async answer(job: Job, bridge: Bridge, studio: Studio): Promise<Answer> {
    if (this.last?.key !== job.file.key) {
      this.close();
      this.last = { key: job.file.key, file: await openFile(job.file, bridge, studio) };
    }
    const { file } = this.last;
    if (job.task === 'count') return file.pages;
    const page = turned(await file.page(job.request.page), job.request.quarterTurns);
    if (job.task === 'picture') return pictureOf(page, job.request.longSide, studio);
    return cutTiles(page, bridge.keepTile, studio.handheld);
  }
}
