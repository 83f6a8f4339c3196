import { dequal } from 'dequal';
import { useMemo } from 'react';

import type { Inspection } from '@emberseal/domain/inspections/model';
import { summaryOf } from '@emberseal/domain/inspections/summary';
import { finalMarksOf, walkOf, type WalkSources } from '@emberseal/domain/inspections/walk/walk';
import type { Item } from '@emberseal/domain/items/model';
import { isStanding } from '@emberseal/domain/items/status';

import type { Query } from '../../db/View';
import { useRows } from '../rows';
import { useWorkspace } from '../session';
import { useWorkedOut } from '../useWorkedOut';
import { useFollowed } from '../watching';

type Items = readonly Item[];

const QUIET_MS = 600;

const isPlacedAlike = (a: Item, b: Item | undefined) =>
  a === b ||
  (a.level === b?.level &&
    a.number === b.number &&
    a.buildingId === b.buildingId &&
    isStanding(a) === isStanding(b) &&
    dequal(a.pin, b.pin));

/**
 * Every result changes an item, and a tap must not cost a look at them all. So this looks only
 * once things go quiet, and keeps its answer unless an item has come, gone or moved.
 */
function whenRearranged(items: Query<Items>): Query<Items> {
  let kept: { list: Items; byId: Map<string, Item> } | undefined;
  return {
    load: items.load,
    get() {
      const list = items.get();
      if (!list) return undefined;
      const alike =
        list.length === kept?.list.length &&
        list.every((item) => isPlacedAlike(item, kept?.byId.get(item.id)));
      if (!alike) kept = { list, byId: new Map(list.map((item) => [item.id, item])) };
      return kept?.list;
    },
    subscribe(listener) {
      let timer: ReturnType<typeof setTimeout> | undefined;
      const stop = items.subscribe(() => {
        clearTimeout(timer);
        timer = setTimeout(listener, QUIET_MS);
      });
      return () => {
        clearTimeout(timer);
        stop();
      };
    },
  };
}

function useSources(siteId: string, items: Items | undefined): WalkSources | undefined {
  const checklists = useRows(siteId, 'checklists');
  const buildings = useRows(siteId, 'buildings');
  const plans = useRows(siteId, 'plans');
  return useMemo(
    () => items && checklists && buildings && plans && { items, checklists, buildings, plans },
    [items, checklists, buildings, plans],
  );
}

/** The order of the checklist. Its items are right about place only: read one's row to show it. */
export function useWalk(siteId: string, inspection: Inspection) {
  const { view } = useWorkspace().store;
  const items = useFollowed(
    useMemo(() => whenRearranged(view.rows(siteId, 'items')), [view, siteId]),
  );
  const sources = useSources(siteId, items);
  const finalMarks = finalMarksOf(inspection);
  const steps = useMemo(
    () => sources && walkOf(inspection.id, sources, finalMarks),
    [inspection.id, sources, finalMarks],
  );
  return useWorkedOut(steps);
}

export function useSummary(siteId: string, inspection: Inspection) {
  const sources = useSources(siteId, useRows(siteId, 'items'));
  const { view } = useWorkspace().store;
  const results = useFollowed(
    useMemo(() => view.rowsUnder(siteId, 'results', inspection.id), [view, siteId, inspection.id]),
  );
  const steps = useMemo(
    () => sources && results && summaryOf(inspection, { ...sources, results }),
    [inspection, sources, results],
  );
  return useWorkedOut(steps);
}
