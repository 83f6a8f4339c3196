import { createStore, delMany, get, keys, promisifyRequest, set } from 'idb-keyval';

import type { FileRef } from '@emberseal/domain/media/model';

import { BlobFile, blobOf } from './BlobFile';
import { filesNamed, storedName, type OpenFiles } from './DeviceFiles';

const keyOf = (scope: string, file: FileRef) => `${scope}/${storedName(file)}`;
const within = (scope: string) => IDBKeyRange.bound(`${scope}/`, `${scope}/\uffff`);

/** Blobs in IndexedDB, which keeps them on disk and hands them back without reading them. */
export const openFiles: OpenFiles = (userId) => {
  const store = createStore(`emberseal-${userId}-files`, 'files');
  const keysIn = (range: string | IDBKeyRange) =>
    store('readonly', (files) => promisifyRequest(files.getAllKeys(range)));

  return {
    save: async (scope, file, content) =>
      set(keyOf(scope, file), await blobOf(content, file.type), store),
    has: async (scope, file) => (await keysIn(keyOf(scope, file))).length > 0,
    async open(scope, file) {
      const blob = await get<Blob>(keyOf(scope, file), store);
      return blob ? new BlobFile(blob) : null;
    },
    async list(scope) {
      const found = await keysIn(within(scope));
      return filesNamed(found.map((key) => String(key).slice(scope.length + 1)));
    },
    async scopes() {
      const all = await keys<string>(store);
      return [...new Set(all.map((key) => key.slice(0, key.indexOf('/'))))];
    },
    remove: (scope, files) =>
      delMany(
        files.map((file) => keyOf(scope, file)),
        store,
      ),
    clear: (scope) =>
      store('readwrite', (files) => {
        files.delete(within(scope));
        return promisifyRequest(files.transaction);
      }),
    async freeBytes() {
      const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
  };
};
