import { managers } from '@emberseal/domain/access/permissions';

import { flag, type Routes } from '../../navigation/routeTypes';

export type InspectionsParams = {
  /** The one that is open beside the list, at a desk. */
  Inspections: { siteId?: string; inspectionId?: string } | undefined;
  Inspection: {
    siteId: string;
    inspectionId: string;
    itemId?: string;
    /** That item's record was saved just now, on the way round. */
    recorded?: boolean;
  };
  InspectionSummary: { siteId: string; inspectionId: string };
  ScheduleInspection: { siteId?: string; inspectionId?: string; type?: string } | undefined;
};

export const inspectionsRoutes: Routes<InspectionsParams> = {
  Inspections: { path: 'inspections' },
  Inspection: { path: 'sites/:siteId/inspections/:inspectionId', parse: { recorded: flag } },
  InspectionSummary: { path: 'sites/:siteId/inspections/:inspectionId/summary' },
  ScheduleInspection: { path: 'inspections/schedule', allow: managers },
};
