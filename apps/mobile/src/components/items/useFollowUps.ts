import type { Item } from '@emberseal/domain/items/model';
import type { ItemRecord } from '@emberseal/domain/records/model';
import { isCurrent, isLocked } from '@emberseal/domain/records/rules';

import { useCan } from '../../application/commands';
import { useGo } from '../../navigation/useGo';
import type { MenuAction } from '../Menu';

/** The kinds of follow-up that this user may start from a record. */
export function useFollowUps(siteId: string, item: Item, record: ItemRecord | null): MenuAction[] {
  const go = useGo();
  const allowed = useCan('record.followUp', siteId);
  if (!allowed || !isCurrent(item, record) || record?.status === 'draft') return [];
  const start = (followUp: 'correction' | 'work') => () =>
    go.to('Record', { siteId, itemId: item.id, followUp });
  const correction: MenuAction = {
    label: 'Correct this record',
    description: 'Starts from a copy of its answers',
    icon: 'pencil-outline',
    onPress: start('correction'),
  };
  const work: MenuAction = {
    label: 'Record new work',
    description: 'A repair, a new service or a fresh check',
    icon: 'wrench-outline',
    onPress: start('work'),
  };
  return record && isLocked(record) ? [correction, work] : [work];
}
