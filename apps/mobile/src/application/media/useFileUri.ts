import { useMemo } from 'react';

import type { FileRef } from '@emberseal/domain/media/model';

import { Observable, type Watchable } from '../../db/Observable';
import { LOADING, type ShownFile } from '../../sync/files/ShownFiles';
import { useWorkspace } from '../session';
import { useFollowed } from '../watching';

export type { ShownFile };

const NO_FILE = new Observable(LOADING);

/** Something to hand an image or video view. An absent file is fetched as soon as it can be. */
export function useFileUri(scope: string, file: FileRef | null | undefined): ShownFile {
  const { shown } = useWorkspace().transfers;
  const { hash, type, bytes } = file ?? {};
  return useFollowed(
    useMemo<Watchable<ShownFile>>(
      () => (hash && type && bytes ? shown.watch(scope, { hash, type, bytes }) : NO_FILE),
      [shown, scope, hash, type, bytes],
    ),
  );
}
