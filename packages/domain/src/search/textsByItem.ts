import type { IdMap } from '../lists/IdMap';
import { inBatches } from '../lists/inBatches';
import type { Steps } from '../lists/steps';

export type RecordText = Readonly<{ itemId: string; text: string }>;

/** So little is done with each row of a search that a step can take many. */
export const ROWS_A_STEP = 2000;

/** The text of all an item's records, past ones included, as one. It fills `texts`. */
export function* textsByItem(
  records: readonly RecordText[],
  texts: IdMap<string>,
): Steps<IdMap<string>> {
  for (const some of inBatches(records, ROWS_A_STEP)) {
    some.forEach(({ itemId, text }) => {
      const soFar = texts.get(itemId);
      texts.set(itemId, soFar ? `${soFar}\n${text}` : text);
    });
    yield;
  }
  return texts;
}
