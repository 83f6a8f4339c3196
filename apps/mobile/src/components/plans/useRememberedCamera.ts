import type { Size } from '@emberseal/domain/plans/model';
import { useEffect, useEffectEvent } from 'react';

import { useLastViewpoint } from '../../application/plans/useLastViewpoint';
import { useCamera } from './useCamera';

const REMEMBER_EVERY_MS = 1000;

/** A camera that starts where this plan was last left on this device. Null remembers nothing. */
export function useRememberedCamera(planId: string | null, picture: Size, frame: Size) {
  const { last, remember } = useLastViewpoint(planId);
  const camera = useCamera(picture, frame, last);
  const note = useEffectEvent(() => remember(camera.viewpoint()));
  useEffect(() => {
    // Looking now and then costs a gesture nothing, and covers an app that is ended unannounced.
    const timer = setInterval(note, REMEMBER_EVERY_MS);
    return () => {
      clearInterval(timer);
      note();
    };
  }, []);
  return camera;
}
