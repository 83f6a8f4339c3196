import { figure } from '@emberseal/domain/text/counting';
import { ScrollView, StyleSheet, View } from 'react-native';

import { radius, space, touchTarget } from '../theme/scale';
import { useIsWide } from '../theme/useIsWide';
import { useTheme } from '../theme/useTheme';
import { Tappable } from './Tappable';
import { Text } from './Text';

type Props<Value extends string> = Readonly<{
  tabs: readonly Readonly<{ value: Value; label: string; count?: number }>[];
  value: Value;
  onChange: (value: Value) => void;
}>;

export function Tabs<Value extends string>({ tabs, value, onChange }: Props<Value>) {
  const { colours } = useTheme();
  const wide = useIsWide();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={[styles.strip, !wide && styles.edgeToEdge, { borderColor: colours.divider }]}
      contentContainerStyle={styles.grow}
    >
      <View role="tablist" style={[styles.tabs, styles.grow]}>
        {tabs.map((tab) => {
          const selected = tab.value === value;
          const tone = selected ? 'accent' : 'muted';
          return (
            <Tappable
              key={tab.value}
              role="tab"
              aria-selected={selected}
              onPress={() => onChange(tab.value)}
              style={[styles.tab, wide ? styles.roomy : styles.grow]}
            >
              <Text variant={wide ? 'strong' : 'label'} tone={tone}>
                {tab.label}
              </Text>
              {tab.count ? (
                <Text variant="small" tone={tone} tabular>
                  {figure(tab.count)}
                </Text>
              ) : null}
              {selected && <View style={[styles.mark, { backgroundColor: colours.accent }]} />}
            </Tappable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, borderBottomWidth: 1 },
  edgeToEdge: { marginHorizontal: -space.large },
  tabs: { flexDirection: 'row' },
  grow: { flexGrow: 1 },
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.tiny,
    minHeight: touchTarget,
    paddingHorizontal: space.small,
  },
  roomy: { gap: space.small, paddingHorizontal: space.large },
  mark: {
    position: 'absolute',
    left: space.small,
    right: space.small,
    bottom: 0,
    height: 3,
    borderTopLeftRadius: radius.pill,
    borderTopRightRadius: radius.pill,
  },
});
