import { dotted } from '@emberseal/domain/text/dotted';
import { useState } from 'react';

import { inOrder } from '@emberseal/domain/sites/buildings';

import { useRows } from '../../../application/rows';
import type { ChecklistState } from './useChecklist';

/** The plan follows the item that is showing, until another plan is chosen by hand. */
export function useShownPlan({ siteId, stop }: ChecklistState) {
  const buildings = useRows(siteId, 'buildings') ?? [];
  const plans = inOrder(useRows(siteId, 'plans') ?? []);
  const [chosen, setChosen] = useState<{ planId: string; itemId?: string }>();
  const options = inOrder(buildings).flatMap((building) =>
    plans
      .filter(({ buildingId }) => buildingId === building.id)
      .map(({ id, name }) => ({ value: id, label: dotted(building.name, name) })),
  );
  const planId = chosen && chosen.itemId === stop?.itemId ? chosen.planId : stop?.item.pin?.planId;
  return {
    options,
    shown: options.find(({ value }) => value === planId) ?? options[0],
    choose: (id: string) => setChosen({ planId: id, itemId: stop?.itemId }),
  };
}
