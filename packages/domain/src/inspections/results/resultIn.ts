import type { Named } from '../../commands/collections';
import type { Documents, RowReader } from '../../commands/define';
import { itemIn } from '../../items/itemIn';
import type { Item } from '../../items/model';
import { BLANK } from '../../merge/cells';
import { pageId, resultId, type Result } from '../model';

export interface ResultNaming {
  inspectionId: string;
  itemId: string;
  page?: number;
}

/** The stored result or, for an item that is still pending, a blank one. */
export function resultIn(docs: Documents, inspectionId: string, item: Item): Result {
  const id = resultId(inspectionId, item.id);
  const { lastResult, verified, openFails, openIssueIds } = item;
  const failing = lastResult?.verdict === 'fail' || openFails.length + openIssueIds.length > 0;
  return (
    docs.get('results', id) ?? {
      ...BLANK,
      id,
      inspectionId,
      itemId: item.id,
      findings: [],
      addenda: [],
      before: { failing, verified, lastResult },
    }
  );
}

export const aboutResult = <P extends ResultNaming>(change: (payload: P) => string) => ({
  subject: ({ itemId }: P): Named => ['items', itemId],
  reads: ({ inspectionId, itemId, page }: P): Named[] => [
    ['inspections', inspectionId],
    ['results', resultId(inspectionId, itemId)],
    ...(page === undefined ? [] : [['checklists', pageId(inspectionId, page)] as const]),
  ],
  describe: (payload: P, docs: RowReader) => ({
    thing: itemIn(docs, payload.itemId).number,
    change: change(payload),
  }),
});
