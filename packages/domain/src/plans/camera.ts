import type { Area, Point, Size } from './model';

// Gestures call these on the UI thread. A worklet is not hoisted, so each follows those it calls.

/** A picture's pixel `p` shows at `p * scale + (x, y)` in its frame. */
export type Camera = Readonly<{ x: number; y: number; scale: number }>;

export type Scene = Readonly<{ picture: Size; frame: Size }>;

/** The fraction of the picture at the frame's centre, and the zoom, where 1 fits it all in. */
export type Viewpoint = Point & Readonly<{ zoom: number }>;

export const WHOLE_PICTURE: Viewpoint = { x: 0.5, y: 0.5, zoom: 1 };

export function clamp(value: number, least: number, most: number): number {
  'worklet';
  return Math.min(most, Math.max(least, value));
}

export function scaleRange({ picture, frame }: Scene) {
  'worklet';
  const fit = Math.min(frame.width / picture.width, frame.height / picture.height);
  return { fit, closest: Math.max(2, 4 * fit) };
}

function slide(picture: number, frame: number, zoom: number): [number, number] {
  'worklet';
  // Zoomed in, any edge can come to the middle, clear of the buttons. Fitted, it stays centred.
  const reach = (picture / 2) * clamp(zoom - 1, 0, 1);
  const centred = (frame - picture) / 2;
  return [centred - reach, centred + reach];
}

/** The least and most that `x` and `y` may be at a scale. */
export function panRange(scene: Scene, scale: number) {
  'worklet';
  const { picture, frame } = scene;
  const zoom = scale / scaleRange(scene).fit;
  return {
    x: slide(picture.width * scale, frame.width, zoom),
    y: slide(picture.height * scale, frame.height, zoom),
  };
}

export function panned(scene: Scene, camera: Camera, by: Point): Camera {
  'worklet';
  const range = panRange(scene, camera.scale);
  return {
    x: clamp(camera.x + by.x, range.x[0], range.x[1]),
    y: clamp(camera.y + by.y, range.y[0], range.y[1]),
    scale: camera.scale,
  };
}

/** Zooms so that what lies under a point of the frame stays under it. */
export function zoomed(scene: Scene, camera: Camera, factor: number, about: Point): Camera {
  'worklet';
  const { fit, closest } = scaleRange(scene);
  const scale = clamp(camera.scale * factor, fit, closest);
  const shrink = 1 - scale / camera.scale;
  const by = { x: (about.x - camera.x) * shrink, y: (about.y - camera.y) * shrink };
  return panned(scene, { x: camera.x, y: camera.y, scale }, by);
}

/** What to draw. It changes only in steps, so that most frames of a gesture render nothing. */
export type Sight = Readonly<{
  /** The picture's size on screen at the zoom step just below the camera's. */
  shown: Size;
  /** What is in the frame or close to it, in fractions of the picture. */
  area: Area;
}>;

const PAN_STEP = 96;
const STEPS_PER_DOUBLING = 2;

export function sightOf(scene: Scene, camera: Camera): Sight {
  'worklet';
  const { picture, frame } = scene;
  const { fit } = scaleRange(scene);
  const step = Math.floor(Math.log2(camera.scale / fit) * STEPS_PER_DOUBLING + 0.01);
  const scale = fit * 2 ** (step / STEPS_PER_DOUBLING);
  const shown = { width: picture.width * scale, height: picture.height * scale };
  const stride = (PAN_STEP * camera.scale) / scale;
  const span = (offset: number, length: number, side: number) => ({
    start: (Math.floor(-offset / stride - 0.5) * PAN_STEP) / side,
    length: (length + 2 * PAN_STEP) / side,
  });
  const across = span(camera.x, frame.width, shown.width);
  const down = span(camera.y, frame.height, shown.height);
  return {
    shown,
    area: { left: across.start, top: down.start, width: across.length, height: down.length },
  };
}

export const centreOf = ({ width, height }: Size): Point => ({ x: width / 2, y: height / 2 });

/** The fraction of the picture under a point of the frame. Off the picture, it is outside 0 to 1. */
export function fractionAt({ picture }: Scene, camera: Camera, point: Point): Point {
  return {
    x: (point.x - camera.x) / (camera.scale * picture.width),
    y: (point.y - camera.y) / (camera.scale * picture.height),
  };
}

export function pointOf({ picture }: Scene, camera: Camera, fraction: Point): Point {
  return {
    x: camera.x + fraction.x * picture.width * camera.scale,
    y: camera.y + fraction.y * picture.height * camera.scale,
  };
}

export function cameraAt(scene: Scene, { x, y, zoom }: Viewpoint): Camera {
  const { fit, closest } = scaleRange(scene);
  const scale = clamp(fit * zoom, fit, closest);
  const by = { x: -x * scene.picture.width * scale, y: -y * scene.picture.height * scale };
  return panned(scene, { ...centreOf(scene.frame), scale }, by);
}

export function viewpointOf(scene: Scene, camera: Camera): Viewpoint {
  const zoom = camera.scale / scaleRange(scene).fit;
  return { ...fractionAt(scene, camera, centreOf(scene.frame)), zoom };
}
