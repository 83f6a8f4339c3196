import { refuse } from '@emberseal/domain/commands/define';
import { LIMITS } from '@emberseal/domain/limits';
import { HEAD_BYTES, isImage, isVideo, typeOfContent } from '@emberseal/domain/media/fileTypes';
import type { FileType } from '@emberseal/domain/media/model';
import { sizeText } from '@emberseal/domain/media/wording';

import type { PickedFile } from '../LocalFile';

const IMAGES = 'JPEG, PNG, HEIC or WebP';
const pdfOrImage = {
  accepts: (type: FileType) => !isVideo(type),
  wording: `a PDF or an image (${IMAGES})`,
};

const USES = {
  photo: { accepts: isImage, wording: `a photo (${IMAGES})` },
  video: { accepts: isVideo, wording: 'a video (MP4, MOV or WebM)' },
  document: pdfOrImage,
  plan: pdfOrImage,
};

/** Gives the file's type from its first bytes, or refuses it by name before any heavy work. */
export async function checkFile(
  { name, file }: PickedFile,
  use: keyof typeof USES,
): Promise<FileType> {
  if (file.size === 0) refuse(`“${name}” is empty.`);
  if (use !== 'video' && file.size > LIMITS.fileBytes) {
    refuse(`“${name}” is too big. A ${use} can be up to ${sizeText(LIMITS.fileBytes)}.`);
  }
  const type = typeOfContent(await file.read(0, HEAD_BYTES));
  const { accepts, wording } = USES[use];
  return type && accepts(type) ? type : refuse(`“${name}” is not ${wording}.`);
}
