import { Gesture } from 'react-native-gesture-handler';

import { WHOLE_PICTURE } from '@emberseal/domain/plans/camera';

import type { CameraControls } from '../plans/useCamera';

const SWIPE = 60;
const TAP_SLIP = 12;

/** Adds a double tap to zoom and, while the whole photo shows, a swipe to its neighbours. */
export function browsingGesture(camera: CameraControls, onStep: (by: number) => void) {
  const isWhole = () => camera.viewpoint().zoom < 1.01;
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .onEnd(({ translationX }, finished) => {
      const swiped = finished && Math.abs(translationX) > SWIPE;
      if (swiped && isWhole()) onStep(-Math.sign(translationX));
    });
  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .maxDistance(TAP_SLIP)
    .onStart(({ x, y }) => (isWhole() ? camera.zoomBy(3, { x, y }) : camera.show(WHOLE_PICTURE)));
  return Gesture.Simultaneous(camera.gesture, swipe, doubleTap);
}
