import { imageDimensionsFromData } from 'image-dimensions';

import { LIMITS } from '@emberseal/domain/limits';
import { isCutShort } from '@emberseal/domain/media/cutShort';
import { storedSize } from '@emberseal/domain/plans/tiles';

import type { FileFacts } from './jobs';
import { DAMAGED, type OpenFile, type Page } from './pages';
import type { Studio } from './Studio';

export async function openImage(
  bytes: Uint8Array<ArrayBuffer>,
  { type, name }: FileFacts,
  studio: Studio,
): Promise<OpenFile> {
  function refuse(problem: string): never {
    throw new Error(`${name} ${problem}`);
  }

  if (isCutShort(bytes, type)) refuse(DAMAGED);
  const { width = 0, height = 0 } = imageDimensionsFromData(bytes) ?? {};
  if (width * height > LIMITS.planMegapixels * 1e6) {
    refuse(`is too large. A plan can be up to ${LIMITS.planMegapixels} megapixels.`);
  }

  const image = await studio.decode(new Blob([bytes], { type })).catch(() => refuse(DAMAGED));
  const page: Page = {
    ...storedSize(image),
    async draw(context, transform) {
      context.setTransform(transform);
      context.imageSmoothingQuality = 'high';
      context.drawImage(image, 0, 0, page.width, page.height);
    },
  };
  return { pages: 1, page: async () => page, close: () => 'close' in image && image.close() };
}
