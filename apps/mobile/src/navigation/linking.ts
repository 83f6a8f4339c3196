import type {
  LinkingOptions,
  NavigatorScreenParams,
  ParamListBase,
} from '@react-navigation/native';

import { routeNames, routes, type RouteName } from './routes';
import { HOME, isTab } from './tabs';

function pathsOf(names: readonly RouteName[]) {
  return Object.fromEntries(
    names.map((name) => [name, { path: routes[name].path, parse: { ...routes[name].parse } }]),
  );
}

export const linking: LinkingOptions<{ [HOME]: NavigatorScreenParams<ParamListBase> }> = {
  // A phone hands over only the web links that app.config.ts claims, which are those on labels.
  prefixes: ['emberseal://', 'https://*'],
  config: {
    screens: {
      [HOME]: { screens: pathsOf(routeNames.filter(isTab)) },
      ...pathsOf(routeNames.filter((name) => !isTab(name))),
    },
  },
};
