import type { Filters } from '@emberseal/reports/request';

import { flag, type Routes } from '../../navigation/routeTypes';

/** Every choice is in the URL, so that a report can be linked to and made again. */
export type ReportChoices = Filters & {
  siteId?: string;
  kind?: string;
  format?: string;
  inspectionId?: string;
  severity?: string;
  issueStatus?: string;
  assigneeId?: string;
  overdue?: boolean;
  everySite?: boolean;
};

export type ReportsParams = { Reports: ReportChoices | undefined };

export const reportsRoutes: Routes<ReportsParams> = {
  Reports: {
    path: 'reports',
    parse: {
      byApproval: flag,
      earlierWork: flag,
      everything: flag,
      overdue: flag,
      everySite: flag,
    },
  },
};
