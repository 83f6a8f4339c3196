import { useEffect, useRef } from 'react';
import { Keyboard, type TextInput, type View } from 'react-native';

import { touchTarget } from '../../theme/scale';
import { useSurroundings } from './controls';
import type { Destination } from './useAnswers';

const ROOM_ABOVE = 2 * touchTarget;

/** Brings a field into view when it becomes the destination, with the cursor in it if it has one. */
export function useScrollToField(destination: Destination | undefined) {
  const { scrollRef } = useSurroundings();
  const viewRef = useRef<View>(null);
  const inputRef = useRef<TextInput>(null);

  useEffect(() => {
    if (!destination) return;
    // Leaving a number field is what makes it show its error.
    Keyboard.dismiss();
    // By the next frame its section has opened, and the errors above it have taken their room.
    const frame = requestAnimationFrame(() => {
      inputRef.current?.focus();
      const scroller = scrollRef?.current;
      const content = scroller?.getInnerViewRef();
      if (content) {
        viewRef.current?.measureLayout(content, (_, top) =>
          scroller?.scrollTo({ y: Math.max(0, top - ROOM_ABOVE) }),
        );
      }
      destination.onReached();
    });
    return () => cancelAnimationFrame(frame);
  }, [destination, scrollRef]);

  return { viewRef, inputRef };
}

// React Native has this method, and its bundled types leave it out.
declare module 'react-native' {
  interface ScrollView {
    getInnerViewRef(): View | null;
  }
}
