import { sumOf } from '@emberseal/domain/lists/sumOf';

import type { SiteSummary } from '../rows';

export function totalOf(summaries: readonly SiteSummary[], keys: readonly string[]): number {
  return sumOf(summaries, ({ tallies }) => sumOf(keys, (key) => tallies[key] ?? 0));
}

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
