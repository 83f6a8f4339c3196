import { Type } from '@sinclair/typebox';

import { siteWriters } from '../../access/permissions';
import { defineCommand, refuse } from '../../commands/define';
import { Photos } from '../../issues/model';
import { addedPhotos, issueCellText } from '../../issues/wording';
import { itemIn } from '../../items/itemIn';
import { saveItem } from '../../items/saveItem';
import { withCells } from '../../merge/cells';
import { reportClashes } from '../../merge/conflicts';
import { merge } from '../../merge/merge';
import { Edits } from '../../merge/model';
import { Id, LongText, Shape } from '../../schema/primitives';
import { schemaProblem } from '../../schema/validator';
import { startedIn } from '../listing';
import { TYPE_NAMES } from '../wording';
import { aboutResult, resultIn, type ResultNaming } from './resultIn';

const Notes = Type.Partial(Type.Object({ note: LongText, photos: Photos }));

export const noteResult = defineCommand({
  scope: 'site',
  schema: Shape({ inspectionId: Id, itemId: Id, edits: Edits }),
  allow: siteWriters,
  ...aboutResult<ResultNaming>(() => 'Inspection note'),
  apply(docs, { inspectionId, itemId, edits }, context) {
    const inspection = startedIn(docs, inspectionId);
    const item = itemIn(docs, itemId);
    if (edits.some(({ field }) => !Object.hasOwn(Notes.properties, field))) {
      refuse('A result takes only a note and photos.');
    }
    const result = resultIn(docs, inspectionId, item);
    const { values, stamps, changes, clashes } = merge(result, edits, context.stamp);
    const losers = withCells(
      {},
      clashes.map((clash) => ({ ...clash, to: clash.lost.value })),
    );
    const problem = schemaProblem(Notes, values) ?? schemaProblem(Notes, losers);
    if (problem) refuse(problem);

    const title = `${TYPE_NAMES[inspection.type]} note`;
    // A finished inspection is read-only, so a late note joins only the item's history.
    if (inspection.status !== 'completed') {
      docs.put('results', { ...result, values, stamps });
      reportClashes(docs, context, clashes, {
        cause: 'bothChanged',
        subject: ['results', result.id],
        itemId,
        title: () => `${item.number} · ${title}`,
        text: issueCellText,
      });
    }
    if (changes.length + clashes.length === 0) return;
    const note = edits.find(({ field }) => field === 'note')?.value;
    saveItem(docs, item, {
      action: 'result.note',
      title,
      inspectionId,
      ...(typeof note === 'string' && { note }),
      ...(clashes.length > 0 && { clashes }),
      detail: { photos: addedPhotos(changes) },
    });
  },
});
