import { attachmentsIn } from '@emberseal/domain/forms/answers';
import type { Issue } from '@emberseal/domain/issues/model';
import { MB } from '@emberseal/domain/limits';
import type { Attachment } from '@emberseal/domain/media/model';

import type { ItemDossier } from '../selection/dossiers';

// The format is described in docs/handover-pack.md.

export const PACK_FORMAT = 1;
export const MANIFEST = 'manifest.json';
export const MANIFEST_HASH = 'manifest.sha256';
export const SITE_DATA = 'data/site.json';
export const ITEM_DATA = 'data/items/';

/** A file is hashed in parts of this size, since a phone can hash only what it holds whole. */
export const PART_BYTES = 16 * MB;

export type ItemData = Pick<ItemDossier, 'item' | 'records' | 'results' | 'issues' | 'events'>;

/** As `sha256sum --check` reads it. */
export const manifestHashLine = (hash: string) => `${hash}  ${MANIFEST}\n`;

export const photosOfIssue = ({ values, evidence }: Issue): Attachment[] => [
  ...(values.photos ?? []),
  ...evidence.flatMap(({ photos }) => photos),
];

/** What a pack holds for an item. Drafts and withdrawn records count only with `everything`. */
export function attachmentsOfItem({ records, results, issues }: ItemData, everything: boolean) {
  const counting = records.filter(
    ({ status, final, deleted }) =>
      everything || !(status === 'draft' || final === 'void' || deleted),
  );
  return [
    ...counting.flatMap(({ values }) => attachmentsIn(values)),
    ...results.flatMap(({ values }) => values.photos ?? []),
    ...issues.flatMap(photosOfIssue),
  ];
}
