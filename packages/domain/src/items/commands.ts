import { importItems } from './importItems';
import { labelItem } from './labelItem';
import { locateItem } from './locateItem';
import { placeItem } from './placeItem';
import { removeItem } from './removeItem';
import { undoImport } from './undoImport';

export const itemCommands = {
  'item.place': placeItem,
  'item.locate': locateItem,
  'item.remove': removeItem,
  'item.label': labelItem,
  'item.import': importItems,
  'item.undoImport': undoImport,
};
