import type { Routes } from '../../navigation/routeTypes';

export type SyncParams = {
  Sync: undefined;
};

export const syncRoutes: Routes<SyncParams> = {
  Sync: { path: 'sync' },
};
