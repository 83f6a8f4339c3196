import { staff, type Routes } from '../../navigation/routeTypes';

export type SystemsParams = {
  Systems: { systemId?: string } | undefined;
};

export const systemsRoutes: Routes<SystemsParams> = {
  Systems: { path: 'systems', allow: staff },
};
