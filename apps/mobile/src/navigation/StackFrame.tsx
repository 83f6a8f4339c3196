import { useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useIsWide } from '../theme/useIsWide';
import { DESTINATIONS } from './destinations';
import { RouteFrame } from './RouteFrame';
import { HOME } from './tabs';

/**
 * The sidebar adds to the stack, so that the browser's Back retraces every step. The screens that
 * it leaves behind are unmounted, or a day at a desk would pile up hundreds.
 */
export function StackFrame({ children }: Readonly<{ children: ReactNode }>) {
  const { key } = useRoute();
  const wide = useIsWide();
  const leftBehind = useNavigationState(({ routes }) => {
    const position = routes.findIndex((route) => route.key === key);
    const above = position < 0 ? [] : routes.slice(position + 1);
    return above.some(({ name, params }) => name === HOME || (name in DESTINATIONS && !params));
  });
  return wide && leftBehind ? null : <RouteFrame>{children}</RouteFrame>;
}
