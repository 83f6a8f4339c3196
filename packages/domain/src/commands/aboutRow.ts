import type { Collection, Named } from './collections';
import type { RowReader } from './define';

/** Makes the subject and description of commands that name a row by this key of their payload. */
export function aboutRow<Key extends string>(
  collection: Collection,
  key: Key,
  nameOf: (docs: RowReader, id: string) => string,
) {
  return (change: string) => ({
    subject: (payload: Record<Key, string>): Named => [collection, payload[key]],
    describe: (payload: Record<Key, string>, docs: RowReader) => ({
      thing: nameOf(docs, payload[key]),
      change,
    }),
  });
}
