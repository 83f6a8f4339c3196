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
  People: { path: 'people', allow: admins, screen: () => require('./PeopleScreen').PeopleScreen },
  Person: {
    path: 'people/:userId',
    allow: admins,
    screen: () => require('./PersonScreen').PersonScreen,
  },
  Team: { path: 'teams/:teamId', allow: admins, screen: () => require('./TeamScreen').TeamScreen },
  Activity: {
    path: 'activity',
    allow: admins,
    screen: () => require('./ActivityScreen').ActivityScreen,
  },
  SiteAccess: {
    path: 'sites/:siteId/access',
    allow: admins,
    screen: () => require('./SiteAccessScreen').SiteAccessScreen,
  },
  ForgotPassword: {
    path: 'forgot-password',
    signedOut: true,
    screen: () => require('./ForgotPasswordScreen').ForgotPasswordScreen,
  },
};
