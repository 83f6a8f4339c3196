import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { haptic } from '../../../components/haptics';
import { textScale } from '../../../theme/textScale';

/** Every line is as tall as the next, so a distance says which line is under the finger. */
const LINE_HEIGHT = 56;

export type Drag = ReturnType<typeof useDrag>;

export function useDrag(onDrop: (from: number, to: number) => void) {
  const height = LINE_HEIGHT * Math.max(1, textScale());
  const held = useSharedValue<{ from: number; distance: number } | null>(null);
  return useMemo(() => ({ height, held, onDrop }), [height, held, onDrop]);
}

/** The gesture for one line's handle, and the style that carries the line or moves it aside. */
export function useDraggedLine({ height, held, onDrop }: Drag, index: number) {
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .minDistance(2)
        .onStart(() => haptic('tap'))
        .onUpdate(({ translationY }) => held.set({ from: index, distance: translationY }))
        .onEnd(({ translationY }, finished) => {
          if (finished) onDrop(index, index + Math.round(translationY / height));
        })
        .onFinalize(() => held.set(null)),
    [height, held, index, onDrop],
  );
  const style = useAnimatedStyle(() => {
    const { from, distance } = held.get() ?? { from: -1, distance: 0 };
    const passed = Math.round(distance / height) / (index - from) >= 1;
    const aside = passed ? -Math.sign(distance) * height : 0;
    return { transform: [{ translateY: index === from ? distance : aside }] };
  }, [height, held, index]);
  return { gesture, style };
}
