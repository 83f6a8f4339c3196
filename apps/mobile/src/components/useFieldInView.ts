import { useRef, type RefObject } from 'react';
import { Platform, TextInput, type ScrollView, type ScrollViewProps } from 'react-native';

import { space } from '../theme/scale';

/** Props that keep the field in use showing as the keyboard shortens a list. Only iOS needs them. */
export function useFieldInView(): ScrollViewProps & { ref?: RefObject<ScrollView | null> } {
  const ref = useRef<ScrollView>(null);
  const scrolled = useRef(0);
  if (Platform.OS !== 'ios') return {};

  return {
    ref,
    onScroll({ nativeEvent }) {
      scrolled.current = nativeEvent.contentOffset.y;
    },
    onLayout({ nativeEvent: { layout } }) {
      const field = TextInput.State.currentlyFocusedInput();
      const content = field && ref.current?.getInnerViewRef();
      if (!content) return;
      field.measureLayout(content, (_left, top, _width, height) => {
        const y = Math.min(top, top + height + space.large - layout.height);
        if (y > scrolled.current) ref.current?.scrollTo({ y, animated: false });
      });
    },
  };
}
