import type { Plan } from '@emberseal/domain/plans/model';
import { useState } from 'react';

import { usePlanDrawing } from '../../../application/plans/usePlanDrawing';
import { usePlanItems } from '../../../application/plans/usePlanItems';
import type { PlansParams } from '../routes';
import { usePinning } from './usePinning';
import { useSelectedItem } from './useSelectedItem';
import { useStatusFilter } from './useStatusFilter';

export type ViewerProps = Readonly<{
  plan: Plan;
  params: PlansParams['Plan'];
  setParams: (changes: Partial<PlansParams['Plan']>) => void;
}>;

export function usePlanViewer(props: ViewerProps) {
  const { plan, params, setParams } = props;
  const items = usePlanItems(params.siteId, plan.id);
  const [earlierId, setEarlierId] = useState<string>();
  const { drawing } = usePlanDrawing(params.siteId, plan.id);
  const selection = useSelectedItem(props, items);
  return {
    siteId: params.siteId,
    plan,
    items,
    filter: useStatusFilter(items, selection.item),
    selection,
    // A pin dropped on an old drawing could be in another room on the one in use.
    pinning: usePinning(props, { readOnly: earlierId !== undefined || drawing === null }),
    revision: {
      id: earlierId,
      show: (id?: string) => setEarlierId(id === plan.drawingIds.at(-1) ? undefined : id),
    },
    switchTo: (planId: string, itemId?: string) =>
      setParams({ planId, itemId, savedItemId: undefined }),
  };
}

export type Viewer = ReturnType<typeof usePlanViewer>;
