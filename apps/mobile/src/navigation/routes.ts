import type { RouteProp } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import { accountRoutes, type AccountParams } from '../screens/account/routes';
import { formsRoutes, type FormsParams } from '../screens/forms/routes';
import { importRoutes, type ImportParams } from '../screens/import/routes';
import { inspectionsRoutes, type InspectionsParams } from '../screens/inspections/routes';
import { issuesRoutes, type IssuesParams } from '../screens/issues/routes';
import { itemsRoutes, type ItemsParams } from '../screens/items/routes';
import { peopleRoutes, type PeopleParams } from '../screens/people/routes';
import { plansRoutes, type PlansParams } from '../screens/plans/routes';
import { portfolioRoutes, type PortfolioParams } from '../screens/portfolio/routes';
import { recordRoutes, type RecordParams } from '../screens/record/routes';
import { reportsRoutes, type ReportsParams } from '../screens/reports/routes';
import { reviewRoutes, type ReviewParams } from '../screens/review/routes';
import { sitesRoutes, type SitesParams } from '../screens/sites/routes';
import { storageRoutes, type StorageParams } from '../screens/storage/routes';
import { syncRoutes, type SyncParams } from '../screens/sync/routes';
import { systemsRoutes, type SystemsParams } from '../screens/systems/routes';
import { workflowsRoutes, type WorkflowsParams } from '../screens/workflows/routes';
import type { Routes } from './routeTypes';

export type Params = AccountParams &
  FormsParams &
  ImportParams &
  InspectionsParams &
  IssuesParams &
  ItemsParams &
  PeopleParams &
  PlansParams &
  PortfolioParams &
  RecordParams &
  ReportsParams &
  ReviewParams &
  SitesParams &
  StorageParams &
  SyncParams &
  SystemsParams &
  WorkflowsParams;

export type RouteName = keyof Params;

export type ScreenProps<Name extends RouteName> = Readonly<{
  route: RouteProp<Params, Name>;
  navigation: NativeStackNavigationProp<Params, Name>;
}>;

export const routes: Routes<Params> = {
  ...accountRoutes,
  ...formsRoutes,
  ...importRoutes,
  ...inspectionsRoutes,
  ...issuesRoutes,
  ...itemsRoutes,
  ...peopleRoutes,
  ...plansRoutes,
  ...portfolioRoutes,
  ...recordRoutes,
  ...reportsRoutes,
  ...reviewRoutes,
  ...sitesRoutes,
  ...storageRoutes,
  ...syncRoutes,
  ...systemsRoutes,
  ...workflowsRoutes,
};

export const routeNames = Object.keys(routes) as RouteName[];
