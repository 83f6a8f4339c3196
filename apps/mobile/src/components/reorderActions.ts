import { moved } from '@emberseal/domain/lists/moved';

import type { MenuAction } from './Menu';

/** Move up and Move down, for the menu of one row in an ordered list. */
export function reorderActions<Row extends { id: string }>(
  rows: readonly Row[],
  row: Row,
  onReorder: (ids: string[]) => unknown,
): (MenuAction | false)[] {
  const ids = rows.map(({ id }) => id);
  const place = rows.indexOf(row);
  const move = (by: number) => () => onReorder(moved(ids, place, place + by));
  return [
    place > 0 && { label: 'Move up', icon: 'arrow-up', onPress: move(-1) },
    place < rows.length - 1 && { label: 'Move down', icon: 'arrow-down', onPress: move(1) },
  ];
}
