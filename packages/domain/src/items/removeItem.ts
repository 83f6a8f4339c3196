import { Type } from '@sinclair/typebox';

import { siteManagers } from '../access/permissions';
import { defineCommand, refuse } from '../commands/define';
import { Id, LongText, Shape } from '../schema/primitives';
import { CENSUS } from '../sites/model';
import { itemIn } from './itemIn';
import { saveItem } from './saveItem';

/** Marks an item as gone with its wall or service, or takes that back. */
export const removeItem = defineCommand({
  scope: 'site',
  schema: Shape({ itemId: Id, removed: Type.Boolean(), reason: Type.Optional(LongText) }),
  allow: siteManagers,
  subject: ({ itemId }) => ['items', itemId],
  describe: ({ itemId, removed }, docs) => ({
    thing: itemIn(docs, itemId).number,
    change: removed ? 'Marked as removed' : 'Reinstated',
  }),
  reads: () => [CENSUS],
  apply(docs, { itemId, removed, reason }) {
    const item = itemIn(docs, itemId);
    const note = reason?.trim();
    if (removed && !note) refuse('Give a reason for marking this item as removed.');
    if (item.removed === removed) return;
    saveItem(
      docs,
      { ...item, removed },
      removed
        ? { action: 'item.remove', title: 'Marked as removed', note }
        : { action: 'item.reinstate', title: 'Reinstated' },
    );
  },
});
