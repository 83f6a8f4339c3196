import { admins } from '@emberseal/domain/access/permissions';

import type { Routes } from '../../navigation/routeTypes';

export type WorkflowsParams = {
  Workflows: undefined;
  WorkflowBuilder: { workflowId: string };
};

export const workflowsRoutes: Routes<WorkflowsParams> = {
  Workflows: { path: 'workflows', allow: admins },
  WorkflowBuilder: { path: 'workflows/:workflowId', allow: admins },
};
