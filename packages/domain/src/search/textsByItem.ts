import { visiting, type Steps } from '../lists/steps';

export type RecordText = Readonly<{ itemId: string; text: string }>;

/** The text of all an item's records, as one. */
export function* textsByItem(records: readonly RecordText[]): Steps<Map<string | null, string>> {
  const texts = new Map<string | null, string>();
  yield* visiting(records, ({ itemId, text }) => {
    const soFar = texts.get(itemId);
    texts.set(itemId, soFar ? `${soFar}\n${text}` : text);
  });
  return texts;
}
