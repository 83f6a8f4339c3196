import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';

import { useClearOfNotices } from '../components/footRoom';
import { Icon } from '../components/Icon';
import { Tappable } from '../components/Tappable';
import { Text } from '../components/Text';
import { radius, space } from '../theme/scale';
import { useTheme } from '../theme/useTheme';
import { DESTINATIONS, type Destination } from './destinations';
import { TAB_NAMES } from './tabs';
import { useDestinationCounts } from './useDestinationCounts';

const HEIGHT = 66;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { colours } = useTheme();
  const counts = useDestinationCounts();
  useClearOfNotices('tabs', HEIGHT);
  const safeArea = {
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View
      role="tablist"
      aria-label="Main"
      style={[styles.bar, safeArea, { backgroundColor: colours.surface }]}
    >
      {TAB_NAMES.map((name, index) => (
        <Tab
          key={name}
          name={name}
          count={counts[name] ?? 0}
          selected={index === state.index}
          onPress={() => navigation.navigate(name, state.routes[index]?.params)}
        />
      ))}
    </View>
  );
}

type TabProps = Readonly<{
  name: Destination;
  count: number;
  selected: boolean;
  onPress: () => void;
}>;

function Tab({ name, count, selected, onPress }: TabProps) {
  const { colours, tints } = useTheme();
  const { label, icon } = DESTINATIONS[name];
  const tone = selected ? 'accent' : 'muted';
  return (
    <Tappable
      role="tab"
      aria-label={count > 0 ? `${label}, ${count} waiting` : label}
      aria-selected={selected}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.pill, selected && { backgroundColor: tints.accent }]}>
        <Icon name={icon} tone={tone} />
        {count > 0 && (
          <View style={[styles.count, { backgroundColor: colours.accent }]}>
            <Text variant="tab" tone="onAccent" maxFontSizeMultiplier={1.2}>
              {count > 99 ? '99+' : count}
            </Text>
          </View>
        )}
      </View>
      <Text variant="tab" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row' },
  tab: {
    flex: 1,
    minHeight: HEIGHT,
    alignItems: 'center',
    gap: 2,
    paddingVertical: space.small,
    borderRadius: radius.card,
  },
  pill: {
    width: 56,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
  },
  count: {
    position: 'absolute',
    top: -2,
    left: 32,
    minWidth: 16,
    alignItems: 'center',
    paddingHorizontal: space.tiny,
    borderRadius: radius.pill,
  },
});
