import { startTransition, useCallback, useState } from 'react';

/** For which part is open or selected. The change is drawn in slices, so never for an answer. */
export function useUnhurriedState<Value>() {
  const [value, set] = useState<Value>();
  const change = useCallback((next: Value | undefined) => startTransition(() => set(next)), []);
  return [value, change] as const;
}
