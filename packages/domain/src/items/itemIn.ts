import { aboutRow } from '../commands/aboutRow';
import { refuse, type RowReader } from '../commands/define';
import type { Item } from './model';

export function itemIn(docs: RowReader, itemId: string): Item {
  return docs.get('items', itemId) ?? refuse('That item is not on this site.');
}

/** The subject and description of a command on an item, its pin or its records. */
export const aboutItem = aboutRow('items', 'itemId', (docs, id) => itemIn(docs, id).number);
