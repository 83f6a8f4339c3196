import { Type, type Static } from '@sinclair/typebox';

import { distinctBy } from '../lists/keyBy';
import { sumOf } from '../lists/sumOf';
import { Id, Instant, OneOf, Sha256, Shape, ShortText } from '../schema/primitives';
import { Marks } from './marks';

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
export type FileType = FileRef['type'];

export const Attachment = Shape({
  id: Id,
  kind: OneOf(['photo', 'video', 'document']),
  name: ShortText,
  by: Shape({ id: Id, name: ShortText }),
  at: Instant,
  /** The bytes as they were captured. Nothing ever changes them. */
  original: FileRef,
  /** An upright JPEG of viewing size: of a photo with its markup, or of a video's poster frame. */
  view: Type.Optional(FileRef),
  thumbnail: Type.Optional(FileRef),
  /** Upright and at most 4,096 px a side: the size of a flattened copy, and the grid of its marks. */
  width: Type.Optional(Type.Integer({ minimum: 1 })),
  height: Type.Optional(Type.Integer({ minimum: 1 })),
  seconds: Type.Optional(Type.Number({ minimum: 0 })),
  markup: Type.Optional(
    Shape({
      marks: Marks,
      flattened: FileRef,
      /** The viewing copy and thumbnail without the marks. */
      plain: Shape({ view: FileRef, thumbnail: FileRef }),
    }),
  ),
});
export type Attachment = Static<typeof Attachment>;
export type AttachmentKind = Attachment['kind'];

/** Every file of an attachment, once each. */
export function filesOf({ thumbnail, view, original, markup }: Attachment): FileRef[] {
  const marked = markup ? [markup.plain.thumbnail, markup.plain.view, markup.flattened] : [];
  return distinctFiles([thumbnail, view, ...marked, original].filter((file) => file !== undefined));
}

export function distinctFiles(files: readonly FileRef[]): FileRef[] {
  return distinctBy(files, ({ hash }) => hash);
}

export const bytesIn = (files: readonly FileRef[]) => sumOf(files, ({ bytes }) => bytes);

/** The photo as it was before anyone drew on it. */
export function withoutMarkup({ markup, ...photo }: Attachment): Attachment {
  return { ...photo, ...markup?.plain };
}

/** Rows hold hashes and never keys, so no command can name a file of another site. */
export function fileKey(orgId: string, scope: string, file: Pick<FileRef, 'hash'>): string {
  return `${orgId}/${scope}/${file.hash}`;
}
