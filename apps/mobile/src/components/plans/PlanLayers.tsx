import { groupPins, type Marker } from '@emberseal/domain/plans/markers';
import type { Drawing } from '@emberseal/domain/plans/model';
import { layersUpTo } from '@emberseal/domain/plans/tiles';
import { useMemo } from 'react';

import type { PagePicture } from '../../application/plans/useRenderer';
import { Magnified, MagnifiedPage } from './Magnified';
import { Markers } from './Markers';
import type { PlanPin } from './planPins';
import { sharpPixels, Tiles } from './Tiles';
import type { CameraControls } from './useCamera';
import { useSight } from './useSight';

type Props = Readonly<{
  siteId: string;
  picture: Drawing | PagePicture;
  pins: readonly PlanPin[];
  selectedId?: string;
  camera: CameraControls;
  onPressMarker: (marker: Marker<PlanPin>) => void;
}>;

/** The tiles and pins in sight. Coarse layers lie under fine ones, so nothing is ever blank. */
export function PlanLayers({ siteId, picture, pins, selectedId, camera, onPressMarker }: Props) {
  const sight = useSight(camera);
  const markers = useMemo(() => groupPins(pins, sight, selectedId), [pins, sight, selectedId]);
  return (
    <>
      {'layers' in picture ? (
        layersUpTo(picture.layers, sharpPixels(sight.shown.width)).map((layer) => (
          <Magnified key={layer.width} camera={camera} size={layer}>
            <Tiles siteId={siteId} layer={layer} tileSize={picture.tileSize} area={sight.area} />
          </Magnified>
        ))
      ) : (
        <MagnifiedPage camera={camera} page={picture} />
      )}
      <Markers {...{ markers, sight, selectedId, camera }} onPress={onPressMarker} />
    </>
  );
}
