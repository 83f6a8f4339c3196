import type { Access } from '@emberseal/domain/access/model';
import type { Address } from '@emberseal/domain/commands/collections';
import { LAYOUT, type HeadDocument, type RowDocument } from '@emberseal/domain/sync/layout';

import type { Path } from './Database';

export const accessPath = (userId: string): Path<Access> => `${LAYOUT.access}/${userId}`;

export const headsPath = (orgId: string): Path<HeadDocument> => LAYOUT.heads(orgId);

export const headPath = (orgId: string, scope: string): Path<HeadDocument> =>
  `${headsPath(orgId)}/${scope}`;

export const rowPath = (orgId: string, { scope, collection, id }: Address): Path<RowDocument> =>
  `${LAYOUT.rows(orgId, scope, collection)}/${id}`;

/** Commands derive some ids, and one that Firestore rejects would fail the whole batch. */
export const isDocumentId = (id: string) => /^(?!\.\.?$|__.*__$)[^/\p{Cs}]{1,350}$/su.test(id);
