import type { FileType } from './model';

export const EXTENSIONS: Record<FileType, string> = {
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'image/webp': 'webp',
  'image/heic': 'heic',
  'video/mp4': 'mp4',
  'video/quicktime': 'mov',
  'video/webm': 'webm',
  'application/pdf': 'pdf',
};

export const isImage = (type: string) => type.startsWith('image/');
export const isVideo = (type: string) => type.startsWith('video/');

/** How much of a file's start `typeOfContent` needs. */
export const HEAD_BYTES = 1024;

const SIGNATURES: [RegExp, FileType][] = [
  [/^\xff\xd8\xff/, 'image/jpeg'],
  [/^\x89PNG\r\n/, 'image/png'],
  [/^RIFF.{4}WEBP/s, 'image/webp'],
  [/^.{4}ftyp(hei[cxms]|hev[cx]|m[is]f1.{4,24}hei[cx])/s, 'image/heic'],
  [/^.{4}(ftypqt|moov|mdat|wide)/s, 'video/quicktime'],
  [/^.{4}ftyp(iso|mp4|avc1|M4V|3g|dash|MSNV|XAVC)/s, 'video/mp4'],
  [/^.E\xdf\xa3.{0,64}webm/s, 'video/webm'],
  [/%PDF-\d/, 'application/pdf'],
];

/** Names and extensions lie, so a file's type is read from its first bytes. */
export function typeOfContent(head: Uint8Array): FileType | null {
  const text = String.fromCharCode(...head.subarray(0, HEAD_BYTES));
  return SIGNATURES.find(([signature]) => signature.test(text))?.[1] ?? null;
}
