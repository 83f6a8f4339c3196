import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { Unhurried } from '../components/Unhurried';
import { useIsWide } from '../theme/useIsWide';
import { RouteFrame } from './RouteFrame';
import { screenOf } from './screenOf';
import { TabBar } from './TabBar';
import { TAB_NAMES } from './tabs';

const Tabs = createBottomTabNavigator();

export function HomeTabs() {
  const wide = useIsWide();
  return (
    <Tabs.Navigator
      backBehavior="fullHistory"
      tabBar={(props) =>
        !wide && (
          <Unhurried>
            <TabBar {...props} />
          </Unhurried>
        )
      }
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <RouteFrame>{children}</RouteFrame>}
    >
      {TAB_NAMES.map((name) => (
        <Tabs.Screen key={name} name={name} component={screenOf(name)} />
      ))}
    </Tabs.Navigator>
  );
}
