import type { Routes } from '../../navigation/routeTypes';

export type AccountParams = {
  SignIn: { email?: string } | undefined;
  More: undefined;
  Settings: undefined;
};

export const accountRoutes: Routes<AccountParams> = {
  SignIn: { path: 'sign-in', signedOut: true },
  More: { path: 'more' },
  Settings: { path: 'settings' },
};
