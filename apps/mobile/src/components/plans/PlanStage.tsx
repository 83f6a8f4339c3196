import { sightOf } from '@emberseal/domain/plans/camera';
import { closeUpOf, isInFrame, viewpointParting } from '@emberseal/domain/plans/framing';
import { groupPins, type Marker } from '@emberseal/domain/plans/markers';
import type { Drawing, Size } from '@emberseal/domain/plans/model';
import { sizeOf } from '@emberseal/domain/plans/tiles';
import { useEffect, useEffectEvent, useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import type { PagePicture } from '../../application/plans/useRenderer';
import { CameraFrame } from './CameraFrame';
import { Crosshair } from './Crosshair';
import { PinChooser } from './PinChooser';
import { PlanLayers } from './PlanLayers';
import type { PlanPin } from './planPins';
import { usePlanGestures, type PlanPresses } from './usePlanGestures';
import { useRememberedCamera } from './useRememberedCamera';

export type PlanStageProps = PlanPresses &
  Readonly<{
    siteId: string;
    planId: string;
    /** Keep the list's identity from render to render. */
    pins: readonly PlanPin[];
    /** Gets a halo, and is brought into the frame. */
    selectedId?: string;
    /** Each new object zooms in on that pin. */
    closeUp?: Readonly<{ id: string }>;
    onPressPin?: (id: string) => void;
  }>;

type Props = PlanStageProps &
  Readonly<{ picture: Drawing | PagePicture; frame: Size; label: string }>;

export function PlanStage(props: Props) {
  const { siteId, planId, picture, frame, label, pins, selectedId, closeUp, onPressPin } = props;
  const aiming = props.onPressSpot !== undefined;
  const stored = 'layers' in picture;
  const camera = useRememberedCamera(
    stored ? planId : null,
    stored ? sizeOf(picture) : picture,
    frame,
  );
  const [choices, setChoices] = useState<readonly PlanPin[]>();

  const onPressMarker = useLatestCallback((marker: Marker<PlanPin>) => {
    if (marker.pins.length === 1) return onPressPin?.(marker.id);
    const closer = viewpointParting(camera.scene, camera.viewpoint(), marker.pins);
    if (closer) camera.show(closer);
    else setChoices(marker.pins);
  });
  const { gesture, tapCentre } = usePlanGestures({
    camera,
    markers: () => groupPins(pins, sightOf(camera.scene, camera.read()), selectedId),
    onPressMarker,
    onPressSpot: props.onPressSpot,
    onLongPressSpot: props.onLongPressSpot,
  });

  const bringIn = useEffectEvent((id: string | undefined, closely: boolean) => {
    const pin = pins.find((other) => other.id === id);
    if (!pin) return;
    const now = camera.viewpoint();
    if (closely) camera.show(closeUpOf(camera.scene, now, pin, pins));
    else if (!isInFrame(camera.scene, now, pin)) camera.show({ ...now, x: pin.x, y: pin.y });
  });
  useEffect(() => bringIn(selectedId, false), [selectedId, frame.width]);
  useEffect(() => bringIn(closeUp?.id, true), [closeUp]);

  return (
    <>
      <CameraFrame {...{ camera, gesture, label, aiming }}>
        <PlanLayers {...{ siteId, picture, pins, selectedId, camera, onPressMarker }} />
        {aiming && <Crosshair onPress={tapCentre} />}
      </CameraFrame>
      {choices && (
        <PinChooser
          pins={choices}
          onChoose={(id) => onPressPin?.(id)}
          onClose={() => setChoices(undefined)}
        />
      )}
    </>
  );
}
