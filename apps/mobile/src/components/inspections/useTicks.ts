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
  return {
    ticked,
    toggle,
    tick: (ids: readonly string[]) => setTicked(new Set(ids)),
    stop: () => setTicked(null),
  };
}

export type Ticks = ReturnType<typeof useTicks>;
