import { useMemo } from 'react';

import type { IndexEntry } from '@emberseal/domain/indexes/registry';
import { reviewTally } from '@emberseal/domain/items/indexes';
import { optionsAmong } from '@emberseal/domain/items/listing';
import { levelsOn } from '@emberseal/domain/items/place';
import { stillToCome } from '@emberseal/domain/records/evidence';
import type { Step } from '@emberseal/domain/workflows/stages';

import { useMyStages, useWorkSites } from '../items/myWork';
import { useIndex } from '../rows';

/** A submitted record that this user can move on. Its `id` is its item's. */
export interface Waiting extends IndexEntry<'review'> {
  /** The step that takes it furthest. */
  step: Step;
  filesToCome: number;
}

export interface ReviewFilters {
  site?: string;
  level?: string;
  installer?: string;
  warnings?: boolean;
}

const newestFirst = (a: Waiting, b: Waiting) => b.at - a.at || (a.number < b.number ? 1 : -1);

function useWaiting(): readonly Waiting[] | undefined {
  const entries = useIndex('review');
  const awaited = useIndex('awaited');
  const plans = useIndex('planLevels');
  const stages = useMyStages();
  // Summaries change with every save anywhere, and the set of sites hardly ever.
  const siteIds = useWorkSites()
    .map(({ site }) => site.id)
    .join();

  return useMemo(() => {
    if (!entries || !awaited || !plans || !stages) return undefined;
    const levelOf = levelsOn(plans);
    const writable = new Set(siteIds.split(','));
    const toCome = new Set(
      awaited.flatMap(({ siteId, marks }) => marks.map((mark) => siteId + mark)),
    );
    return entries
      .flatMap((entry) => {
        const steps = stages.get(reviewTally(entry.workflowId, entry.stage));
        const step = steps?.find(({ direction }) => direction === 'approve') ?? steps?.[0];
        if (!step || !writable.has(entry.siteId)) return [];
        const missing = stillToCome(entry.evidence ?? [], (mark) =>
          toCome.has(entry.siteId + mark),
        );
        return { ...entry, level: levelOf(entry), step, filesToCome: missing.length };
      })
      .sort(newestFirst);
  }, [entries, awaited, plans, stages, siteIds]);
}

export function useReviewQueue({ site, level, installer, warnings }: ReviewFilters) {
  const waiting = useWaiting();
  const sites = useWorkSites();
  return useMemo(() => {
    if (!waiting) return undefined;
    const siteNames = new Map(sites.map((summary) => [summary.site.id, summary.site.name]));
    const onSite = waiting.filter((entry) => !site || entry.siteId === site);
    const matching = onSite.filter(
      (entry) => (!level || entry.level === level) && (!installer || entry.by.id === installer),
    );
    const warned = matching.filter((entry) => entry.warnings > 0);
    return {
      total: waiting.length,
      warned: warned.length,
      shown: warnings ? warned : matching,
      sites: optionsAmong(waiting, ({ siteId }) => [siteId, siteNames.get(siteId)]),
      levels: optionsAmong(onSite, (entry) => [entry.level]),
      installers: optionsAmong(onSite, ({ by }) => [by.id, by.name]),
    };
  }, [waiting, sites, site, level, installer, warnings]);
}

export type ReviewQueue = NonNullable<ReturnType<typeof useReviewQueue>>;
