import type { Access } from '../access/model';
import type { Template } from '../forms/model';
import { shortHash } from '../history/hashing';
import type { Item } from '../items/model';
import type { ItemRecord } from './model';

/** A locked record never changes again. Editing it makes a follow-up. */
export function isLocked(record: Pick<ItemRecord, 'final' | 'status'>): boolean {
  return record.final !== null || record.status === 'imported';
}

/** With no record, whether the item has none either. */
export function isCurrent(item: Item, record: ItemRecord | null): boolean {
  return !item.deleted && record?.id === item.current?.recordId;
}

/** Whether a first record on this form is of work done, rather than of something found or checked. */
export const isInstallation = ({ workflowId, check }: Template) =>
  workflowId === 'installation' && !check;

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
  return shortHash([templateId, values]);
}
