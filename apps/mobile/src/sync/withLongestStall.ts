const PULSE_MS = 10;

/** Gives the outcome of some work, and the longest that the device heard no tap meanwhile. */
export async function withLongestStall<T>(work: Promise<T>): Promise<[outcome: T, ms: number]> {
  let last = performance.now();
  let longest = 0;
  function pulse() {
    const now = performance.now();
    longest = Math.max(longest, now - last);
    last = now;
  }
  const pulsing = setInterval(pulse, PULSE_MS);
  const outcome = await work.finally(() => clearInterval(pulsing));
  pulse();
  return [outcome, longest];
}
