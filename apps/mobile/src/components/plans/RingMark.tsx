import { sum } from '@emberseal/domain/lists/sumOf';
import { RING_SIZE, ringShares } from '@emberseal/domain/plans/markers';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import type { Tone } from '../../theme/palette';
import { fontFamily, radius, typeScale } from '../../theme/scale';
import { onPaper, paper } from './paper';
import { MARK_SHADOW } from './PinMark';
import type { PlanPin } from './planPins';

const CLOCKWISE: readonly Tone[] = ['bad', 'waiting', 'accent', 'neutral', 'good'];
const STROKE = 5;
const CENTRE = RING_SIZE / 2;
const RADIUS = CENTRE - STROKE / 2 - 1;
const ROUND = 2 * Math.PI * RADIUS;

/** Several pins as their count, inside a ring of their statuses. */
export function RingMark({ pins }: Readonly<{ pins: readonly PlanPin[] }>) {
  const counts = { bad: 0, waiting: 0, accent: 0, neutral: 0, good: 0 };
  for (const { look } of pins) counts[look.tone] += 1;
  const shares = ringShares(CLOCKWISE.map((tone) => counts[tone]));
  const arcs = CLOCKWISE.map((tone, index) => ({
    tone,
    share: shares[index] ?? 0,
    start: sum(shares.slice(0, index)),
  })).filter(({ share }) => share > 0);

  return (
    <View style={styles.ring}>
      <Svg width={RING_SIZE} height={RING_SIZE} style={styles.arcs}>
        {arcs.map(({ tone, share, start }) => (
          <Circle
            key={tone}
            cx={CENTRE}
            cy={CENTRE}
            r={RADIUS}
            fill="none"
            stroke={onPaper[tone]}
            strokeWidth={STROKE}
            strokeDasharray={[share * ROUND, (1 - share) * ROUND]}
            // A circle's stroke starts at three o'clock, and the ring at twelve.
            strokeDashoffset={(1.25 - start) * ROUND}
          />
        ))}
      </Svg>
      <Text allowFontScaling={false} style={[styles.count, pins.length > 99 && styles.long]}>
        {pins.length > 999 ? `${Math.floor(pins.length / 1000)}k+` : pins.length}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: paper,
    boxShadow: MARK_SHADOW,
  },
  arcs: { position: 'absolute' },
  count: { ...typeScale.label, fontFamily: fontFamily.bold, color: onPaper.text },
  long: { fontSize: typeScale.tab.fontSize },
});
