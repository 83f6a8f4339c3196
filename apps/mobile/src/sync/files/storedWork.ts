import type { Visitor } from '../../db/Device';
import { Disk } from '../../db/Disk';
import { storageName } from '../../db/Store';
import type { Services } from '../Services';
import { UPLOADS_SHELF } from './uploads';

export const isUploadKey = (key: string) => key.startsWith(`${UPLOADS_SHELF}/`);

/** Reads the stored text itself, so that a shelf of any shape or version can name a file. */
export async function hashesInWork(
  services: Services,
  userId: string,
  keyFits: (key: string) => boolean,
): Promise<Set<string>> {
  const disk = new Disk(services.openStorage(storageName(userId, 'work')));
  const texts = await disk.read((await disk.keys()).filter(keyFits));
  return new Set(texts.flatMap((text) => text?.match(/\b[0-9a-f]{64}\b/g) ?? []));
}

/** Runs with no workspace open. `downloads` keeps unsent files; `everything` keeps none. */
export async function wipeFiles(services: Services, { id, wipe }: Visitor): Promise<void> {
  const files = services.openFiles(id);
  const unsent = wipe === 'everything' ? new Set() : await hashesInWork(services, id, isUploadKey);
  for (const scope of await files.scopes()) {
    const all = unsent.size ? await files.list(scope) : [];
    const going = all.filter(({ hash }) => !unsent.has(hash));
    await (going.length === all.length ? files.clear(scope) : files.remove(scope, going));
  }
}
