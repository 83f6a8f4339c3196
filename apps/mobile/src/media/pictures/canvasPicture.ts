import type { Size } from '@emberseal/domain/plans/model';

import { BlobFile } from '../files/BlobFile';
import type { Picture } from './Picture';

/** A canvas with the pixels drawn over it, on white where they are transparent. */
export function painted(pixels: ImageBitmap, { width, height }: Size) {
  // It is encoded straight away, so a trip through the graphics card would only cost time.
  const brush = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!brush) throw new Error('The browser has no room for a picture of this size.');
  brush.fillStyle = 'white';
  brush.fillRect(0, 0, width, height);
  brush.imageSmoothingQuality = 'medium';
  brush.drawImage(pixels, 0, 0, width, height);
  return brush;
}

export function canvasPicture(pixels: ImageBitmap): Picture<ImageBitmap> {
  return {
    pixels,
    width: pixels.width,
    height: pixels.height,
    async encode(size, quality) {
      const type = 'image/jpeg';
      const blob = await painted(pixels, size).canvas.convertToBlob({ type, quality });
      return { file: new BlobFile(blob), type };
    },
    close: () => pixels.close(),
  };
}
