import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';

import { space } from './scale';

const DESK_WIDTH = 1000;

function subscribe(onChange: () => void) {
  const subscription = Dimensions.addEventListener('change', onChange);
  return () => subscription.remove();
}

const isWide = () => Dimensions.get('window').width >= DESK_WIDTH;

/** True where there is room for the sidebar, and for list and detail side by side. */
export function useIsWide(): boolean {
  return useSyncExternalStore(subscribe, isWide);
}

/** The margin between a screen's edge and its content. */
export function useGutter(): number {
  return useIsWide() ? space.section : space.large;
}
