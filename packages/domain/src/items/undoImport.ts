import { Type } from '@sinclair/typebox';

import { siteManagers } from '../access/permissions';
import type { Named } from '../commands/collections';
import { defineCommand, refuse } from '../commands/define';
import { LIMITS } from '../limits';
import { recordIn } from '../records/recordIn';
import { saveRecord } from '../records/saveRecord';
import { Id, Name, Shape } from '../schema/primitives';
import { CENSUS } from '../sites/model';
import { counted } from '../text/counting';
import { claimNumber, releaseCodes } from './claims';
import { ITEMS_AN_IMPORT } from './importItems';
import { itemIn } from './itemIn';
import { codeRow } from './labels';
import { importedRecordId, isAsImported, numberRange, UNDONE } from './pastImports';

const undoneNumber = (number: string) => number.slice(0, LIMITS.nameCharacters / 2) + UNDONE;

/** Deletes imported items and frees their numbers and labels, so that their rows can come in again. */
export const undoImport = defineCommand({
  scope: 'site',
  schema: Shape({
    items: Type.Array(Shape({ itemId: Id, number: Name }), {
      minItems: 1,
      maxItems: ITEMS_AN_IMPORT,
    }),
  }),
  allow: siteManagers,
  subject: ({ items: [first] }, scope) => (first ? ['items', first.itemId] : ['sites', scope]),
  describe: ({ items }) => ({
    thing: numberRange(items),
    change: `Import of ${counted(items.length, 'item')} undone`,
  }),
  reads: ({ items }) => [
    CENSUS,
    ...items.flatMap(({ itemId, number }): Named[] => [
      ['items', itemId],
      ['records', importedRecordId(itemId)],
      codeRow(number),
      codeRow(undoneNumber(number)),
    ]),
  ],
  apply(docs, { items }) {
    for (const { itemId } of items) {
      const item = itemIn(docs, itemId);
      if (item.deleted) continue;
      if (!isAsImported(item)) {
        refuse(
          `Someone has worked on ${item.number} since it was imported. Discard this change, then undo the import again to remove the others.`,
        );
      }
      const record = recordIn(docs, item, importedRecordId(itemId));
      releaseCodes(docs, item);
      const number = claimNumber(docs, undoneNumber(item.number), itemId);
      saveRecord(
        docs,
        { ...item, number, labelCode: null },
        { ...record, deleted: true },
        { action: 'record.delete', title: 'Import undone' },
      );
    }
  },
});
