import type { Size } from '@emberseal/domain/plans/model';
import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** A view's size. A covered screen measures as nothing in a browser, which is no change of size. */
export function useFrame() {
  const [frame, setFrame] = useState<Size>();

  function onLayout({ nativeEvent }: LayoutChangeEvent) {
    const { width, height } = nativeEvent.layout;
    const changed = width !== frame?.width || height !== frame.height;
    if (changed && width > 0 && height > 0) setFrame({ width, height });
  }

  return { frame, onLayout };
}
