import type { Collection } from '../commands/collections';
import type { Attachment, FileRef } from './model';

/** `basics` are plans and thumbnails; `kept` are what "Keep offline" adds. */
export const TIERS = ['basics', 'kept'] as const;
export type Tier = (typeof TIERS)[number];

export interface WantedFile {
  file: FileRef;
  kind: 'plans' | 'photos' | 'documents';
}

/** The collections whose files download by themselves, the most needed first. */
export const WITH_FILES: readonly Collection[] = [
  'organisation',
  'systems',
  'plans',
  'drawings',
  'sites',
  'records',
  'issues',
  'results',
];

const isFile = (value: object): value is FileRef => 'hash' in value && 'bytes' in value;
const isAttachment = (value: object): value is Attachment =>
  'kind' in value && 'original' in value && isFile(Object(value.original));

/** Videos and full-size photos are in neither tier: they download when someone opens them. */
function wantedOf(attachment: Attachment, tier: Tier): WantedFile[] {
  const { thumbnail, view, original, markup } = attachment;
  const isDocument = attachment.kind === 'document';
  const files =
    tier === 'basics' ? [thumbnail] : [view, markup?.plain.view, isDocument ? original : undefined];
  return files.flatMap((file) => (file ? { file, kind: isDocument ? 'documents' : 'photos' } : []));
}

/** The files of a tier that any rows name, at any depth. One outside an attachment is a plan's. */
export function filesWanted(value: unknown, tier: Tier, found: WantedFile[] = []): WantedFile[] {
  if (typeof value !== 'object' || value === null) return found;
  if (isAttachment(value)) found.push(...wantedOf(value, tier));
  else if (!isFile(value)) for (const part of Object.values(value)) filesWanted(part, tier, found);
  else if (tier === 'basics') found.push({ file: value, kind: 'plans' });
  return found;
}
