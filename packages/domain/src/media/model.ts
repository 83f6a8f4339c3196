import { Type, type Static } from '@sinclair/typebox';

import { Id, Instant, OneOf, Sha256, Shape, ShortText } from '../schema/primitives';

/** A file, named by its content. */
export const FileRef = Shape({
  hash: Sha256,
  type: OneOf([
    'image/jpeg',
    'image/png',
    'image/webp',
    'image/heic',
    'video/mp4',
    'video/quicktime',
    'video/webm',
    'application/pdf',
  ]),
  bytes: Type.Integer({ minimum: 1 }),
});
export type FileRef = Static<typeof FileRef>;

export const Attachment = Shape({
  id: Id,
  kind: OneOf(['photo', 'video', 'document']),
  name: ShortText,
  by: Shape({ id: Id, name: ShortText }),
  at: Instant,
  original: FileRef,
  /** An upright JPEG of viewing size: of a photo, or of a video's poster frame. */
  view: Type.Optional(FileRef),
  thumbnail: Type.Optional(FileRef),
  width: Type.Optional(Type.Integer({ minimum: 1 })),
  height: Type.Optional(Type.Integer({ minimum: 1 })),
  seconds: Type.Optional(Type.Number({ minimum: 0 })),
});
export type Attachment = Static<typeof Attachment>;

/** Rows hold hashes and never keys, so no command can name a file of another site. */
export function fileKey(orgId: string, scope: string, file: Pick<FileRef, 'hash'>): string {
  return `${orgId}/${scope}/${file.hash}`;
}
