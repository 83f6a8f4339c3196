import { Type, type Static } from '@sinclair/typebox';

import { attachmentsIn } from '@emberseal/domain/forms/answers';
import type { Issue } from '@emberseal/domain/issues/model';
import { MB } from '@emberseal/domain/limits';
import { FileRef, type Attachment } from '@emberseal/domain/media/model';
import { Sha256 } from '@emberseal/domain/schema/primitives';

import type { ItemDossier } from '../selection/dossiers';

// The format is described in docs/handover-pack.md.

export const PACK_FORMAT = 1;
export const MANIFEST = 'manifest.json';
export const MANIFEST_HASH = 'manifest.sha256';
export const SITE_DATA = 'data/site.json';
export const ITEM_DATA = 'data/items/';

/** A file is hashed in parts of this size, since a phone can hash only what it holds whole. */
export const PART_BYTES = 16 * MB;

const Count = Type.Integer({ minimum: 0 });

export const Manifest = Type.Object({
  format: Type.Integer(),
  organisation: Type.String(),
  site: Type.Object({ id: Type.String(), name: Type.String(), reference: Type.String() }),
  madeBy: Type.String(),
  madeAt: Type.String(),
  covers: Type.String(),
  volume: Count,
  volumes: Count,
  files: Type.Array(
    Type.Object({
      path: Type.String(),
      bytes: Count,
      sha256: Type.Array(Sha256),
      /** For original media: the file as the records and their history name it. */
      original: Type.Optional(FileRef),
    }),
  ),
  /** Files that the device could not supply. */
  absent: Type.Array(Type.Object({ path: Type.String(), original: FileRef })),
});
export type Manifest = Static<typeof Manifest>;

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
