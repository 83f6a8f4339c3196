import { startTransition, useEffect, useState } from 'react';

/** How many of a long page's parts to mount so far. Each further batch takes a turn of its own. */
export function useGradually(parts: number, atATime: number): number {
  const [mounted, setMounted] = useState(atATime);
  useEffect(() => {
    if (mounted < parts) startTransition(() => setMounted(mounted + atATime));
  }, [mounted, parts, atATime]);
  return mounted;
}
