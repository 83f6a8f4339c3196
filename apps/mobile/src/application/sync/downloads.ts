import { sum } from '@emberseal/domain/lists/sumOf';
import { useMemo } from 'react';

import type { Collection } from '@emberseal/domain/commands/collections';

import { useSiteSummaries, type SiteSummary } from '../rows';

/** Nearly all of a site's rows are in these, so they stand for the whole. */
const BULK: readonly Collection[] = ['items', 'records', 'events'];

function downloadOf({ site, gaps }: SiteSummary) {
  const shares = BULK.map((collection) => {
    const gap = gaps.find((other) => other.collection === collection);
    return gap ? gap.cursor.seq / (gap.latest + 1) : 1;
  });
  return {
    site,
    progress: sum(shares) / BULK.length,
    usable: gaps.every(({ collection }) => collection === 'events'),
  };
}

/** The sites whose rows are still on their way. */
export function useDownloads() {
  const summaries = useSiteSummaries();
  return useMemo(() => summaries.filter(({ gaps }) => gaps.length).map(downloadOf), [summaries]);
}
