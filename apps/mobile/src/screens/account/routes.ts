import type { Routes } from '../../navigation/routeTypes';

export type AccountParams = {
  SignIn: { email?: string } | undefined;
  More: undefined;
  Settings: undefined;
};

export const accountRoutes: Routes<AccountParams> = {
  SignIn: {
    path: 'sign-in',
    signedOut: true,
    screen: () => require('./SignInScreen').SignInScreen,
  },
  More: { path: 'more', screen: () => require('./MoreScreen').MoreScreen },
  Settings: { path: 'settings', screen: () => require('./SettingsScreen').SettingsScreen },
};
