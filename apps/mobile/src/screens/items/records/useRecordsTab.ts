import { useCallback, useState } from 'react';

import type { ItemFilters, Order } from '@emberseal/domain/items/listing';
import type { Item } from '@emberseal/domain/items/model';

import { useCan } from '../../../application/commands';
import { useItemSurvey, useSiteItems } from '../../../application/items/siteItems';
import { useRowOpener } from '../../../components/useRowOpener';
import { useGo } from '../../../navigation/useGo';
import { useIsWide } from '../../../theme/useIsWide';
import { deletedRecordId } from './DeletedRow';

export function useRecordsTab(siteId: string) {
  const go = useGo();
  const wide = useIsWide();
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState<ItemFilters>({});
  const [order, setOrder] = useState<Order>('newest');
  // Null once the user has closed it.
  const [opened, setOpened] = useState<{ itemId: string; recordId?: string } | null>();
  const survey = useItemSurvey(siteId);
  const shown = useSiteItems(siteId, { query, filters, order });
  const mayRestore = useCan('record.restore', siteId);
  const { deleted } = filters;

  const recordOf = (item: Item) => ({
    itemId: item.id,
    recordId: deleted ? deletedRecordId(item) : undefined,
  });
  const open = useRowOpener({
    opened: opened !== undefined,
    // A draft opens as a form, which nobody should find themselves in unasked.
    first: shown?.find(({ current }) => current?.state !== 'draft'),
    beside: (item) => setOpened(recordOf(item)),
    alone: (item) => go.to('Record', { siteId, ...recordOf(item) }),
  });

  return {
    total: survey?.total,
    shown,
    open,
    opened: wide ? opened : undefined,
    close: useCallback(() => setOpened(null), []),
    search: { value: query, onChangeText: setQuery },
    sorting: { order, onChange: setOrder },
    filtering: {
      filters,
      choices: survey?.choices ?? [],
      counts: { unpinned: survey?.unpinned ?? 0, deleted: (mayRestore && survey?.deleted) || 0 },
      onChange: (changed: ItemFilters) => setFilters({ ...filters, ...changed }),
    },
    clear() {
      setQuery('');
      setFilters({});
    },
  };
}
