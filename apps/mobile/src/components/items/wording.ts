import type { RecordDigest } from '@emberseal/domain/items/model';

/** "Block A · Level 3", leaving out whatever is not known. */
export const dotted = (...parts: (string | false | null | undefined)[]) =>
  parts.filter(Boolean).join(' · ');

export function digestLine(digest: Pick<RecordDigest, 'location' | 'summary' | 'formName'>) {
  return dotted(digest.location, digest.summary || digest.formName);
}
