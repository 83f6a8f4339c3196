import { itemsOn } from '@emberseal/domain/plans/planItems';
import { useMemo } from 'react';

import { useRows } from '../rows';

/** The items pinned on a plan, or undefined while they load. */
export function usePlanItems(siteId: string, planId: string) {
  const all = useRows(siteId, 'items');
  return useMemo(() => all && itemsOn(planId, all), [all, planId]);
}
