import type { FileType } from '@emberseal/domain/media/model';

import { blobOf } from '../files/BlobFile';
import type { LocalFile } from '../LocalFile';
import { canvasPicture } from './canvasPicture';
import type { Footage } from './Picture';

/** Browsers apply EXIF orientation themselves. Most cannot read HEIC, so its decoder is bundled. */
export async function openPicture(file: LocalFile, type: FileType) {
  const blob = await blobOf(file, type);
  if (type !== 'image/heic') return canvasPicture(await createImageBitmap(blob));
  const { heicTo } = await import('heic-to/csp');
  return canvasPicture(await heicTo({ blob, type: 'bitmap' }));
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
