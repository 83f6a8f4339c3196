import { Directory, File, Paths } from 'expo-file-system';

import type { FileRef } from '@emberseal/domain/media/model';

import { pause } from '../../db/pause';
import { clearCaches } from './caches';
import { filesNamed, storedName, type OpenFiles } from './DeviceFiles';
import { diskFile, erase, writeWhole } from './diskFile';

const ERASED_AT_A_TIME = 100;

/**
 * Under the document directory, which is looked up afresh because iOS moves it at an app update.
 * The calls are synchronous, so a site is split into sixteen folders that each list quickly.
 */
export const openFiles: OpenFiles = (userId) => {
  const folder = (...path: string[]) => new Directory(Paths.document, 'files', userId, ...path);
  const placeOf = (scope: string, file: FileRef) =>
    new File(folder(scope, file.hash.charAt(0)), storedName(file));
  const namesIn = (parent: Directory) =>
    parent.exists ? parent.list().map(({ name }) => name) : [];

  return {
    save: (scope, file, content) => writeWhole(placeOf(scope, file), content),
    has: async (scope, file) => placeOf(scope, file).exists,
    async open(scope, file) {
      const place = placeOf(scope, file);
      return place.exists ? diskFile(place) : null;
    },
    async list(scope) {
      const names: string[][] = [];
      for (const part of namesIn(folder(scope))) {
        names.push(folder(scope, part).info().files ?? []);
        await pause();
      }
      return filesNamed(names.flat());
    },
    scopes: async () => namesIn(folder()),
    async remove(scope, files) {
      for (const [index, file] of files.entries()) {
        erase(placeOf(scope, file));
        if ((index + 1) % ERASED_AT_A_TIME === 0) await pause();
      }
    },
    async clear(scope) {
      erase(folder(scope));
      await clearCaches();
    },
    freeBytes: async () => Paths.availableDiskSpace,
  };
};
