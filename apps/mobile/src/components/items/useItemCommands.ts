import type { Item } from '@emberseal/domain/items/model';
import type { ItemRecord } from '@emberseal/domain/records/model';

import { useCommands } from '../../application/commands';
import { askReason } from '../dialogs';
import { notify } from '../notices';

/** What a manager can do to an item as a whole, each with its question and its notice. */
export function useItemCommands(siteId: string, { id: itemId, number }: Item) {
  const { run } = useCommands();

  async function restore(recordId: string) {
    await run('record.restore', siteId, { itemId, recordId });
    notify(`${number} restored`);
  }

  async function deleteRecord({ id: recordId, follows }: ItemRecord) {
    const reason = await askReason({
      title: follows ? `Delete this follow-up of ${number}?` : `Delete ${number}?`,
      message: `${
        follows ? 'The earlier record becomes current again.' : 'Its pin will be hidden.'
      } The history stays, and you can restore it from Deleted in the site’s records.`,
      confirmLabel: 'Delete record',
      danger: true,
      suggestions: ['Recorded twice', 'Recorded by mistake'],
    });
    if (!reason) return;
    await run('record.delete', siteId, { itemId, recordId, reason });
    notify(follows ? 'Follow-up deleted' : `${number} deleted`, { undo: () => restore(recordId) });
  }

  async function reinstate() {
    await run('item.remove', siteId, { itemId, removed: false });
    notify(`${number} reinstated`);
  }

  async function markRemoved() {
    const reason = await askReason({
      title: `Mark ${number} as removed?`,
      message: 'It keeps its pin and history, but leaves checklists and totals.',
      confirmLabel: 'Mark as removed',
      danger: true,
      suggestions: ['Wall taken down', 'Service taken out'],
    });
    if (!reason) return;
    await run('item.remove', siteId, { itemId, removed: true, reason });
    notify(`${number} marked as removed`, { undo: reinstate });
  }

  return { restore, deleteRecord, markRemoved, reinstate };
}
