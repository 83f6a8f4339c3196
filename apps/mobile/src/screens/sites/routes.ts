import type { Routes } from '../../navigation/routeTypes';

export type SitesParams = {
  Site: { siteId: string; tab?: 'plans' | 'records' | 'issues' | 'inspections' | 'documents' };
};

export const sitesRoutes: Routes<SitesParams> = {
  Site: { path: 'sites/:siteId' },
};
