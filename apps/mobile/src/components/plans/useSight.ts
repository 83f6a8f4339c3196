import { sightOf, type Sight } from '@emberseal/domain/plans/camera';
import { useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { CameraControls } from './useCamera';

/** What the camera can see, renewed only when it has moved or zoomed by a whole step. */
export function useSight({ scene, x, y, scale, read }: CameraControls): Sight {
  const [sight, setSight] = useState(() => sightOf(scene, read()));
  useAnimatedReaction(
    () => sightOf(scene, { x: x.get(), y: y.get(), scale: scale.get() }),
    (now, before) => {
      const same =
        now.shown.width === before?.shown.width &&
        now.area.left === before.area.left &&
        now.area.top === before.area.top &&
        now.area.width === before.area.width &&
        now.area.height === before.area.height;
      if (!same) scheduleOnRN(setSight, now);
    },
    [scene],
  );
  return sight;
}
