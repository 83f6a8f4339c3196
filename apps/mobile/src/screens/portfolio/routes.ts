import type { Routes } from '../../navigation/routeTypes';

export type PortfolioParams = {
  Portfolio: undefined;
};

export const portfolioRoutes: Routes<PortfolioParams> = {
  Portfolio: { path: '' },
};
