import { Type } from '@sinclair/typebox';

import { siteWriters } from '../access/permissions';
import { defineCommand, refuse } from '../commands/define';
import { aboutItem, itemIn } from '../items/itemIn';
import { Edits } from '../merge/model';
import { Id, Nullable, OneOf, Shape } from '../schema/primitives';
import { amend } from './amend';
import { meantBy, targetFor } from './editRecord';
import { newWork, openFollowUp } from './followUps';
import { templateIn } from './recordIn';

export const followUpRecord = defineCommand({
  scope: 'site',
  schema: Shape({
    itemId: Id,
    /** The record that its author saw as current, or null for the first work on a pinned defect. */
    recordId: Nullable(Id),
    kind: OneOf(['correction', 'work']),
    templateId: Id,
    edits: Edits,
    submit: Type.Boolean(),
  }),
  allow: siteWriters,
  ...aboutItem('Follow-up'),
  reads: ({ recordId }) => (recordId ? [['records', recordId]] : []),
  apply(docs, { itemId, recordId, kind, templateId, ...answers }, context) {
    const item = itemIn(docs, itemId);
    const earlier = recordId ? meantBy(docs, context, item, recordId) : null;
    const template = templateIn(docs, templateId);
    const amendment = { ...answers, template };

    if (kind === 'correction') {
      if (!earlier) refuse(`${item.number} has no record to correct.`);
      return amend(docs, context, item, targetFor(docs, context, item, earlier), amendment);
    }
    // The first follow-up to arrive fixes the form, and any other joins it.
    const record = openFollowUp(docs, item, earlier) ?? newWork(docs, context, item, template);
    amend(docs, context, item, { record }, amendment);
  },
});
