import { useMemo } from 'react';

import { resultAt } from '@emberseal/domain/inspections/checklist';
import type { Stop } from '@emberseal/domain/inspections/walk/walk';
import { RESULT_NAMES } from '@emberseal/domain/inspections/wording';

import { RESULT_LOOKS } from '../../../components/inspections/resultLooks';
import type { PlanPin } from '../../../components/plans/planPins';
import type { ChecklistState } from './useChecklist';

// A pin keeps its identity until its result changes, so a tap redraws one pin.
const known = new WeakMap<Stop, PlanPin>();

function pinOf(stop: Stop, marks: readonly string[]): PlanPin {
  const result = resultAt(marks, stop);
  const before = known.get(stop);
  if (before?.look === RESULT_LOOKS[result]) return before;
  const { id, number, current } = stop.item;
  const { x = 0, y = 0 } = stop.item.pin ?? {};
  const pin = {
    id,
    number,
    x,
    y,
    detail: current?.summary,
    look: RESULT_LOOKS[result],
    state: RESULT_NAMES[result],
  };
  known.set(stop, pin);
  return pin;
}

/** The checklist's items on one plan, each drawn as its result. */
export function usePlanPins({ walk, inspection: { marks } }: ChecklistState, planId?: string) {
  const stops = useMemo(
    () => walk.stops.filter(({ item }) => item.pin && item.pin.planId === planId),
    [walk, planId],
  );
  return useMemo(() => stops.map((stop) => pinOf(stop, marks)), [stops, marks]);
}
