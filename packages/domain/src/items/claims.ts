import type { Documents } from '../commands/define';
import { codeRow } from './labels';
import type { Item } from './model';
import { saveItem } from './saveItem';

// Only the server holds the rows of codes, so on a device every claim succeeds.

function claim(docs: Documents, code: string, itemId: string): void {
  docs.put('codes', { id: codeRow(code)[1], itemId });
}

/** Gives the number that was asked for or, if the site has it already, the same with a suffix. */
export function claimNumber(docs: Documents, wanted: string, itemId: string): string {
  let number = wanted;
  for (let repeat = 2; docs.get(...codeRow(number)); repeat++) number = `${wanted}-${repeat}`;
  claim(docs, number, itemId);
  return number;
}

/** Gives the item that has the code already, if another does. A deleted item gives its sticker up. */
export function claimLabel(docs: Documents, code: string, itemId: string): Item | null {
  const row = docs.get(...codeRow(code));
  const holder = row && row.itemId !== itemId ? docs.get('items', row.itemId) : null;
  if (holder) {
    if (!holder.deleted || codeRow(holder.number)[1] === row?.id) return holder;
    const title = 'Label moved to another item';
    saveItem(docs, { ...holder, labelCode: null }, { action: 'item.label', title });
  }
  claim(docs, code, itemId);
  return null;
}

export function releaseLabel(docs: Documents, { labelCode, number }: Item): void {
  if (labelCode && codeRow(labelCode)[1] !== codeRow(number)[1]) docs.remove(...codeRow(labelCode));
}

export function releaseCodes(docs: Documents, item: Item): void {
  releaseLabel(docs, item);
  docs.remove(...codeRow(item.number));
}
