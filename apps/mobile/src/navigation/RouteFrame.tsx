import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';

import { useSession } from '../application/session';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { Screen } from '../components/Screen';
import { Here } from './Here';

/** Keeps a fault inside its own screen, so that every other one still works. */
export function RouteFrame({ children }: Readonly<{ children: ReactNode }>) {
  const { services } = useSession();
  // A browser would let the Tab key walk into the screens that lie behind this one.
  const covered = !useIsFocused() && Platform.OS === 'web';
  return (
    <View style={[styles.frame, covered && styles.covered]}>
      <Here>
        <ErrorBoundary
          onError={services.reportError}
          frame={(message) => <Screen title="Something went wrong">{message}</Screen>}
        >
          {children}
        </ErrorBoundary>
      </Here>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  // Unlike `display: none`, this keeps the layout for when the screen is shown again.
  covered: { contentVisibility: 'hidden' } as ViewStyle,
});
