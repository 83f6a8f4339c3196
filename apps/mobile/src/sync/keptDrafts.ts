import { shortHash } from '@emberseal/domain/history/hashing';
import { LIMITS } from '@emberseal/domain/limits';
import type { BuilderDraft } from '@emberseal/domain/sync/owned';

export type DraftKind = BuilderDraft['kind'];

/** An unpublished form or workflow, as a device holds it. */
export interface Kept {
  id: string;
  kind: DraftKind;
  updatedAt: number;
  /** Null once it is discarded or published, until the server's copy has gone too. */
  json: string | null;
  mirrored: boolean;
  /** Until it is mirrored: the `updatedAt` of each copy on the server that it grew out of. */
  grewFrom?: number[];
  /** The command that is on its way to publish it. */
  publishing?: string;
}

const SET_ASIDE = ' (earlier edit)';

export const draftId = (kind: DraftKind, subjectId: string) => `${kind}_${subjectId}`;

/** The copies on the server that a change to this draft may replace. */
export const rootsOf = (kept?: Kept) =>
  kept?.mirrored ? [kept.updatedAt] : (kept?.grewFrom ?? []);

/** The same work as a new form or workflow. Its id is derived, so that it is made only once. */
function setAside({ id, kind, updatedAt }: Kept, json: string): Kept {
  const subjectId = shortHash([id, updatedAt]);
  const { design } = JSON.parse(json);
  const name = design.name.slice(0, LIMITS.nameCharacters - SET_ASIDE.length) + SET_ASIDE;
  const copy = { ...design, name, ...(kind === 'workflow' && { id: subjectId }) };
  return {
    id: draftId(kind, subjectId),
    kind,
    updatedAt,
    json: JSON.stringify({ basedOn: 0, design: copy }),
    mirrored: false,
  };
}

/** What to store on meeting the server's copy. Where both changed, the earlier is set aside. */
export function reconciled(ours: Kept | undefined, held: BuilderDraft & { id: string }): Kept[] {
  if (rootsOf(ours).includes(held.updatedAt)) return [];
  const theirs = { ...held, mirrored: true };
  if (ours?.json === held.json) return [{ ...theirs, publishing: ours.publishing }];
  if (!ours?.json || ours.mirrored) return [theirs];
  return held.updatedAt > ours.updatedAt
    ? [setAside(ours, ours.json), theirs]
    : [setAside(theirs, held.json), { ...ours, grewFrom: [held.updatedAt] }];
}
