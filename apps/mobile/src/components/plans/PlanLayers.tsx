import type { Sight } from '@emberseal/domain/plans/camera';
import { groupPins, type Marker } from '@emberseal/domain/plans/markers';
import type { Drawing } from '@emberseal/domain/plans/model';
import { layersUpTo } from '@emberseal/domain/plans/tiles';
import { memo, useDeferredValue, useMemo } from 'react';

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

/** The camera moves what is drawn already, so what comes into sight can be drawn in slices. */
export function PlanLayers(props: Props) {
  const sight = useDeferredValue(useSight(props.camera));
  return <InSight {...useDeferredValue(props)} sight={sight} />;
}

/** The tiles and pins in sight. Coarse layers lie under fine ones, so nothing is ever blank. */
const InSight = memo(function InSight(props: Props & Readonly<{ sight: Sight }>) {
  const { siteId, picture, pins, selectedId, camera, onPressMarker, sight } = props;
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
});
