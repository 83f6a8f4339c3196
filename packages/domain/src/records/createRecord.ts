import { Type, type Static } from '@sinclair/typebox';

import { siteWriters } from '../access/permissions';
import { defineCommand, refuse, type Context, type Documents } from '../commands/define';
import type { Template } from '../forms/model';
import { createItem, NewItem, newItemReads } from '../items/createItem';
import { aboutItem } from '../items/itemIn';
import { Edits } from '../merge/model';
import { Id, Shape } from '../schema/primitives';
import { NOT_COMPLETE, withAnswers } from './answering';
import { templateIn } from './recordIn';
import { isInstallation } from './rules';
import { blankRecord, saveRecord } from './saveRecord';

const NewRecord = Shape({
  ...NewItem.properties,
  recordId: Id,
  templateId: Id,
  edits: Edits,
  submit: Type.Boolean(),
});

/** A new item and its first record, for `saveRecord` to store. */
export function firstRecord(docs: Documents, context: Context, given: Static<typeof NewRecord>) {
  const template = templateIn(docs, given.templateId);
  const item = createItem(docs, context, given);
  const names = { id: given.recordId, itemId: item.id, follows: null };
  const blank = blankRecord(docs, context, template, names);
  const { answered, changes } = withAnswers(blank, template, given, context.stamp);
  return { item, record: answered, changes, template };
}

function titleOf(template: Template, submit: boolean): string {
  if (!submit) return 'Draft started';
  return isInstallation(template) ? 'Installed' : `${template.name} recorded`;
}

export const createRecord = defineCommand({
  scope: 'site',
  schema: NewRecord,
  allow: siteWriters,
  ...aboutItem('New record'),
  reads: (payload) => [['templates', payload.templateId], ...newItemReads(payload)],
  creates: ({ itemId, recordId }) => [
    ['items', itemId],
    ['records', recordId],
  ],
  apply(docs, payload, context) {
    const { item, record, changes, template } = firstRecord(docs, context, payload);
    if (payload.submit && record.status === 'draft') refuse(NOT_COMPLETE);
    const title = titleOf(template, payload.submit);
    saveRecord(docs, item, record, { action: 'record.create', title, changes });
  },
});
