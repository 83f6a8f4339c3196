import { labelItem } from './labelItem';
import { placeItem } from './placeItem';
import { removeItem } from './removeItem';

export const itemCommands = {
  'item.place': placeItem,
  'item.remove': removeItem,
  'item.label': labelItem,
};
