import { Gesture, type GestureTouchEvent } from 'react-native-gesture-handler';

import type { Spot } from '@emberseal/domain/media/marks';
import { fractionAt, panned, zoomed } from '@emberseal/domain/plans/camera';

import type { CameraControls } from '../plans/useCamera';

/** A finger's path in the photo's pixels, and whether it has been lifted. */
export type Trail = Readonly<{ points: Spot[]; lifted: boolean }>;

/** One finger draws. Two pan and zoom, and take back what the first drew on its way down. */
export function drawingGesture(camera: CameraControls, onTrail: (trail: Trail | null) => void) {
  const { scene, read, jump } = camera;
  let points: Spot[] | null = null;

  function begin(event: GestureTouchEvent) {
    points = [];
    extend(event);
  }

  function extend({ allTouches, changedTouches: [touch] }: GestureTouchEvent, lifted = false) {
    if (allTouches.length > 1) abandon();
    if (!points || !touch) return;
    const { x, y } = fractionAt(scene, read(), touch);
    points = [...points, [x * scene.picture.width, y * scene.picture.height]];
    onTrail({ points, lifted });
    if (lifted) points = null;
  }

  function abandon() {
    if (points) onTrail(null);
    points = null;
  }

  // Touches are followed directly, because a tap never makes a pan active. The arrows matter: a
  // function handed over by name is compiled to a worklet, with its own copy of `points`.
  const draw = Gesture.Pan()
    .runOnJS(true)
    .averageTouches(true)
    .minDistance(0)
    .onTouchesDown((event) => begin(event))
    .onTouchesMove((event) => extend(event))
    .onTouchesUp((event) => extend(event, true))
    .onTouchesCancelled(() => abandon())
    .onChange(({ numberOfPointers, changeX, changeY }) => {
      if (numberOfPointers > 1) jump(panned(scene, read(), { x: changeX, y: changeY }));
    });
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) => {
      const { x, y } = camera.pinchOrigin.get();
      jump(zoomed(scene, read(), scaleChange, { x: focalX + x, y: focalY + y }));
    });
  return Gesture.Simultaneous(draw, pinch);
}
