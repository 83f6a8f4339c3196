import {
  cameraAt,
  centreOf,
  panned,
  panRange,
  viewpointOf,
  WHOLE_PICTURE,
  zoomed,
  type Camera,
  type Scene,
  type Viewpoint,
} from '@emberseal/domain/plans/camera';
import type { Point, Size } from '@emberseal/domain/plans/model';
import { useLayoutEffect, useMemo, useRef, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import {
  Easing,
  useSharedValue,
  withDecay,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

const GLIDE = { duration: 260, easing: Easing.out(Easing.cubic) };
/** A gloved finger rolls this far as it presses, and means no drag by it. */
export const WOBBLE = 12;
const DECELERATION = 0.995;

type Motion = Readonly<Record<keyof Camera, SharedValue<number>>> &
  Readonly<{
    destination: SharedValue<Camera | null>;
    /** What a pinch's focus is measured from: the frame on a phone, but the window in a browser. */
    pinchOrigin: SharedValue<Point>;
  }>;

function controlsFor(scene: Scene, { x, y, scale, destination, pinchOrigin }: Motion) {
  const read = (): Camera => {
    'worklet';
    return { x: x.get(), y: y.get(), scale: scale.get() };
  };
  const jump = (to: Camera) => {
    'worklet';
    x.set(to.x);
    y.set(to.y);
    scale.set(to.scale);
    destination.set(null);
  };
  const glide = (to: Camera) => {
    destination.set(to);
    x.set(withTiming(to.x, GLIDE));
    y.set(withTiming(to.y, GLIDE));
    scale.set(
      withTiming(to.scale, GLIDE, (arrived) => {
        if (arrived) destination.set(null);
      }),
    );
  };
  // Quick presses of a key or button add up, each starting from where the last would end.
  const heading = () => destination.get() ?? read();

  const pan = Gesture.Pan()
    .averageTouches(true)
    .minDistance(WOBBLE)
    .onBegin(() => {
      if (!destination.get()) jump(read());
    })
    .onChange(({ changeX, changeY }) => jump(panned(scene, read(), { x: changeX, y: changeY })))
    .onEnd(({ velocityX, velocityY }) => {
      const range = panRange(scene, scale.get());
      x.set(withDecay({ velocity: velocityX, clamp: range.x, deceleration: DECELERATION }));
      y.set(withDecay({ velocity: velocityY, clamp: range.y, deceleration: DECELERATION }));
    });
  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    const origin = pinchOrigin.get();
    jump(zoomed(scene, read(), scaleChange, { x: focalX + origin.x, y: focalY + origin.y }));
  });

  return {
    scene,
    x,
    y,
    scale,
    pinchOrigin,
    read,
    jump,
    gesture: Gesture.Simultaneous(pan, pinch),
    isGliding: () => destination.get() !== null,
    viewpoint: () => viewpointOf(scene, heading()),
    show: (viewpoint: Viewpoint) => glide(cameraAt(scene, viewpoint)),
    panBy: (by: Point) => glide(panned(scene, heading(), by)),
    zoomBy: (factor: number, about = centreOf(scene.frame)) =>
      glide(zoomed(scene, heading(), factor, about)),
  };
}

export type CameraControls = ReturnType<typeof controlsFor>;

/** Pan and zoom for a picture in a frame. Gestures move it on the UI thread, with no render. */
export function useCamera(picture: Size, frame: Size, start = WHOLE_PICTURE): CameraControls {
  const { width, height } = picture;
  const scene = useMemo(() => ({ picture: { width, height }, frame }), [width, height, frame]);
  const [first] = useState(() => cameraAt(scene, start));
  const x = useSharedValue(first.x);
  const y = useSharedValue(first.y);
  const scale = useSharedValue(first.scale);
  const destination = useSharedValue<Camera | null>(null);
  const pinchOrigin = useSharedValue<Point>({ x: 0, y: 0 });
  const controls = useMemo(
    () => controlsFor(scene, { x, y, scale, destination, pinchOrigin }),
    [scene, x, y, scale, destination, pinchOrigin],
  );

  const previous = useRef(controls);
  useLayoutEffect(() => {
    const before = previous.current;
    previous.current = controls;
    if (before === controls) return;
    const viewpoint = before.viewpoint();
    const samePlace =
      before.scene.frame.width === frame.width && before.scene.picture.width === width;
    // A bar that opens below must not shift the spot that a finger is on its way to.
    const holdsStill = samePlace && viewpoint.zoom > 1.01 && !before.isGliding();
    if (!holdsStill) controls.jump(cameraAt(controls.scene, viewpoint));
  }, [controls, frame, width]);

  return controls;
}
