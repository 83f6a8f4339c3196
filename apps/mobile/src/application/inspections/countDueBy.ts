import type { SiteSummary } from '../rows';

/** Adds up, across the sites in use, the tallies named by `prefix` and a day up to `lastDay`. */
export function countDueBy(summaries: readonly SiteSummary[], prefix: string, lastDay: string) {
  const lastKey = prefix + lastDay;
  let count = 0;
  for (const { site, tallies } of summaries) {
    if (site.archived) continue;
    for (const key in tallies) if (key > prefix && key <= lastKey) count += tallies[key] ?? 0;
  }
  return count;
}
