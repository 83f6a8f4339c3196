import { StyleSheet, View } from 'react-native';

import type { Tone } from '../theme/palette';
import { radius, space } from '../theme/scale';
import { useTheme } from '../theme/useTheme';

type Props = Readonly<{
  /** Left out where words beside the bar already say what it shows. */
  label?: string;
  segments: readonly Readonly<{ value: number; tone: Tone }>[];
  /** What the segments leave of this shows as bare track. */
  total: number;
}>;

export function ProgressBar({ label, segments, total }: Props) {
  const { colours } = useTheme();
  const whole = total || 1;
  const done = segments.reduce((sum, { value }) => sum + value, 0);
  const parts = [...segments, { value: whole - done, tone: 'divider' as const }];
  return (
    <View
      accessible
      aria-hidden={!label}
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round((100 * done) / whole)}
      style={styles.track}
    >
      {parts.map(
        ({ value, tone }, index) =>
          value > 0 && (
            <View
              key={index}
              style={[
                styles.part,
                { flexGrow: (100 * value) / whole, backgroundColor: colours[tone] },
              ]}
            />
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    gap: 2,
    height: space.small,
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
  // One defect among thousands must still show.
  part: { minWidth: 6 },
});
