import type { Routes } from '../../navigation/routeTypes';

export type ReportsParams = {
  Reports:
    | { siteId?: string; kind?: string; itemId?: string; planId?: string; inspectionId?: string }
    | undefined;
};

export const reportsRoutes: Routes<ReportsParams> = {
  Reports: { path: 'reports', screen: () => require('./ReportsScreen').ReportsScreen },
};
