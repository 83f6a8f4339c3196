import type { Mark } from '@emberseal/domain/media/marks';
import { withoutMarkup, type Attachment } from '@emberseal/domain/media/model';
import { COPIES, type Photo } from '@emberseal/domain/media/pictures';
import { sizeWithin } from '@emberseal/domain/media/scaling';

import { openPicture } from '../../media/pictures/decoding';
import type { Picture } from '../../media/pictures/Picture';
import type { useFlattener } from '../../media/pictures/useFlattener';
import { hold, type Destination } from './attach';
import { storeCopy } from './storeCopy';

type Flatten = ReturnType<typeof useFlattener>['flatten'];

/** A device that runs out of memory at full size may manage a smaller one. */
const SIDES_TO_TRY = [COPIES.full.side, COPIES.full.side / 2];

/** Marks only add detail, so a copy that compresses to much less than its photo has lost it. */
const LEAST_DETAIL = 0.6;

async function detailIn(picture: Picture): Promise<number> {
  const { side, quality } = COPIES.thumbnail;
  const { file } = await picture.encode(sizeWithin(picture, side), quality);
  file.release();
  return file.size;
}

/** Always flattens from the original, so saving again and again loses no quality and no size. */
export async function markUp(
  to: Destination,
  photo: Photo,
  marks: Mark[],
  flatten: Flatten,
): Promise<Attachment> {
  if (marks.length === 0) return withoutMarkup(photo);
  const { workspace, scope } = to;
  const plain = photo.markup?.plain ?? { view: photo.view, thumbnail: photo.thumbnail };
  // Opened as opaque, so that it is measured as a JPEG, like its flattened copy.
  const type = photo.original.type === 'image/png' ? 'image/jpeg' : photo.original.type;
  const original = await workspace.transfers.library.using(scope, photo.original, (file) =>
    openPicture(file, type),
  );

  try {
    for (const side of SIDES_TO_TRY) {
      const size = sizeWithin(photo, side);
      const flat = await flatten(original, marks, photo, size).catch(() => null);
      try {
        if (!flat || (await detailIn(flat)) < LEAST_DETAIL * (await detailIn(original))) continue;
        const exact = { ...flat, ...size };
        const flattened = await storeCopy(workspace, scope, exact, COPIES.full);
        const view = await storeCopy(workspace, scope, exact, COPIES.view);
        const thumbnail = await storeCopy(workspace, scope, exact, COPIES.thumbnail);
        return await hold(to, { ...photo, view, thumbnail, markup: { marks, flattened, plain } });
      } finally {
        flat?.close();
      }
    }
  } finally {
    original.close();
  }
  throw new Error('The marked-up copy could not be made. Your photo and marks are still here.');
}
