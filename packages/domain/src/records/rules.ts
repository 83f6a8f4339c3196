import type { Access } from '../access/model';
import { hashOf } from '../history/hashing';
import type { ItemRecord } from './model';

/** A locked record never changes again. Editing it makes a follow-up. */
export function isLocked(record: Pick<ItemRecord, 'final' | 'status'>): boolean {
  return record.final !== null || record.status === 'imported';
}

/** A follow-up that was deleted or made void. */
export function isWithdrawn({ follows, deleted, final }: ItemRecord): boolean {
  return follows !== null && (deleted || final === 'void');
}

/** Its author may put a draft on another form until it is submitted. A correction keeps its form. */
export function mayChangeForm(record: ItemRecord, person: Pick<Access, 'id'>): boolean {
  const untouched = record.status === 'draft' && !record.moved && !record.deleted;
  return untouched && record.follows?.kind !== 'correction' && record.createdBy.id === person.id;
}

/** Names what someone saw by the content itself, so that their own unsent edits are part of it. */
export function contentOf({ templateId, values }: Pick<ItemRecord, 'templateId' | 'values'>) {
  return hashOf([templateId, values]).slice(0, 32);
}
