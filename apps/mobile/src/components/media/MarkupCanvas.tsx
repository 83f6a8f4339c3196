import { useEffect, useEffectEvent, useMemo, useState, type ReactNode } from 'react';

import type { Mark } from '@emberseal/domain/media/marks';
import type { Photo } from '@emberseal/domain/media/pictures';
import type { Size } from '@emberseal/domain/plans/model';

import { CameraFrame } from '../plans/CameraFrame';
import { useCamera } from '../plans/useCamera';
import { drawingGesture, type Trail } from './drawingGesture';
import { MarksLayer } from './MarksLayer';
import type { Brush } from './MarkupTools';
import { PhotoLayers } from './PhotoLayers';

type Props = Readonly<{
  scope: string;
  photo: Photo;
  viewUri: string;
  frame: Size;
  brush: Brush;
  onMark: (trail: Mark) => void;
  /** The marks so far. */
  children: ReactNode;
}>;

export function MarkupCanvas({ scope, photo, viewUri, frame, brush, onMark, children }: Props) {
  const { tool, ink } = brush;
  const camera = useCamera(photo, frame);
  const [trail, setTrail] = useState<Trail | null>(null);
  const drawing = useMemo(() => drawingGesture(camera, setTrail), [camera]);
  const mark = trail && tool !== 'move' ? { tool, ink, points: trail.points } : null;

  const finish = useEffectEvent(() => mark && onMark(mark));
  useEffect(() => {
    if (trail?.lifted) finish();
  }, [trail]);

  return (
    <CameraFrame
      key={String(tool === 'move')}
      camera={camera}
      label="Photo to draw on"
      gesture={tool === 'move' ? camera.gesture : drawing}
    >
      <PhotoLayers {...{ scope, camera, viewUri }} full={photo.original}>
        {children}
        {mark && !trail?.lifted && <MarksLayer marks={[mark]} photo={photo} />}
      </PhotoLayers>
    </CameraFrame>
  );
}
