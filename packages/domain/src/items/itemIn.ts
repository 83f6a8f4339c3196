import type { Named } from '../commands/collections';
import { refuse, type Documents } from '../commands/define';
import type { Item } from './model';

export function itemIn(docs: Pick<Documents, 'get'>, itemId: string): Item {
  return docs.get('items', itemId) ?? refuse('That item is not on this site.');
}

/** The subject and description of a command on an item, its pin or its records. */
export const aboutItem = (change: string) => ({
  subject: ({ itemId }: { itemId: string }): Named => ['items', itemId],
  describe: ({ itemId }: { itemId: string }, docs: Pick<Documents, 'get'>) => ({
    thing: itemIn(docs, itemId).number,
    change,
  }),
});
