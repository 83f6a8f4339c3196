import { managers } from '@emberseal/domain/access/permissions';

import { flag, type Routes } from '../../navigation/routeTypes';

export type PlansParams = {
  Plan: {
    siteId: string;
    planId: string;
    /** Show this pin. */
    itemId?: string;
    /** Show the bar for the item just saved. */
    savedItemId?: string;
    /** Pin or move this item. */
    placeItemId?: string;
    placeUnpinned?: boolean;
    inspectionId?: string;
  };
  UploadPlan: { siteId: string; buildingId: string; replacePlanId?: string };
};

export const plansRoutes: Routes<PlansParams> = {
  Plan: { path: 'sites/:siteId/plans/:planId', parse: { placeUnpinned: flag } },
  UploadPlan: { path: 'sites/:siteId/buildings/:buildingId/upload', allow: managers },
};
