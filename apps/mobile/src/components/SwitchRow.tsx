import { StyleSheet, View } from 'react-native';

import { radius, space, touchTarget } from '../theme/scale';
import { useTheme } from '../theme/useTheme';
import { Stack } from './Stack';
import { Tappable } from './Tappable';
import { Text } from './Text';

type Props = Readonly<{
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
}>;

/** The whole row is the switch, since the track alone is too small for a glove. */
export function SwitchRow({ label, description, value, onChange }: Props) {
  const { colours } = useTheme();
  const track = value
    ? { backgroundColor: colours.accent, borderColor: colours.accent }
    : { backgroundColor: colours.field, borderColor: colours.outline };
  return (
    <Tappable
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Stack grow gap="none">
        <Text>{label}</Text>
        {description ? (
          <Text variant="small" tone="muted">
            {description}
          </Text>
        ) : null}
      </Stack>
      <View style={[styles.track, value && styles.on, track]}>
        <View
          style={[styles.thumb, { backgroundColor: value ? colours.onAccent : colours.outline }]}
        />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.medium,
    minHeight: touchTarget,
    marginHorizontal: -space.small,
    padding: space.small,
    borderRadius: radius.field,
  },
  track: { width: 52, padding: space.tiny, borderRadius: radius.pill, borderWidth: 1 },
  on: { alignItems: 'flex-end' },
  thumb: { width: 22, height: 22, borderRadius: radius.pill },
});
