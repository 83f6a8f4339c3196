import type { Static } from '@sinclair/typebox';

import type { Named } from '../commands/collections';
import { refuse, type Context, type Documents } from '../commands/define';
import { reportClashes } from '../merge/conflicts';
import { Pin } from '../plans/model';
import { Id, Name, Nullable, Shape, ShortText } from '../schema/primitives';
import { CENSUS } from '../sites/model';
import { claimLabel, claimNumber } from './claims';
import { codeRow } from './labels';
import type { Item } from './model';
import { placeAt } from './place';

export const NewItem = Shape({
  itemId: Id,
  number: Name,
  labelCode: Nullable(Name),
  buildingId: Nullable(Id),
  level: ShortText,
  pin: Nullable(Pin),
});
export type NewItem = Static<typeof NewItem>;

export function newItemReads({ number, labelCode, buildingId, pin }: NewItem): Named[] {
  const reads: Named[] = [CENSUS, codeRow(number)];
  if (labelCode) reads.push(codeRow(labelCode));
  if (buildingId) reads.push(['buildings', buildingId]);
  if (pin) reads.push(['plans', pin.planId]);
  return reads;
}

/** A repeated number or label never costs anyone their record. Its author is told instead. */
function reportRepeats(docs: Documents, context: Context, item: Item, wanted: Partial<Item>) {
  const { by, at } = context.stamp;
  const clashes = (['number', 'labelCode'] as const)
    .filter((field) => item[field] !== wanted[field])
    .map((field) => ({
      field,
      kept: { value: item[field], by, at },
      lost: { value: wanted[field], by, at },
    }));
  reportClashes(docs, context, clashes, {
    cause: 'renumbered',
    subject: ['items', item.id],
    itemId: item.id,
    title: ({ field }) => `${item.number} · ${field === 'number' ? 'Number' : 'Label'}`,
    text: (_, value) => String(value ?? 'No label'),
  });
}

/** Claims a new item's number and label, and gives the item for `saveItem` to store. */
export function createItem(docs: Documents, context: Context, details: NewItem): Item {
  const { itemId, buildingId, level, pin } = details;
  if (docs.get('items', itemId)) refuse('This item already exists.');
  const wanted = { number: details.number.trim(), labelCode: details.labelCode?.trim() ?? null };
  const number = claimNumber(docs, wanted.number, itemId);
  const labelTaken = wanted.labelCode && claimLabel(docs, wanted.labelCode, itemId);
  const item: Item = {
    id: itemId,
    number,
    labelCode: labelTaken ? null : wanted.labelCode,
    ...(pin ? placeAt(docs, pin) : { buildingId, level: level.trim(), pin }),
    recordIds: [],
    current: null,
    deleted: false,
    removed: false,
    verified: false,
    openIssueIds: [],
    openFails: [],
    lastResult: null,
    createdAt: context.stamp.at,
  };
  reportRepeats(docs, context, item, wanted);
  return item;
}
