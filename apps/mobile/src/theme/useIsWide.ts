import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';

import { space } from './scale';
import { textScale } from './textScale';

const DESK_WIDTH = 1000;
const LEAST_FOR_TWO = 280;

function subscribe(onChange: () => void) {
  const subscription = Dimensions.addEventListener('change', onChange);
  return () => subscription.remove();
}

const isWide = () => Dimensions.get('window').width >= DESK_WIDTH;

/** True where there is room for the sidebar, and for list and detail side by side. */
export function useIsWide(): boolean {
  return useSyncExternalStore(subscribe, isWide);
}

const isCramped = () => Dimensions.get('window').width / textScale() < LEAST_FOR_TWO;

/** True where the text is so large for the screen that two things cannot share a line. */
export function useIsCramped(): boolean {
  return useSyncExternalStore(subscribe, isCramped);
}

/** The margin between a screen's edge and its content. */
export function useGutter(): number {
  return useIsWide() ? space.section : space.large;
}
