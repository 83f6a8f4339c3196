import type { Item } from '@emberseal/domain/items/model';
import { STATUSES, type Status } from '@emberseal/domain/items/status';
import { byStatus } from '@emberseal/domain/plans/planItems';
import { useMemo, useState } from 'react';

import { statusPins } from '../../../components/plans/planPins';

const NO_ITEMS: readonly Item[] = [];

/** The selected item shows whatever the filter, so that a seal just saved never seems lost. */
export function useStatusFilter(items = NO_ITEMS, selected?: Item) {
  const [status, setStatus] = useState<Status>();
  const groups = useMemo(() => byStatus(items), [items]);
  const shown = status ? (groups[status] ?? NO_ITEMS) : items;
  const extra = selected && !shown.includes(selected) ? selected : undefined;
  const pins = useMemo(() => statusPins(extra ? [...shown, extra] : shown), [shown, extra]);
  const counts = STATUSES.filter((one) => groups[one] || one === status).map((one) => ({
    status: one,
    count: groups[one]?.length ?? 0,
  }));
  return { status, setStatus, counts, shown, pins };
}
