import { partsOf } from '@emberseal/domain/media/contentHash';
import { EXTENSIONS } from '@emberseal/domain/media/fileTypes';
import type { FileRef } from '@emberseal/domain/media/model';

import { shareFile } from '../../media/files/shareFile';
import { useWorkspace } from '../session';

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
