import { dequal } from 'dequal';
import { useMemo } from 'react';

import type { Inspection } from '@emberseal/domain/inspections/model';
import { summaryOf } from '@emberseal/domain/inspections/summary';
import { finalMarksOf, walkOf, type WalkSources } from '@emberseal/domain/inspections/walk/walk';
import type { Item } from '@emberseal/domain/items/model';
import { isStanding } from '@emberseal/domain/items/status';
import { byId } from '@emberseal/domain/lists/keyBy';
import { oncePer } from '@emberseal/domain/lists/oncePer';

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

const indexOf = oncePer((items: Items) => byId(items));

function arePlacedAlike(kept: Items, list: Items): boolean {
  if (kept === list) return true;
  if (kept.length !== list.length) return false;
  const before = indexOf(kept);
  return list.every((item) => isPlacedAlike(item, before.get(item.id)));
}

/**
 * Every result changes an item, and a tap must not cost a look at them all. So this looks only
 * once things go quiet, and keeps its answer unless an item has come, gone or moved.
 */
function whenRearranged(items: Query<Items>): Query<Items> {
  let kept: Items | undefined;
  return {
    load: items.load,
    get() {
      const list = items.get();
      if (!list) return undefined;
      if (!kept || !arePlacedAlike(kept, list)) kept = list;
      return kept;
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
