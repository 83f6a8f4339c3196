import type { Access } from '@emberseal/domain/access/model';
import {
  getFocusedRouteNameFromRoute,
  type NavigationHelpers,
  type NavigationState,
  type ParamListBase,
} from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { useIsWide } from '../theme/useIsWide';
import type { Destination } from './destinations';
import { Sidebar } from './Sidebar';
import { HOME } from './tabs';
import { onStack } from './useGo';

type Props = Readonly<{
  person: Access | null;
  state: NavigationState;
  navigation: Pick<NavigationHelpers<ParamListBase>, 'navigate'>;
  children: ReactNode;
}>;

/** Lies around the whole stack, so that the sidebar stays in view on every screen. */
export function Shell({ person, state, navigation, children }: Props) {
  const wide = useIsWide();
  const open = useLatestCallback((name: Destination) => navigation.navigate(...onStack(name)));
  const top = state.routes[state.index];
  const showing = top?.name === HOME ? getFocusedRouteNameFromRoute(top) : top?.name;
  return (
    <View style={styles.shell}>
      {wide && person && <Sidebar person={person} showing={showing ?? 'Portfolio'} onOpen={open} />}
      <View role="main" style={styles.main}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ shell: { flex: 1, flexDirection: 'row' }, main: { flex: 1 } });
