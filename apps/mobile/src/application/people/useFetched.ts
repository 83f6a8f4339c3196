import { useEffect, useState } from 'react';

/** Asks the server for something that the device does not keep. Memoise `ask`. */
export function useFetched<T>(ask: () => Promise<T>) {
  const [attempt, setAttempt] = useState(0);
  const [outcome, setOutcome] = useState<{ value?: T; error?: Error }>({});
  useEffect(() => {
    let live = true;
    ask().then(
      (value) => live && setOutcome({ value }),
      (error) => live && setOutcome({ error }),
    );
    return () => {
      live = false;
    };
  }, [ask, attempt]);

  function retry() {
    setOutcome({});
    setAttempt(attempt + 1);
  }
  return { ...outcome, retry };
}
