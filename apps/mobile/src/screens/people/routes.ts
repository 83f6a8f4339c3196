import { admins } from '@emberseal/domain/access/permissions';

import type { Routes } from '../../navigation/routeTypes';

export type PeopleParams = {
  People: { tab?: 'people' | 'teams'; openId?: string } | undefined;
  Person: { userId: string };
  Team: { teamId: string };
  Activity: undefined;
  SiteAccess: { siteId: string };
  ForgotPassword: { email?: string } | undefined;
};

export const peopleRoutes: Routes<PeopleParams> = {
  People: { path: 'people', allow: admins },
  Person: { path: 'people/:userId', allow: admins },
  Team: { path: 'teams/:teamId', allow: admins },
  Activity: { path: 'activity', allow: admins },
  SiteAccess: { path: 'sites/:siteId/access', allow: admins },
  ForgotPassword: { path: 'forgot-password', signedOut: true },
};
