import { centreOf, fractionAt, pointOf } from '@emberseal/domain/plans/camera';
import type { Marker } from '@emberseal/domain/plans/markers';
import type { Point } from '@emberseal/domain/plans/model';
import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import useLatestCallback from 'use-latest-callback';

import { touchTarget } from '../../theme/scale';
import { haptic } from '../haptics';
import { notify } from '../notices';
import type { PlanPin } from './planPins';
import { WOBBLE, type CameraControls } from './useCamera';

const HOLD_MS = 450;

export type PlanPresses = Readonly<{
  /** While this is given, every press chooses a spot, and pins do not open. */
  onPressSpot?: (spot: Point) => void;
  onLongPressSpot?: (spot: Point) => void;
}>;

type Options = PlanPresses &
  Readonly<{
    camera: CameraControls;
    markers: () => readonly Marker<PlanPin>[];
    onPressMarker: (marker: Marker<PlanPin>) => void;
  }>;

/** Five places fix a spot to a tenth of a pixel on the largest plan. */
const rounded = (fraction: number) => Math.round(fraction * 1e5) / 1e5;

export function usePlanGestures({ camera, markers, onPressMarker, ...presses }: Options) {
  const { onPressSpot, onLongPressSpot } = presses;

  /** Targets are wider than pins and may overlap, so the nearest wins. */
  function markerAt(point: Point) {
    const now = camera.read();
    const distanceTo = (marker: Point) => {
      const { x, y } = pointOf(camera.scene, now, marker);
      return Math.hypot(x - point.x, y - point.y);
    };
    return markers()
      .filter((marker) => distanceTo(marker) <= touchTarget / 2)
      .sort((one, other) => distanceTo(one) - distanceTo(other))[0];
  }

  function choose(point: Point, onSpot: (spot: Point) => void) {
    const { x, y } = fractionAt(camera.scene, camera.read(), point);
    if (x < 0 || x > 1 || y < 0 || y > 1) return notify('That spot is off the edge of the plan.');
    haptic('tap');
    onSpot({ x: rounded(x), y: rounded(y) });
  }

  const onTap = useLatestCallback((point: Point) => {
    if (onPressSpot) return choose(point, onPressSpot);
    // The second half of a double tap on a ring would open whatever slid under the finger.
    const marker = !camera.isGliding() && markerAt(point);
    if (marker) onPressMarker(marker);
  });
  const onDoubleTap = useLatestCallback((point: Point) => {
    if (!onPressSpot && !camera.isGliding() && !markerAt(point)) camera.zoomBy(2, point);
  });
  const onHold = useLatestCallback((point: Point) => {
    const onSpot = onPressSpot ?? onLongPressSpot;
    if (onSpot) choose(point, onSpot);
    else onTap(point);
  });

  const gesture = useMemo(() => {
    const tap = () => Gesture.Tap().runOnJS(true);
    return Gesture.Race(
      camera.gesture,
      Gesture.LongPress().runOnJS(true).minDuration(HOLD_MS).maxDistance(WOBBLE).onStart(onHold),
      // A tap does not wait to see if a second follows, so a pin opens at once.
      Gesture.Simultaneous(
        tap().onStart(onTap),
        tap().numberOfTaps(2).maxDelay(250).onStart(onDoubleTap),
      ),
    );
  }, [camera, onHold, onTap, onDoubleTap]);

  return { gesture, tapCentre: () => onTap(centreOf(camera.scene.frame)) };
}
