import { awaitedMark } from '@emberseal/domain/media/awaited';
import { distinctFiles, type FileRef } from '@emberseal/domain/media/model';

import { useRows } from '../rows';

/** How many of these files are still on the device that captured them, be it this one or another. */
export function useFilesToCome(scope: string, files: readonly FileRef[]): number {
  const rows = useRows(scope, 'awaited') ?? [];
  const isToCome = ({ hash }: FileRef) =>
    rows.some(({ marks }) => marks.includes(awaitedMark(hash)));
  return distinctFiles(files).filter(isToCome).length;
}
