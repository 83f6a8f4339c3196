import { awaitedMark } from '@emberseal/domain/media/awaited';
import { distinctFiles, type FileRef } from '@emberseal/domain/media/model';

import { useRows } from '../rows';

export function useIsAwaited(scope: string) {
  const rows = useRows(scope, 'awaited') ?? [];
  return (mark: string) => rows.some(({ marks }) => marks.includes(mark));
}

/** How many of these files are still on the device that captured them, be it this one or another. */
export function useFilesToCome(scope: string, files: readonly FileRef[]): number {
  const isAwaited = useIsAwaited(scope);
  return distinctFiles(files).filter(({ hash }) => isAwaited(awaitedMark(hash))).length;
}
