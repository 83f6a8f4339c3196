import { HASH_PART_BYTES } from '@emberseal/domain/media/contentHash';
import { EXTENSIONS } from '@emberseal/domain/media/fileTypes';
import type { FileRef } from '@emberseal/domain/media/model';

import type { LocalFile } from '../../media/LocalFile';
import { shareFile } from '../../media/shareFile';
import { useWorkspace } from '../session';

async function* partsOf(file: LocalFile) {
  for (let start = 0; start < file.size; start += HASH_PART_BYTES) {
    yield await file.read(start, start + HASH_PART_BYTES);
  }
}

/** Shares or downloads a stored file, with the ending that its content calls for. */
export function useShareAttachment(scope: string) {
  const { library } = useWorkspace().transfers;
  return (name: string, file: FileRef) =>
    library.using(scope, file, (local) =>
      shareFile({
        name: `${name.replace(/\.[a-z]\w{1,3}$/i, '')}.${EXTENSIONS[file.type]}`,
        type: file.type,
        content: partsOf(local),
      }),
    );
}
