import type { Copy } from '@emberseal/domain/media/pictures';
import { sizeWithin } from '@emberseal/domain/media/scaling';

import { NotSaved } from '../../db/errors';
import type { Picture } from '../../media/pictures/Picture';
import type { Workspace } from '../session';

export async function storeCopy(workspace: Workspace, scope: string, picture: Picture, copy: Copy) {
  const { file, type } = await picture
    .encode(sizeWithin(picture, copy.side), copy.quality)
    .catch((cause) => Promise.reject(new NotSaved(cause)));
  return workspace.transfers.store(scope, file, type).finally(() => file.release());
}
