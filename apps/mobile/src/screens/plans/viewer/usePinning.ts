import type { Point } from '@emberseal/domain/plans/model';
import { useState } from 'react';

import { useCan, useCommands } from '../../../application/commands';
import { useRow } from '../../../application/rows';
import { notify } from '../../../components/notices';
import { useAction } from '../../../components/useAction';
import { useGo } from '../../../navigation/useGo';
import { usePlacingQueue } from './usePlacingQueue';
import type { ViewerProps } from './usePlanViewer';

/** What the next press on the plan will start. */
export type Aim =
  | Readonly<{ at: 'record'; sameAs?: Readonly<{ id: string; number: string }> }>
  | Readonly<{ at: 'defect' }>;

/** All that a press on the plan can do: add a record or a defect, or place an item's pin. */
export function usePinning({ plan, params, setParams }: ViewerProps, { readOnly = false }) {
  const go = useGo();
  const { run, newId } = useCommands();
  const { siteId, inspectionId } = params;
  const { id: planId, buildingId } = plan;
  const allowed = useCan('item.place', siteId) && !readOnly;
  const [aim, setAim] = useState<Aim>();
  const moving = useRow(siteId, 'items', params.placeItemId);
  const queue = usePlacingQueue(siteId, plan, params.placeUnpinned === true);

  function add(spot: Point) {
    setAim(undefined);
    const place = { siteId, planId, ...spot, inspectionId };
    if (aim?.at === 'defect') go.to('NewIssue', place);
    else go.to('NewRecord', { ...place, buildingId, itemId: newId(), sameAs: aim?.sameAs?.id });
  }

  const place = useAction(async (spot: Point) => {
    if (!moving) return queue?.place(spot);
    const { id: itemId, number, pin } = moving;
    await run('item.place', siteId, { itemId, pin: { planId, ...spot } });
    setParams({ placeItemId: undefined, savedItemId: undefined, itemId });
    notify(`${number} ${pin ? 'moved' : 'pinned'}`, {
      undo: () => run('item.place', siteId, { itemId, pin }),
    });
  });

  const item = moving ?? queue?.next;
  const onPressSpot = item ? place.run : aim && add;
  const only = (changes: Partial<ViewerProps['params']>, next?: Aim) => {
    setParams({ placeItemId: undefined, placeUnpinned: undefined, ...changes });
    setAim(next);
  };

  return {
    allowed,
    aim,
    moving,
    queue,
    /** The item that the next press will place. */
    item,
    onPressSpot: allowed ? onPressSpot : undefined,
    onLongPressSpot: allowed ? add : undefined,
    takeAim: (next: Aim) =>
      params.placeItemId || params.placeUnpinned ? only({}, next) : setAim(next),
    move: (placeItemId: string) => only({ placeItemId }),
    placeUnpinned: () => only({ placeUnpinned: true, itemId: undefined, savedItemId: undefined }),
    stop: () => only({}),
  };
}
