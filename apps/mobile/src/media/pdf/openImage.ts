import { LIMITS } from '@emberseal/domain/limits';
import { isCutShort } from '@emberseal/domain/media/cutShort';
import { storedSize } from '@emberseal/domain/plans/tiles';

import { DAMAGED, type OpenFile, type Page } from './pages';

/** An image element knows its size from the header, and decodes nothing until it is drawn. */
export async function openImage(
  bytes: Uint8Array<ArrayBuffer>,
  type: string,
  name: string,
): Promise<OpenFile> {
  if (isCutShort(bytes, type)) throw new Error(`${name} ${DAMAGED}`);
  const content = new Blob([bytes], { type });
  const image = new Image();
  const close = () => URL.revokeObjectURL(image.src);
  const refuse = (problem: string) => {
    close();
    throw new Error(`${name} ${problem}`);
  };

  await new Promise((onload, onerror) =>
    Object.assign(image, { onload, onerror, src: URL.createObjectURL(content) }),
  ).catch(() => refuse(DAMAGED));
  const { naturalWidth: width, naturalHeight: height } = image;
  if (width * height > LIMITS.planMegapixels * 1e6) {
    refuse(`is too large. A plan can be up to ${LIMITS.planMegapixels} megapixels.`);
  }

  const page: Page = {
    ...storedSize({ width, height }),
    async draw(context, transform) {
      context.setTransform(transform);
      context.imageSmoothingQuality = 'high';
      context.drawImage(image, 0, 0, page.width, page.height);
    },
  };
  return { pages: 1, page: async () => page, close };
}
