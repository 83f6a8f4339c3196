import type { FileRef } from '@emberseal/domain/media/model';
import { startTransition, useEffect, useState } from 'react';

import { useWorkspace } from '../session';
import { useRenderer, type PagePicture } from './useRenderer';

/** Fine print on an A3 sheet is sharp at this size, and every phone can draw it. */
const LONG_SIDE = 4096;

type Drawn = Readonly<{ wanted: string; picture?: PagePicture; failure?: unknown }>;

/** One page of a stored PDF as a picture. The screen must render `host`. */
export function usePdfPage(scope: string, { hash, type, bytes }: FileRef, page: number) {
  const { transfers } = useWorkspace();
  const { renderer, host } = useRenderer();
  const [pages, setPages] = useState(0);
  const [attempt, setAttempt] = useState(0);
  const [drawn, setDrawn] = useState<Drawn>();
  const wanted = `${hash}/${page}/${attempt}`;

  useEffect(() => {
    let current = true;
    transfers.library
      .using(scope, { hash, type, bytes }, async (file) => {
        const source = { file, type, key: hash };
        const count = await renderer.countPages(source);
        // Pages that were flicked past while another was being drawn are skipped.
        if (!current) return;
        setPages(count);
        return renderer.picture(source, { page, quarterTurns: 0, longSide: LONG_SIDE });
      })
      .then(
        (picture) => current && startTransition(() => setDrawn({ wanted, picture })),
        (failure) => current && setDrawn({ wanted, failure }),
      );
    return () => {
      current = false;
    };
  }, [transfers, renderer, scope, hash, type, bytes, page, wanted]);

  const shown = drawn?.wanted === wanted ? drawn : undefined;
  const retry = () => setAttempt(attempt + 1);
  return { picture: shown?.picture, failure: shown?.failure, pages, retry, host };
}
