import type { ReviewFilters } from '../../application/review/queue';
import { flag, staff, type Routes } from '../../navigation/routeTypes';

export type ReviewParams = {
  /** `open` is the item whose record is showing. */
  Review: (ReviewFilters & { open?: string }) | undefined;
};

export const reviewRoutes: Routes<ReviewParams> = {
  Review: { path: 'review', parse: { warnings: flag }, allow: staff },
};
