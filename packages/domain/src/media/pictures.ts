import type { Attachment } from './model';

/** The longest side and JPEG quality of each copy that is made of a picture. */
export const COPIES = {
  full: { side: 4096, quality: 0.9 },
  view: { side: 1600, quality: 0.8 },
  thumbnail: { side: 320, quality: 0.7 },
} as const;

export type Copy = Readonly<{ side: number; quality: number }>;

/** An attachment that is a still picture, with all that showing it and drawing on it need. */
export type Photo = Attachment &
  Required<Pick<Attachment, 'view' | 'thumbnail' | 'width' | 'height'>>;

export function isPhoto(attachment: Attachment): attachment is Photo {
  const { kind, view, thumbnail, width, height } = attachment;
  return kind !== 'video' && Boolean(view && thumbnail && width && height);
}
