import { StyleSheet, View } from 'react-native';

import { radius, space } from '../theme/scale';
import { useTheme } from '../theme/useTheme';
import { ToggleRow } from './ToggleRow';

type Props = Readonly<{
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
}>;

export function SwitchRow({ label, description, value, onChange }: Props) {
  const { colours } = useTheme();
  const track = value
    ? { backgroundColor: colours.accent, borderColor: colours.accent }
    : { backgroundColor: colours.field, borderColor: colours.outline };
  const thumb = { backgroundColor: value ? colours.onAccent : colours.outline };
  return (
    <ToggleRow
      role="switch"
      {...{ label, description }}
      checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.on, track]}>
          <View style={[styles.thumb, thumb]} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 52, padding: space.tiny, borderRadius: radius.pill, borderWidth: 1 },
  on: { alignItems: 'flex-end' },
  thumb: { width: 22, height: 22, borderRadius: radius.pill },
});
