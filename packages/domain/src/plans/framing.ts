import { withLongSide } from '../media/scaling';
import {
  cameraAt,
  clamp,
  pointOf,
  scaleRange,
  type Scene,
  type Sight,
  type Viewpoint,
} from './camera';
import { PIN_SIZE, RING_SIZE } from './markers';
import type { Area, Point } from './model';

/** How long the plan's longer side is on screen when a few rooms fill a phone. */
const ROOMS_IN_VIEW = 1800;

function boundsOf(points: readonly Point[]): Area {
  let [left, top, right, bottom] = [1, 1, 0, 0];
  for (const { x, y } of points) {
    left = Math.min(left, x);
    top = Math.min(top, y);
    right = Math.max(right, x);
    bottom = Math.max(bottom, y);
  }
  return { left, top, width: right - left, height: bottom - top };
}

/** A closer view that spreads a ring's pins out, or null if no zoom would part them. */
export function viewpointParting(
  scene: Scene,
  now: Viewpoint,
  pins: readonly Point[],
): Viewpoint | null {
  const { picture, frame } = scene;
  const { fit, closest } = scaleRange(scene);
  const { left, top, width, height } = boundsOf(pins);
  const across = width * picture.width;
  const down = height * picture.height;
  if (now.zoom * fit > closest * 0.99 || Math.hypot(across, down) * closest < PIN_SIZE) return null;
  const filling = 0.7 * Math.min(frame.width / across, frame.height / down);
  const zoom = clamp(filling / fit, 2 * now.zoom, 4 * now.zoom);
  return { x: left + width / 2, y: top + height / 2, zoom };
}

/** A view of one pin, close enough to read its room and to stand clear of its neighbours. */
export function closeUpOf(
  scene: Scene,
  now: Viewpoint,
  pin: Point,
  pins: readonly Point[],
): Viewpoint {
  const { width, height } = scene.picture;
  const { fit, closest } = scaleRange(scene);
  const nearest = pins.reduce((least, { x, y }) => {
    const distance = Math.hypot((x - pin.x) * width, (y - pin.y) * height);
    return distance * closest < PIN_SIZE ? least : Math.min(least, distance);
  }, Infinity);
  const scale = Math.max(ROOMS_IN_VIEW / Math.max(width, height), (1.5 * RING_SIZE) / nearest);
  return { x: pin.x, y: pin.y, zoom: Math.max(now.zoom, scale / fit) };
}

export function isInFrame(scene: Scene, viewpoint: Viewpoint, pin: Point): boolean {
  const { x, y } = pointOf(scene, cameraAt(scene, viewpoint), pin);
  const { width, height } = scene.frame;
  return Math.min(x, y, width - x, height - y) >= PIN_SIZE / 2;
}

/** A still view with a pin in its middle. */
export function extractAround({ picture, frame }: Scene, pin: Point): Sight {
  const shown = withLongSide(
    picture,
    Math.min(ROOMS_IN_VIEW, Math.max(picture.width, picture.height) / 2),
  );
  const width = frame.width / shown.width;
  const height = frame.height / shown.height;
  return { shown, area: { left: pin.x - width / 2, top: pin.y - height / 2, width, height } };
}
