import { transfer } from 'comlink';

import { Background } from '../Background';
import { BlobFile } from '../files/BlobFile';
import type { Picture } from './Picture';
import type { PictureWorker } from './picture.worker';

export type Pixels = Background<PictureWorker>;

/** Each picture has a Worker to itself, so closing it frees every pixel at once. */
export async function canvasPicture(source: Blob | ImageBitmap): Promise<Picture<Pixels>> {
  const pixels: Pixels = new Background(
    new Worker(new URL('./picture.worker', window.location.href)),
  );
  const size = await pixels
    .ask(({ open }) => open(source instanceof Blob ? source : transfer(source, [source])))
    .catch((error) => {
      pixels.close();
      throw error;
    });
  return {
    ...size,
    pixels,
    async encode({ width, height }, quality) {
      const type = 'image/jpeg';
      const blob = await pixels.ask(({ encode }) => encode({ width, height }, { type, quality }));
      return { file: new BlobFile(blob), type };
    },
    close: pixels.close,
  };
}
