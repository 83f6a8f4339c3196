import type { Sight } from '@emberseal/domain/plans/camera';
import { PIN_SIZE, RING_SIZE, showsNumber, type Marker } from '@emberseal/domain/plans/markers';
import { counted, figure } from '@emberseal/domain/text/counting';
import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { radius, space, typeScale } from '../../theme/scale';
import { activationProps } from './activationProps';
import { onPaper, paper } from './paper';
import { Halo, PinMark } from './PinMark';
import type { PlanPin } from './planPins';
import { RingMark } from './RingMark';
import type { CameraControls } from './useCamera';

type Shared = Readonly<{ camera: CameraControls; onPress: (marker: Marker<PlanPin>) => void }>;

type Props = Shared &
  Readonly<{ markers: readonly Marker<PlanPin>[]; sight: Sight; selectedId?: string }>;

/** A pan moves this one layer. Only a zoom moves the markers in it, which keep their size. */
export function Markers({ markers, sight, selectedId, camera, onPress }: Props) {
  const { x, y } = camera;
  const motion = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }],
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, motion]}>
      {markers.map((marker) => (
        <PlacedMarker
          key={marker.id}
          {...{ marker, camera, onPress }}
          selected={selectedId !== undefined && marker.pins.some(({ id }) => id === selectedId)}
          numbered={showsNumber(marker, markers, sight)}
        />
      ))}
    </Animated.View>
  );
}

/** "14 pins: 12 approved, 2 defective". */
function ringLabel(pins: readonly PlanPin[]): string {
  const counts = new Map<string, number>();
  for (const { state } of pins) counts.set(state, (counts.get(state) ?? 0) + 1);
  const parts = [...counts].map(([state, count]) => `${figure(count)} ${state.toLowerCase()}`);
  return `${counted(pins.length, 'pin')}: ${parts.join(', ')}`;
}

type MarkerProps = Shared &
  Readonly<{ marker: Marker<PlanPin>; selected: boolean; numbered: boolean }>;

const looksTheSame = (one: MarkerProps, other: MarkerProps) =>
  one.camera === other.camera &&
  one.onPress === other.onPress &&
  one.selected === other.selected &&
  one.numbered === other.numbered &&
  one.marker.pins.length === other.marker.pins.length &&
  one.marker.pins.every((pin, index) => pin === other.marker.pins[index]);

const PlacedMarker = memo(function PlacedMarker(props: MarkerProps) {
  const { marker, selected, numbered, onPress } = props;
  const { scale, scene } = props.camera;
  const pin = marker.pins.length === 1 ? marker.pins[0] : undefined;
  const half = (pin ? PIN_SIZE : RING_SIZE) / 2;
  const across = marker.x * scene.picture.width;
  const down = marker.y * scene.picture.height;
  const place = useAnimatedStyle(() => ({
    transform: [
      { translateX: across * scale.get() - half },
      { translateY: down * scale.get() - half },
    ],
  }));
  return (
    <Animated.View
      role="button"
      aria-label={pin ? `Pin ${pin.number}, ${pin.state}` : ringLabel(marker.pins)}
      {...activationProps(() => onPress(marker))}
      style={[styles.marker, place]}
    >
      {selected && <Halo />}
      {pin ? <PinMark look={pin.look} /> : <RingMark pins={marker.pins} />}
      {pin && numbered && (
        <View style={[styles.beneath, selected && styles.beneathHalo]}>
          <Text allowFontScaling={false} numberOfLines={1} style={styles.number}>
            {pin.number}
          </Text>
        </View>
      )}
    </Animated.View>
  );
}, looksTheSame);

const styles = StyleSheet.create({
  marker: { position: 'absolute', left: 0, top: 0, cursor: 'pointer' },
  beneath: {
    position: 'absolute',
    top: PIN_SIZE + 1,
    left: -PIN_SIZE,
    right: -PIN_SIZE,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  beneathHalo: { top: PIN_SIZE + 7 },
  number: {
    ...typeScale.tab,
    maxWidth: '100%',
    paddingHorizontal: space.tiny,
    overflow: 'hidden',
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: onPaper.divider,
    backgroundColor: paper,
    color: onPaper.text,
  },
});
