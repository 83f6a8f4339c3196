import { useEffect, useRef, type CSSProperties } from 'react';
import Pad from 'signature_pad';

import type { SignaturePadProps } from './SignaturePad';

/** Larger than any sheet and clipped by it, because resizing a canvas would wipe it. */
const SIDE = 600;

export function SignaturePad({ ink, onStrokes }: SignaturePadProps) {
  const canvas = useRef<HTMLCanvasElement>(null);

  useEffect(() => {
    const element = canvas.current;
    if (!element) return;
    element.width = element.height = SIDE * devicePixelRatio;
    element.getContext('2d')?.scale(devicePixelRatio, devicePixelRatio);
    const pad = new Pad(element, { penColor: ink });
    pad.addEventListener('endStroke', () => onStrokes([...pad.toData()]));
    return () => pad.off();
  }, [ink, onStrokes]);

  return <canvas ref={canvas} role="img" aria-label="Signature pad" style={canvasStyle} />;
}

const canvasStyle: CSSProperties = { position: 'absolute', width: SIDE, height: SIDE };
