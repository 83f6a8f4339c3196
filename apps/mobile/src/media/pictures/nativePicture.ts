import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

import type { Size } from '@emberseal/domain/plans/model';

import { cachedFile } from '../files/diskFile';
import type { Picture } from './Picture';

type Decoded = Exclude<Parameters<typeof ImageManipulator.manipulate>[0], string>;

async function rendered(source: Decoded, size?: Size): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  try {
    return await (size ? context.resize(size) : context).renderAsync();
  } finally {
    context.release();
  }
}

/** Android turns transparency black in a JPEG, so what may be `seeThrough` is kept as PNG. */
export async function nativePicture(
  source: Decoded,
  seeThrough = false,
): Promise<Picture<ImageRef>> {
  // On iOS this pass is what turns the pixels upright.
  const pixels = await rendered(source);
  return {
    pixels,
    width: pixels.width,
    height: pixels.height,
    async encode(size, compress) {
      const copy = await rendered(pixels, size);
      const format = seeThrough ? SaveFormat.PNG : SaveFormat.JPEG;
      const { uri } = await copy.saveAsync({ format, compress }).finally(() => copy.release());
      return { file: cachedFile(uri), type: seeThrough ? 'image/png' : 'image/jpeg' };
    },
    close() {
      pixels.release();
      source.release();
    },
  };
}
