import { CommonActions, StackActions, useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { useHere } from './Here';
import type { Params, RouteName } from './routes';
import { SECTIONS } from './sections';
import { HOME, isTab } from './tabs';

/** A route's name with its params, which may be left out where none is required. */
export type Place = {
  [Name in RouteName]: undefined extends Params[Name]
    ? [name: Name, params?: Params[Name]]
    : [name: Name, params: Params[Name]];
}[RouteName];

/** How the stack addresses a route: a tab lies inside another navigator. */
export function onStack(name: RouteName, params?: object): [string, object | undefined] {
  return isTab(name) ? [HOME, { screen: name, params }] : [name, params];
}

/** Typed moves between screens. */
export function useGo() {
  const navigation = useNavigation();
  const { name: here, siteId: own } = useHere();
  const siteId = here === 'Site' ? undefined : own;

  return useMemo(() => {
    const backTo = (name: RouteName, params?: object) =>
      navigation.dispatch(StackActions.popTo(...onStack(name, params)));

    return {
      to(...[name, params]: Place) {
        if (isTab(name) && isTab(here)) navigation.dispatch(CommonActions.navigate(name, params));
        else if (isTab(name)) backTo(name, params);
        else navigation.dispatch(CommonActions.navigate(name, params));
      },
      /** Opens another of the screen that is showing, keeping this one to come back to. */
      push: (...[name, params]: Place) =>
        navigation.dispatch(StackActions.push(...onStack(name, params))),
      replace: (...[name, params]: Place) =>
        navigation.dispatch(StackActions.replace(...onStack(name, params))),
      /** Returns to that screen with these params, or puts it in this one's place if it is not open. */
      backTo: (...[name, params]: Place) => backTo(name, params),
      /** After a link or a reload there is nothing behind, so this goes one level up. */
      back() {
        const section = SECTIONS[here];
        if (navigation.canGoBack()) navigation.goBack();
        else if (section) backTo(section);
        else if (siteId) backTo('Site', { siteId });
        else backTo('Portfolio');
      },
    };
  }, [navigation, here, siteId]);
}
