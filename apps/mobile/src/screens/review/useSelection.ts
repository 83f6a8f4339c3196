import { useCallback, useMemo, useState } from 'react';

import type { Waiting } from '../../application/review/queue';

/** A tick is for the record as it was then, and lapses if its answers or its stage change. */
const tickOf = ({ recordId, stage, content }: Waiting) => `${recordId}/${stage}/${content}`;

export function useSelection(shown: readonly Waiting[]) {
  const [ticks, setTicks] = useState<ReadonlySet<string>>(new Set());
  const toggle = useCallback((entry: Waiting) => {
    setTicks((before) => {
      const after = new Set(before);
      if (!after.delete(tickOf(entry))) after.add(tickOf(entry));
      return after;
    });
  }, []);
  return useMemo(
    () => ({
      entries: ticks.size ? shown.filter((entry) => ticks.has(tickOf(entry))) : [],
      has: (entry: Waiting) => ticks.has(tickOf(entry)),
      only: (entries: readonly Waiting[]) => setTicks(new Set(entries.map(tickOf))),
      toggle,
    }),
    [shown, ticks, toggle],
  );
}

export type Selection = ReturnType<typeof useSelection>;
