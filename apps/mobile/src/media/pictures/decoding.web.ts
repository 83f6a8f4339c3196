import type { FileType } from '@emberseal/domain/media/model';

import { Background } from '../Background';
import { blobOf } from '../files/BlobFile';
import type { LocalFile } from '../LocalFile';
import { canvasPicture } from './canvasPicture';
import type { HeicWorker } from './heic.worker';
import type { Footage } from './Picture';

/** Most browsers cannot read HEIC, so its decoder is bundled. */
function decodeHeic(blob: Blob): Promise<ImageBitmap> {
  const decoder = new Background<HeicWorker>(
    new Worker(new URL('./heic.worker', window.location.href)),
  );
  return decoder.ask((decode) => decode(blob)).finally(decoder.close);
}

export async function openPicture(file: LocalFile, type: FileType) {
  const blob = await blobOf(file, type);
  return canvasPicture(type === 'image/heic' ? await decodeHeic(blob) : blob);
}

/** The very first frame is often black. */
const POSTER_SECONDS = 0.2;

export async function openFootage(file: LocalFile): Promise<Footage> {
  const video = document.createElement('video');
  const next = (event: 'loadedmetadata' | 'seeked') =>
    new Promise((resolve, reject) => {
      video.addEventListener(event, resolve, { once: true });
      video.onerror = () => reject(video.error);
      if (video.error) reject(video.error);
    });
  const seek = (seconds: number) => {
    video.currentTime = seconds;
    return next('seeked');
  };

  video.muted = true;
  video.preload = 'auto';
  video.src = file.uri;
  await next('loadedmetadata');
  // A browser's own recording states no length until it has been wound to its end.
  if (video.duration === Infinity) await seek(Number.MAX_SAFE_INTEGER);
  return {
    seconds: video.duration,
    async poster() {
      await seek(Math.min(POSTER_SECONDS, video.duration / 2));
      return canvasPicture(await createImageBitmap(video));
    },
    close() {
      video.removeAttribute('src');
      video.load();
    },
  };
}
