import { useMemo } from 'react';

import { levelOn } from '@emberseal/domain/access/permissions';
import { SHARED } from '@emberseal/domain/commands/collections';
import { draftsTally, reviewTally, sentBackTally } from '@emberseal/domain/items/indexes';
import { stepsAwaiting, type Step } from '@emberseal/domain/workflows/stages';

import { useIndex, useRows, useLaggingSummaries } from '../rows';
import { useMe } from '../session';
import { totalOf } from '../sites/tallies';

/** The sites on which this user can do something about a record. */
export function useWorkSites() {
  const me = useMe();
  const summaries = useLaggingSummaries();
  return useMemo(
    () => summaries.filter(({ site }) => levelOn(site.teams, me) === 'write'),
    [summaries, me],
  );
}

/** The stages that wait for this user, by `reviewTally`, with their steps out of each. */
export function useMyStages(): ReadonlyMap<string, Step[]> | undefined {
  const { role } = useMe();
  const workflows = useRows(SHARED, 'workflows');
  return useMemo(() => {
    const stages = workflows?.flatMap((workflow) =>
      workflow.stages.map(({ key }) => {
        const steps = stepsAwaiting(workflow, key, role);
        return [reviewTally(workflow.id, key), steps] as const;
      }),
    );
    return stages && new Map(stages.filter(([, steps]) => steps.length > 0));
  }, [workflows, role]);
}

/** Counted from the start-up tallies, so that no site is read. */
export function useMyRecordWork() {
  const { id } = useMe();
  const sites = useWorkSites();
  const stages = useMyStages();
  return useMemo(() => {
    const total = (keys: string[]) => totalOf(sites, keys);
    return {
      drafts: total([draftsTally(id)]),
      sentBack: total([sentBackTally(id)]),
      review: total([...(stages?.keys() ?? [])]),
    };
  }, [sites, stages, id]);
}

/** This user's records that were sent back, the latest first. */
export function useSentBack() {
  const { id } = useMe();
  const sites = useWorkSites();
  const unfinished = useIndex('unfinished');
  return useMemo(() => {
    const names = new Map(sites.map(({ site }) => [site.id, site.name]));
    return unfinished
      ?.flatMap(({ sentBack, ...entry }) => {
        const siteName = names.get(entry.siteId);
        return sentBack && siteName && entry.by.id === id ? { ...entry, sentBack, siteName } : [];
      })
      .sort((a, b) => b.sentBack.at - a.sentBack.at);
  }, [unfinished, sites, id]);
}

export type SentBack = NonNullable<ReturnType<typeof useSentBack>>[number];
