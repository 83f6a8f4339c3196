import type { Item } from '@emberseal/domain/items/model';
import type { Plan, Point } from '@emberseal/domain/plans/model';
import { needsPin } from '@emberseal/domain/items/status';
import { itemsToPlaceOn } from '@emberseal/domain/plans/planItems';
import { useMemo, useState } from 'react';

import { useCommands } from '../../../application/commands';
import { useRows } from '../../../application/rows';

/** Works through the items that have no pin, at one press each. Undefined unless it is active. */
export function usePlacingQueue(siteId: string, plan: Plan, active: boolean) {
  const { run } = useCommands();
  const items = useRows(siteId, 'items');
  const plans = useRows(siteId, 'plans');
  const [steps, setSteps] = useState<readonly { item: Item; placed: boolean }[]>([]);
  const waiting = useMemo(() => {
    if (!active || !items || !plans) return undefined;
    const skipped = new Set(steps.map(({ item }) => item.id));
    const here = itemsToPlaceOn(plan, plans, items).filter(({ id }) => !skipped.has(id));
    return { here, others: items.filter(needsPin).length - here.length };
  }, [active, plan, plans, items, steps]);
  if (!waiting) return undefined;

  const [next] = waiting.here;
  const last = steps.at(-1);
  return {
    next,
    left: waiting.here.length,
    /** Skipped, or belonging on other plans. */
    others: waiting.others,
    last: last?.item,
    skip: () => next && setSteps([...steps, { item: next, placed: false }]),
    async place(spot: Point) {
      if (!next) return;
      await run('item.place', siteId, { itemId: next.id, pin: { planId: plan.id, ...spot } });
      setSteps([...steps, { item: next, placed: true }]);
    },
    async undo() {
      if (last?.placed) await run('item.place', siteId, { itemId: last.item.id, pin: null });
      setSteps(steps.slice(0, -1));
    },
  };
}

export type PlacingQueue = NonNullable<ReturnType<typeof usePlacingQueue>>;
