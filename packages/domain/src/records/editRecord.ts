import { Type } from '@sinclair/typebox';
import { dequal } from 'dequal';

import { siteWriters } from '../access/permissions';
import { defineCommand, type Context, type Documents } from '../commands/define';
import { aboutItem, itemIn } from '../items/itemIn';
import type { Item } from '../items/model';
import { readCell } from '../merge/cells';
import { Edits } from '../merge/model';
import { Id, Shape } from '../schema/primitives';
import { amend, type Target } from './amend';
import { correction, isUnusedFollowUpId, openFollowUp } from './followUps';
import type { ItemRecord } from './model';
import { currentRecord, recordIn, templateIn } from './recordIn';
import { isLocked, isWithdrawn } from './rules';

/**
 * A device names its follow-up before it knows which others were withdrawn or restored meanwhile,
 * so the server may have started it under another id. Its later edits follow it there.
 */
export function meantBy(docs: Documents, { stamp }: Context, item: Item, id: string): ItemRecord {
  const currentId = item.current?.recordId ?? id;
  if (id === currentId) return recordIn(docs, item, id);
  const current = recordIn(docs, item, currentId);
  if (isUnusedFollowUpId(item, id)) return current;
  const named = recordIn(docs, item, id);
  const siblings = named.follows && named.follows.recordId === current.follows?.recordId;
  const workedOn = current.stamps.some(
    ({ device, at }) => device === stamp.device && at >= current.createdAt,
  );
  return siblings && workedOn ? current : named;
}

/** An edit to a locked record joins the follow-up that is open, or else starts a correction. */
export function targetFor(
  docs: Documents,
  context: Context,
  item: Item,
  meant: ItemRecord,
): Target {
  if (!isLocked(meant)) return { record: meant };
  const open = openFollowUp(docs, item, meant);
  if (open && !meant.deleted) return { record: open };
  const lastDeletedId = meant.deleted && item.deletedIds?.at(-1);
  const kept = lastDeletedId ? recordIn(docs, item, lastDeletedId) : meant;
  if (!isLocked(kept) && kept.follows?.kind === 'correction') return { record: kept };

  const copyOf = isWithdrawn(meant) ? meant : (currentRecord(docs, item) ?? meant);
  const record = correction(docs, context, item, copyOf);
  return { record: { ...record, deleted: record.deleted || meant.deleted }, copyOf };
}

export const editRecord = defineCommand({
  scope: 'site',
  schema: Shape({
    itemId: Id,
    recordId: Id,
    /** The form that was on screen, in case the record turns out to be on another. */
    templateId: Type.Optional(Id),
    edits: Edits,
    submit: Type.Boolean(),
  }),
  allow: siteWriters,
  ...aboutItem('Record edited'),
  reads: ({ recordId }) => [['records', recordId]],
  apply(docs, { itemId, recordId, templateId, ...answers }, context) {
    const item = itemIn(docs, itemId);
    const meant = meantBy(docs, context, item, recordId);
    const addsNothing = answers.edits.every((edit) =>
      dequal(readCell(meant.values, edit), edit.value),
    );
    if (isLocked(meant) && addsNothing && !openFollowUp(docs, item, meant)) return;
    const template = templateIn(docs, templateId ?? meant.templateId);
    amend(docs, context, item, targetFor(docs, context, item, meant), { ...answers, template });
  },
});
