import type { Context, Documents } from '../commands/define';
import { withoutSignatures } from '../forms/filling/carry';
import type { Template } from '../forms/model';
import { shortHash } from '../history/hashing';
import type { Item } from '../items/model';
import { narrowedTo } from './answering';
import type { ItemRecord } from './model';
import { currentRecord, templateIn } from './recordIn';
import { isLocked } from './rules';
import { blankRecord } from './saveRecord';

/**
 * Derived from the locked record and its count of withdrawn follow-ups, so that two offline
 * devices arrive at the same one. Every follow-up that the current record already has is withdrawn.
 */
function nextFollowUpId(item: Item, lockedId = item.current?.recordId ?? null): string {
  for (let withdrawn = 0; ; withdrawn++) {
    const id = shortHash([item.id, lockedId, withdrawn]);
    if (!item.recordIds.includes(id)) return id;
  }
}

/** Whether a device could have derived this id for a follow-up that the server put elsewhere. */
export function isUnusedFollowUpId(item: Item, id: string): boolean {
  return [null, ...item.recordIds].some((lockedId) => nextFollowUpId(item, lockedId) === id);
}

/** The open record that came after the one that someone saw. An earlier one is other work. */
export function openFollowUp(docs: Documents, item: Item, seen: ItemRecord | null) {
  const current = currentRecord(docs, item);
  if (!current || isLocked(current)) return null;
  return item.recordIds.indexOf(current.id) > item.recordIds.indexOf(seen?.id ?? '')
    ? current
    : null;
}

function followUp(
  docs: Documents,
  context: Context,
  item: Item,
  template: Template,
  kind: 'correction' | 'work',
): ItemRecord {
  const follows = { recordId: item.current?.recordId ?? null, kind };
  const names = { id: nextFollowUpId(item), itemId: item.id, follows };
  // Late work never brings a deleted item back. A manager can restore both.
  return { ...blankRecord(docs, context, template, names), deleted: item.deleted };
}

/** Its author's edits bring whatever "Same as last" carried, since they may have cleared it. */
export function newWork(docs: Documents, context: Context, item: Item, template: Template) {
  return followUp(docs, context, item, template, 'work');
}

export function correction(docs: Documents, context: Context, item: Item, locked: ItemRecord) {
  const template = templateIn(docs, locked.templateId);
  return {
    ...followUp(docs, context, item, template, 'correction'),
    ...narrowedTo(locked, withoutSignatures(template, locked.values)),
  };
}
