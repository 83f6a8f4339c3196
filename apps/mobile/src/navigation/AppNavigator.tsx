import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { Platform } from 'react-native';

import { usePerson } from '../application/account/person';
import { ResumeTyping } from '../screens/record/ResumeTyping';
import { useReducedMotion } from '../theme/useReducedMotion';
import { useTheme } from '../theme/useTheme';
import { mayOpen } from './destinations';
import { HomeTabs } from './HomeTabs';
import { linking } from './linking';
import { NotForYouScreen } from './NotForYouScreen';
import { WarmingUp } from './preloading';
import { routeNames, routes } from './routes';
import { screenOf } from './screenOf';
import { Shell } from './Shell';
import { StackFrame } from './StackFrame';
import { HOME, isTab } from './tabs';

const Stack = createNativeStackNavigator();

type Props = Readonly<{
  /** The next person starts afresh, not at the address where the last one left off. */
  afterSignOut: boolean;
}>;

export function AppNavigator({ afterSignOut }: Props) {
  const person = usePerson();
  const still = useReducedMotion();
  const names = routeNames.filter(
    (name) => !isTab(name) && Boolean(routes[name].signedOut) === !person,
  );
  return (
    <NavigationContainer
      linking={linking}
      {...(afterSignOut && { initialState: { routes: [{ name: 'SignIn' }] } })}
      theme={useNavigationTheme()}
      documentTitle={{
        formatter: (options) => [options?.title, 'Emberseal'].filter(Boolean).join(' · '),
      }}
    >
      <Stack.Navigator
        // A link opened while signed out, such as a label's, is followed after signing in.
        UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
        layout={({ state, navigation, children }) => (
          <Shell {...{ person, state, navigation }}>{children}</Shell>
        )}
        screenLayout={({ children }) => <StackFrame>{children}</StackFrame>}
        screenOptions={{
          headerShown: false,
          // On iOS 26, dragging a plan or a signature to the right would otherwise swipe it away.
          fullScreenGestureEnabled: false,
          animation: still ? 'none' : 'default',
          // Leaves the hiding of covered screens to `RouteFrame`, so that Back lays nothing out.
          presentation: Platform.OS === 'web' ? 'transparentModal' : 'card',
        }}
      >
        {person && <Stack.Screen name={HOME} component={HomeTabs} />}
        {names.map((name) => (
          <Stack.Screen
            key={name}
            name={name}
            component={!person || mayOpen(name, person.role) ? screenOf(name) : NotForYouScreen}
          />
        ))}
      </Stack.Navigator>
      {person && <ResumeTyping />}
      <WarmingUp />
    </NavigationContainer>
  );
}

function useNavigationTheme() {
  const { dark, colours } = useTheme();
  return useMemo(
    () => ({ ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background: colours.page } }),
    [dark, colours],
  );
}
