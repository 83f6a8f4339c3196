import { staff, type Routes } from '../../navigation/routeTypes';

export type ReviewParams = {
  Review: undefined;
};

export const reviewRoutes: Routes<ReviewParams> = {
  Review: { path: 'review', allow: staff, screen: () => require('./ReviewScreen').ReviewScreen },
};
