import type { Routes } from '../../navigation/routeTypes';

export type StorageParams = {
  Storage: undefined;
};

export const storageRoutes: Routes<StorageParams> = {
  Storage: { path: 'storage' },
};
