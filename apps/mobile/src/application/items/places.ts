import { dotted } from '@emberseal/domain/text/dotted';
import { useMemo } from 'react';

import { optionsAmong } from '@emberseal/domain/items/listing';
import { levelsOn, type Place } from '@emberseal/domain/items/place';
import { inOrder } from '@emberseal/domain/sites/buildings';

import { useRow, useRows } from '../rows';

/** "Block A · Level 3". A pinned item follows its plan, whose level may have been renamed. */
export function usePlaceText(siteId: string, place: Place | null | undefined): string {
  const building = useRow(siteId, 'buildings', place?.buildingId);
  const plan = useRow(siteId, 'plans', place?.pin?.planId);
  return dotted(building?.name, plan?.level ?? place?.level);
}

/** The plan to open in order to pin an item: its own, else the likeliest. None on a site without. */
export function usePlanToPinOn(siteId: string, place?: Partial<Place>): string | undefined {
  const plans = inOrder(useRows(siteId, 'plans') ?? []);
  const inBuilding = plans.filter(({ buildingId }) => buildingId === place?.buildingId);
  const likeliest = inBuilding.find(({ level }) => level === place?.level) ?? inBuilding[0];
  return place?.pin?.planId ?? (likeliest ?? plans[0])?.id;
}

/** The levels of a site's plans and items, as options. */
export function useLevels(siteId: string) {
  const items = useRows(siteId, 'items');
  const plans = useRows(siteId, 'plans');
  return useMemo(() => {
    const levelOf = levelsOn(plans ?? []);
    const levels = [...(plans ?? []).map(({ level }) => level), ...(items ?? []).map(levelOf)];
    return optionsAmong(levels, (level) => [level]);
  }, [items, plans]);
}
