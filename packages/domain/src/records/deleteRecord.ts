import { siteManagers } from '../access/permissions';
import { defineCommand, refuse } from '../commands/define';
import { aboutItem, itemIn } from '../items/itemIn';
import { Id, LongText, Shape } from '../schema/primitives';
import { CENSUS } from '../sites/model';
import { recordIn } from './recordIn';
import { saveRecord } from './saveRecord';

/** Deleting a first record hides its item. Deleting a follow-up brings back the record before. */
export const deleteRecord = defineCommand({
  scope: 'site',
  schema: Shape({ itemId: Id, recordId: Id, reason: LongText }),
  allow: siteManagers,
  ...aboutItem('Record deleted'),
  reads: ({ recordId }) => [CENSUS, ['records', recordId]],
  apply(docs, { itemId, recordId, reason }) {
    const item = itemIn(docs, itemId);
    const record = recordIn(docs, item, recordId);
    const note = reason.trim() || refuse('Give a reason for deleting this record.');
    if (record.deleted) return;
    if (item.current?.recordId !== record.id) {
      refuse(`This is no longer the current record of ${item.number}, so it cannot be deleted.`);
    }
    const title = record.follows ? 'Follow-up deleted' : 'Record deleted';
    saveRecord(docs, item, { ...record, deleted: true }, { action: 'record.delete', title, note });
  },
});
