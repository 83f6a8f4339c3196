import { managers } from '@emberseal/domain/access/permissions';

import type { Routes } from '../../navigation/routeTypes';

export type ImportParams = {
  Import: { siteId: string };
};

export const importRoutes: Routes<ImportParams> = {
  Import: { path: 'sites/:siteId/import', allow: managers },
};
