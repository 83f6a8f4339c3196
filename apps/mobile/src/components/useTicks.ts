import { useCallback, useState } from 'react';

/** Choosing many rows of a list. `ticked` is null until choosing begins. */
export function useTicks() {
  const [ticked, setTicked] = useState<ReadonlySet<string> | null>(null);
  const toggle = useCallback((id: string) => {
    setTicked((before) => {
      const next = new Set(before);
      if (!next.delete(id)) next.add(id);
      return next;
    });
  }, []);
  const tick = useCallback((ids: readonly string[]) => setTicked(new Set(ids)), []);
  const stop = () => setTicked(null);

  return { ticked, toggle, tick, stop, startOrStop: () => (ticked ? stop() : tick([])) };
}

export type Ticks = ReturnType<typeof useTicks>;
