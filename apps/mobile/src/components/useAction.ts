import { useRef, useState } from 'react';

import { notifyError } from './notices';

/** Runs an action one call at a time, and shows whatever it throws as a notice. */
export function useAction<Arguments extends unknown[]>(action: (...values: Arguments) => unknown) {
  // State alone would let in the taps that land before the next render.
  const running = useRef(false);
  const [busy, setBusy] = useState(false);

  async function attempt(values: Arguments) {
    running.current = true;
    try {
      const result = action(...values);
      if (result instanceof Promise) {
        setBusy(true);
        await result;
      }
    } catch (error) {
      notifyError(error);
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  function run(...values: Arguments) {
    if (!running.current) void attempt(values);
  }

  return { run, busy };
}
