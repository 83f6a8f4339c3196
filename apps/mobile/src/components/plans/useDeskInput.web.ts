import { panned, WHOLE_PICTURE, zoomed } from '@emberseal/domain/plans/camera';
import { useEffect, type RefObject } from 'react';
import type { View } from 'react-native';

import type { CameraControls } from './useCamera';

const KEY_STRIDE = 60;
const FINE_STRIDE = 5;
const WHEEL_PIXELS_PER_DOUBLING = 300;
/** A trackpad reports a pinch as small turns of the wheel with Ctrl held. */
const PINCH_PIXELS_PER_DOUBLING = 70;

export function useDeskInput(
  view: RefObject<View | null>,
  camera: CameraControls,
  aiming?: boolean,
): void {
  useEffect(() => {
    const element: unknown = view.current;
    if (!(element instanceof HTMLElement)) return;
    element.style.setProperty('cursor', aiming ? 'crosshair' : 'grab');
    if (!aiming) return;
    // Focusing lays the page out, which is the coming frame's work and not the tap's.
    const frame = requestAnimationFrame(() => element.focus());
    return () => cancelAnimationFrame(frame);
  }, [view, aiming]);

  useEffect(() => {
    const element: unknown = view.current;
    if (!(element instanceof HTMLElement)) return;
    // With `hidden`, the browser would scroll the frame to a focused pin that lies outside it.
    element.style.setProperty('overflow', 'clip');

    const onWheel = (event: WheelEvent) => {
      event.preventDefault();
      const { left, top } = element.getBoundingClientRect();
      const pointer = { x: event.clientX - left, y: event.clientY - top };
      const doubling = event.ctrlKey ? PINCH_PIXELS_PER_DOUBLING : WHEEL_PIXELS_PER_DOUBLING;
      const closer = zoomed(camera.scene, camera.read(), 2 ** (-event.deltaY / doubling), pointer);
      camera.jump(panned(camera.scene, closer, { x: -event.deltaX, y: 0 }));
    };

    const onPointerDown = () => {
      const { left, top } = element.getBoundingClientRect();
      camera.pinchOrigin.set({ x: -left, y: -top });
    };

    const onKeyDown = (event: KeyboardEvent) => {
      const stride = event.shiftKey ? FINE_STRIDE : KEY_STRIDE;
      const move = {
        ArrowLeft: () => camera.panBy({ x: stride, y: 0 }),
        ArrowRight: () => camera.panBy({ x: -stride, y: 0 }),
        ArrowUp: () => camera.panBy({ x: 0, y: stride }),
        ArrowDown: () => camera.panBy({ x: 0, y: -stride }),
        '+': () => camera.zoomBy(2),
        '=': () => camera.zoomBy(2),
        '-': () => camera.zoomBy(1 / 2),
        '0': () => camera.show(WHOLE_PICTURE),
      }[event.key];
      if (!move || event.ctrlKey || event.metaKey || event.altKey) return;
      event.preventDefault();
      move();
    };

    // A lifted finger would otherwise click whatever the press has just opened beneath it. And
    // Chrome takes a quick stroke for a fling, then spends the next tap on stopping it.
    const onTouch = (event: TouchEvent) => event.cancelable && event.preventDefault();

    const listening = new AbortController();
    element.addEventListener('touchmove', onTouch, { passive: false, signal: listening.signal });
    element.addEventListener('touchend', onTouch, { signal: listening.signal });
    element.addEventListener('wheel', onWheel, { passive: false, signal: listening.signal });
    element.addEventListener('keydown', onKeyDown, { signal: listening.signal });
    element.addEventListener('pointerdown', onPointerDown, { signal: listening.signal });
    return () => listening.abort();
  }, [view, camera]);
}
