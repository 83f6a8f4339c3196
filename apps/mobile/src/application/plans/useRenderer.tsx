import { useEffect, useState } from 'react';

import { Renderer } from '../../media/pdf/Renderer';
import { RendererHost } from '../../media/pdf/RendererHost';

export type { PagePicture } from '../../media/pdf/jobs';

/** Draws PDFs and plan images. The screen must render `host`, which shows nothing. */
export function useRenderer() {
  const [renderer] = useState(() => new Renderer());
  useEffect(() => () => renderer.close(), [renderer]);
  return { renderer, host: <RendererHost renderer={renderer} /> };
}
