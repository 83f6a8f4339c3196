import { siteWriters } from '../access/permissions';
import { defineCommand, refuse } from '../commands/define';
import { transferredValues } from '../forms/filling/carry';
import { aboutItem, itemIn } from '../items/itemIn';
import { Id, Shape } from '../schema/primitives';
import { changesFrom, narrowedTo } from './answering';
import { firstStage, recordIn, templateIn } from './recordIn';
import { mayChangeForm } from './rules';
import { saveRecord } from './saveRecord';

/** Answers that fit the new form stay. The rest are kept in the event. */
export const changeForm = defineCommand({
  scope: 'site',
  schema: Shape({ itemId: Id, recordId: Id, templateId: Id }),
  allow: siteWriters,
  ...aboutItem('Form changed'),
  reads: ({ recordId, templateId }) => [
    ['records', recordId],
    ['templates', templateId],
  ],
  apply(docs, { itemId, recordId, templateId }, { actor }) {
    const item = itemIn(docs, itemId);
    const record = recordIn(docs, item, recordId);
    if (record.templateId === templateId) return;
    if (!mayChangeForm(record, actor)) {
      refuse('Only its author can change the form of a record, and only before submitting it.');
    }
    const template = templateIn(docs, templateId);
    const values = transferredValues(templateIn(docs, record.templateId), record.values, template);
    const form = { templateId, workflowId: template.workflowId, stage: firstStage(docs, template) };
    saveRecord(
      docs,
      item,
      { ...record, ...narrowedTo(record, values), ...form },
      {
        action: 'record.changeForm',
        title: `Form changed to ${template.name}`,
        changes: changesFrom(record.values, values),
      },
    );
  },
});
