import { useCallback, useEffect, useRef, useState } from 'react';

import { useReviewQueue, type ReviewFilters, type Waiting } from '../../application/review/queue';
import type { ListHandle } from '../../components/useListLayout';
import type { ScreenProps } from '../../navigation/routes';
import { useGo } from '../../navigation/useGo';
import { useIsWide } from '../../theme/useIsWide';
import { useBulkApproval } from './useBulkApproval';
import { useKeys } from './useKeys';
import { useTickedRecords } from './useTickedRecords';

const NONE: readonly Waiting[] = [];
const NO_FILTERS = { site: undefined, level: undefined, installer: undefined, warnings: undefined };

/** Once the open record leaves the queue, the one that moves into its place is open. */
function usePlaceInQueue(shown: readonly Waiting[], itemId: string | undefined): number {
  const [last, setLast] = useState(0);
  const found = itemId ? shown.findIndex(({ id }) => id === itemId) : 0;
  if (found >= 0 && found !== last) setLast(found);
  return found >= 0 ? found : Math.min(last, shown.length - 1);
}

export function useReview({ route, navigation }: ScreenProps<'Review'>) {
  const { open: openId, ...filters } = route.params ?? {};
  const { site, level, installer, warnings } = filters;
  const go = useGo();
  const wide = useIsWide();
  const listRef = useRef<ListHandle>(null);
  const queue = useReviewQueue(filters);
  const shown = queue?.shown ?? NONE;
  const selection = useTickedRecords(shown);
  const bulk = useBulkApproval(selection);
  const { underWay } = bulk;
  const place = usePlaceInQueue(shown, openId);
  const current = wide || openId ? shown[place] : undefined;

  // Naming the open record keeps it on screen when newer ones arrive above it.
  useEffect(() => {
    if (current && current.id !== openId && !underWay) navigation.setParams({ open: current.id });
  }, [navigation, current, openId, underWay]);

  const open = useCallback(
    ({ id }: Waiting) => {
      if (wide) navigation.setParams({ open: id });
      else go.push('Review', { site, level, installer, warnings, open: id });
    },
    [wide, navigation, go, site, level, installer, warnings],
  );

  const step = (by: number) => () => {
    const next = shown[place + by];
    if (!next) return;
    navigation.setParams({ open: next.id });
    listRef.current?.scrollToIndex(place + by);
  };
  const [down, up] = [step(1), step(-1)];
  useKeys(
    current
      ? { arrowdown: down, j: down, arrowup: up, k: up, x: () => selection.toggle(current) }
      : {},
  );

  const filter = (changed: ReviewFilters) => navigation.setParams({ ...changed, open: undefined });
  const clearFilters = () => filter(NO_FILTERS);

  return { queue, filters, filter, clearFilters, selection, bulk, current, open, listRef };
}

export type Review = ReturnType<typeof useReview>;
