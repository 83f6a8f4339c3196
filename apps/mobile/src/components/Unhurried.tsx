import { useDeferredValue, type ReactNode } from 'react';

/** Mounts its content in slices, just after whatever is around it, so that no tap waits for it. */
export function Unhurried({ children }: Readonly<{ children: ReactNode }>) {
  return useDeferredValue(true, false) && children;
}
