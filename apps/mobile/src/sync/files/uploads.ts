import { MINUTE } from '@emberseal/domain/calendar/dates';
import type { AttachmentKind, FileRef } from '@emberseal/domain/media/model';

export const UPLOADS_SHELF = 'uploads';

/** Files that count as one pending upload: an attachment's copies, or a drawing's tiles. */
export interface FileGroup {
  /** The id of the attachment or drawing. */
  id: string;
  scope: string;
  kind: AttachmentKind | 'plan';
  label: string;
  thumbnail: FileRef | null;
  files: readonly FileRef[];
}

export interface HeldFile {
  file: FileRef;
  /** Each of these told the server to await the file, and is owed a confirmation once applied. */
  commandIds: string[];
  sent: boolean;
}

/** A group as it is stored. A file leaves it only once it is confirmed, or named by nothing. */
export interface Upload extends Omit<FileGroup, 'files'> {
  groupId: string;
  files: HeldFile[];
  /** What it was saved on, such as "K7-0143". */
  thing: string;
  heldAt: number;
  failures: number;
  failedAt: number;
}

const RETRY_MS = [30_000, 2 * MINUTE, 10 * MINUTE];

export const isClaimed = ({ commandIds }: HeldFile) => commandIds.length > 0;

/** Until a saved command names it, a file belongs to a draft and is not uploaded. */
export const isPending = (upload: Upload) => upload.files.some(isClaimed);

/** Milliseconds until its next try: Infinity once it has failed and waits for Retry. */
export function waitBefore({ failures, failedAt }: Upload, now: number): number {
  if (failures === 0) return 0;
  const wait = RETRY_MS[failures - 1];
  if (wait === undefined) return Infinity;
  // A clock that was put back must not put the try off.
  return now < failedAt ? 0 : Math.max(0, failedAt + wait - now);
}

export function hashesHeld(uploads: readonly Upload[], scope: string): Set<string> {
  const files = uploads.flatMap((upload) => (upload.scope === scope ? upload.files : []));
  return new Set(files.map(({ file }) => file.hash));
}

/** The upload with some of its files changed. One changed to null leaves it. */
export function withFiles(upload: Upload, change: (held: HeldFile) => HeldFile | null): Upload {
  return { ...upload, files: upload.files.flatMap((held) => change(held) ?? []) };
}

export const freedOf = (held: HeldFile, commandIds: readonly string[]): HeldFile => ({
  ...held,
  commandIds: held.commandIds.filter((id) => !commandIds.includes(id)),
});
