import { useCallback, useMemo, useState } from 'react';

import type { ItemFilters, Order } from '@emberseal/domain/items/listing';
import type { Item } from '@emberseal/domain/items/model';

import { useCan } from '../../../application/commands';
import { useSiteItems } from '../../../application/items/siteItems';
import { useOpenFirst } from '../../../components/useOpenFirst';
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
  const { all, shown, choices } = useSiteItems(siteId, { query, filters, order });
  const mayRestore = useCan('record.restore', siteId);
  const { deleted } = filters;

  const counts = useMemo(
    () => ({
      unpinned: all?.filter((item) => !item.pin && !item.deleted).length ?? 0,
      deleted: (mayRestore && all?.filter((item) => item.deletedIds).length) || 0,
    }),
    [all, mayRestore],
  );
  const open = useCallback(
    (item: Item) => {
      const recordId = deleted ? deletedRecordId(item) : undefined;
      if (wide) setOpened({ itemId: item.id, recordId });
      else go.to('Record', { siteId, itemId: item.id, recordId });
    },
    [wide, go, siteId, deleted],
  );

  // A draft opens as a form, which nobody should find themselves in unasked.
  const first = shown?.find(({ current }) => current?.state !== 'draft');
  useOpenFirst(opened !== undefined, first, open);

  return {
    all,
    shown,
    open,
    opened: wide ? opened : undefined,
    close: () => setOpened(null),
    search: { value: query, onChangeText: setQuery },
    sorting: { order, onChange: setOrder },
    filtering: {
      filters,
      choices,
      counts,
      onChange: (changed: ItemFilters) => setFilters({ ...filters, ...changed }),
    },
    clear() {
      setQuery('');
      setFilters({});
    },
  };
}
