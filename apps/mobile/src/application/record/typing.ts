import { withoutSignatures } from '@emberseal/domain/forms/filling/carry';
import type { Template, Values } from '@emberseal/domain/forms/model';
import type { NewItem } from '@emberseal/domain/items/createItem';
import { BLANK } from '@emberseal/domain/merge/cells';
import type { Edit, Stamped } from '@emberseal/domain/merge/model';
import type { ItemRecord } from '@emberseal/domain/records/model';

import type { Shelf } from '../../db/Shelf';
import { DRAFTS_SHELF, type Workspace } from '../../sync/Workspace';

export type NewPlace = Omit<NewItem, 'itemId' | 'number'>;

export interface Copy {
  /** Such as "K7-0142". */
  from: string;
  values: Values;
}

export function copyOf(from: string, values: Values): Copy | undefined {
  return Object.keys(values).length > 0 ? { from, values } : undefined;
}

/** Answers that have not been saved as a command yet. An item has at most one lot. */
export interface Typing {
  /** The item's id. */
  id: string;
  siteId: string;
  kind: 'new' | 'edit' | 'correction' | 'work';
  /** The record being edited or followed up. */
  recordId: string | null;
  templateId: string;
  /** Only what differs from the saved answers, so that a colleague's changes show through. */
  edits: Edit[];
  /** A new item is numbered at its first answer, so that its label can be written at once. */
  number?: string;
  place?: NewPlace;
  inspectionId?: string;
  copied?: Copy;
  /** It is on a saved draft of this user's, which My work counts already. */
  onOwnDraft?: boolean;
  /** When an answer was last given. Defaults and copies do not count. */
  touchedAt?: number;
  /** The field last answered. */
  path?: string;
  /** Its form is on screen, or was when the app was killed. */
  open?: boolean;
}

export const typingShelf = ({ store }: Workspace) => store.work.shelf<Typing>(DRAFTS_SHELF);

/** By record, the inspection on which a draft was saved, wherever it is then finished from. */
export const draftInspections = ({ store }: Workspace) =>
  store.work.shelf<{ id: string; inspectionId: string }>('draftInspections');

/** The answers that typing of each kind is laid over. */
export function baseAnswers(
  kind: Typing['kind'],
  template: Template,
  record: ItemRecord | null,
): Stamped<Values> {
  if (!record || kind === 'new' || kind === 'work') return BLANK;
  return kind === 'edit'
    ? record
    : { values: withoutSignatures(template, record.values), stamps: record.stamps };
}

/** Closes forms that were on screen when the app was killed, as leaving them would have. */
export async function closeAbandoned<Form extends Pick<Typing, 'id' | 'touchedAt'>>(
  shelf: Shelf<Form>,
  abandoned: readonly Form[],
) {
  for (const typing of abandoned) {
    await (typing.touchedAt ? shelf.put({ ...typing, open: false }) : shelf.remove(typing.id));
  }
}
