import { useEffect } from 'react';

import { drawInWorker } from './drawInWorker';
import type { Renderer } from './Renderer';

/** Drawing a large sheet takes seconds in one step, so a browser leaves it to a Worker. */
export function RendererHost({ renderer }: Readonly<{ renderer: Renderer }>) {
  useEffect(() => drawInWorker(renderer), [renderer]);
  return null;
}
