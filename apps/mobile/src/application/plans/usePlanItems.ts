import { useMemo } from 'react';

import { useWorkspace } from '../session';
import { useFollowed } from '../watching';

/** The items pinned on a plan, or undefined while they load. */
export function usePlanItems(siteId: string, planId: string) {
  const { view } = useWorkspace().store;
  return useFollowed(useMemo(() => view.itemsOn(siteId, planId), [view, siteId, planId]));
}
