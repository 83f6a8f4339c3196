import { managers } from '@emberseal/domain/access/permissions';

import { flag, staff, type Routes } from '../../navigation/routeTypes';

export type IssuesParams = {
  Issues:
    | {
        siteId?: string;
        assigneeId?: string;
        severity?: string;
        status?: string;
        overdue?: boolean;
        /** The one that is open beside the list, at a desk. */
        issueId?: string;
      }
    | undefined;
  Issue: { siteId: string; issueId: string };
  NewIssue: {
    siteId: string;
    itemId?: string;
    inspectionId?: string;
    planId?: string;
    x?: number;
    y?: number;
  };
  Defects: undefined;
};

export const issuesRoutes: Routes<IssuesParams> = {
  Issues: { path: 'issues', parse: { overdue: flag } },
  Issue: { path: 'sites/:siteId/issues/:issueId' },
  NewIssue: { path: 'sites/:siteId/new-issue', parse: { x: Number, y: Number }, allow: staff },
  Defects: { path: 'defects', allow: managers },
};
