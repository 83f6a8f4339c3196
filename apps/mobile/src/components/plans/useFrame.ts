import type { Size } from '@emberseal/domain/plans/model';
import { startTransition, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** A view's size. A covered screen measures as nothing in a browser, which is no change of size. */
export function useFrame() {
  const [frame, setFrame] = useState<Size>();

  function onLayout({ nativeEvent }: LayoutChangeEvent) {
    const { width, height } = nativeEvent.layout;
    if (!(width > 0 && height > 0)) return;
    // The first size mounts the whole plan.
    startTransition(() =>
      setFrame((was) => (width === was?.width && height === was.height ? was : { width, height })),
    );
  }

  return { frame, onLayout };
}
