import { Directory, File, Paths } from 'expo-file-system';

import type { FileRef } from '@emberseal/domain/media/model';

import { eachInSlices } from '../../db/slices';
import { clearCaches } from './caches';
import { filesNamed, storedName, type OpenFiles } from './DeviceFiles';
import { diskFile, erase, writeWhole } from './diskFile';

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
      await eachInSlices(namesIn(folder(scope)), (part) =>
        names.push(folder(scope, part).info().files ?? []),
      );
      return filesNamed(names.flat());
    },
    scopes: async () => namesIn(folder()),
    remove: (scope, files) => eachInSlices(files, (file) => erase(placeOf(scope, file))),
    async clear(scope) {
      erase(folder(scope));
      await clearCaches();
    },
    freeBytes: async () => Paths.availableDiskSpace,
  };
};
