import type { Level } from '../access/model';
import type { Collection } from '../commands/collections';
import { inBatches } from '../lists/inBatches';
import type { OwnedDocuments, Owner } from './owned';
import type { Head, StoredRow } from './wire';

interface InScope {
  orgId: string;
  /** The site's id, or `SHARED`. */
  siteId: string;
}

export interface HeadDocument extends InScope, Omit<Head, 'scope'> {
  teams: Record<string, Level>;
  /** The keys of `teams`, in the form that queries and rules can match. */
  teamIds: string[];
}

export interface RowDocument extends InScope, Omit<StoredRow, 'id'> {}

/** Firestore's collections. Rows lie under their organisation and scope, so no id leads out. */
export const LAYOUT = {
  access: 'access',
  heads: (orgId: string) => `organisations/${orgId}/scopes`,
  rows: (orgId: string, scope: string, collection: Collection) =>
    `organisations/${orgId}/scopes/${scope}/${collection}`,
  personal: ({ orgId, id }: Owner, name: keyof OwnedDocuments | 'receipts') =>
    `organisations/${orgId}/people/${id}/${name}`,
};

export function headOf({ siteId, seq, collections }: HeadDocument): Head {
  return { scope: siteId, seq, collections };
}

export function rowOf(id: string, { seq, json, endsCommit }: RowDocument): StoredRow {
  return { id, seq, json, endsCommit };
}

const VALUES_A_FILTER = 30;

/** Splits ids into as many as one `array-contains-any` filter takes. */
export function inFilterGroups(ids: readonly string[]): string[][] {
  return inBatches(ids, VALUES_A_FILTER);
}
