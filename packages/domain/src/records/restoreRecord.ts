import { siteManagers } from '../access/permissions';
import { defineCommand, refuse } from '../commands/define';
import { aboutItem, itemIn } from '../items/itemIn';
import { Id, Shape } from '../schema/primitives';
import { CENSUS } from '../sites/model';
import { recordIn } from './recordIn';
import { saveRecord } from './saveRecord';

export const restoreRecord = defineCommand({
  scope: 'site',
  schema: Shape({ itemId: Id, recordId: Id }),
  allow: siteManagers,
  ...aboutItem('Record restored'),
  reads: ({ recordId }) => [CENSUS, ['records', recordId]],
  apply(docs, { itemId, recordId }) {
    const item = itemIn(docs, itemId);
    const record = recordIn(docs, item, recordId);
    if (!record.deleted) return;
    if (record.follows && item.deleted) {
      refuse(`Restore the first record of ${item.number} before its follow-up.`);
    }
    if (record.follows && record.follows.recordId !== (item.current?.recordId ?? null)) {
      refuse('This follow-up can be restored only while the record before it is the current one.');
    }
    const title = record.follows ? 'Follow-up restored' : 'Record restored';
    saveRecord(docs, item, { ...record, deleted: false }, { action: 'record.restore', title });
  },
});
