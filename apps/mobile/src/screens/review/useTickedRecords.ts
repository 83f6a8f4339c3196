import { useCallback, useMemo } from 'react';

import type { Waiting } from '../../application/review/queue';
import { useTicks } from '../../components/useTicks';

/** A tick is for the record as it was then, and lapses if its answers or its stage change. */
const tickOf = ({ recordId, stage, content }: Waiting) => `${recordId}/${stage}/${content}`;

export function useTickedRecords(shown: readonly Waiting[]) {
  const { ticked, tick, toggle: toggleTick } = useTicks();
  const toggle = useCallback((entry: Waiting) => toggleTick(tickOf(entry)), [toggleTick]);
  return useMemo(
    () => ({
      entries: ticked?.size ? shown.filter((entry) => ticked.has(tickOf(entry))) : [],
      has: (entry: Waiting) => ticked?.has(tickOf(entry)) ?? false,
      only: (entries: readonly Waiting[]) => tick(entries.map(tickOf)),
      toggle,
    }),
    [shown, ticked, tick, toggle],
  );
}

export type TickedRecords = ReturnType<typeof useTickedRecords>;
