import type { Destination } from './destinations';

/** How much waits behind each destination. */
export function useDestinationCounts(): Partial<Record<Destination, number>> {
  return {};
}
