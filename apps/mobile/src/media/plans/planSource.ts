import { Refusal } from '@emberseal/domain/commands/define';

import { checkFile } from '../capture/checkFile';
import type { PickedFile } from '../LocalFile';
import { DAMAGED } from '../pdf/pages';
import { openPicture } from '../pictures/decoding';

export type PlanSource = PickedFile & Readonly<{ type: string }>;

/** Checks a picked file. Most web views cannot read HEIC, so such a photo is converted first. */
export async function planSource(picked: PickedFile): Promise<PlanSource> {
  const { name, file } = picked;
  const type = await checkFile(picked, 'plan');
  if (type !== 'image/heic') return { name, file, type };
  const picture = await openPicture(file, type).catch((cause) => {
    throw cause instanceof Refusal ? cause : new Error(`“${name}” ${DAMAGED}`, { cause });
  });
  return { name, ...(await picture.encode(picture, 0.95).finally(() => picture.close())) };
}
