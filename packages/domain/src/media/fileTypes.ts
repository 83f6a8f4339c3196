import { MB } from '../limits';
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

/** "640 kB", "4.1 MB", "1.2 GB". */
export function sizeText(bytes: number): string {
  const megabytes = bytes / MB;
  if (megabytes >= 1000) return `${(megabytes / 1024).toFixed(1)} GB`;
  if (megabytes < 0.95) return `${Math.ceil(bytes / 1024)} kB`;
  return `${Number(megabytes.toFixed(megabytes < 100 ? 1 : 0))} MB`;
}

/** "0:03", "5:00". */
export function lengthText(seconds: number): string {
  const whole = seconds > 0 ? Math.max(1, Math.round(seconds)) : 0;
  return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, '0')}`;
}

const NAME_CHARACTERS = 100;

/** A name that no file system takes for a path, a device or a hidden file. */
export function safeFileName(name: string): string {
  // Android reads a file's place as a URI, and throws at brackets and carets too.
  const plain = name.replace(/[\p{Cc}\p{Cf}\\/:*?"<>|%#[\]^\s]+/gu, ' ').trim();
  const [, stem = '', extension = ''] = /^(.*?)(\.\w{1,5})?$/.exec(plain) ?? [];
  const short = [...stem].slice(0, NAME_CHARACTERS).join('');
  const trimmed = short.replace(/^[. ]+|[. ]+$/g, '') || 'File';
  return trimmed.replace(/^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i, '$1 file') + extension;
}
