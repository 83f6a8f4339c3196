import { createStore, delMany, promisifyRequest, set } from 'idb-keyval';

import { inBatches } from '@emberseal/domain/lists/inBatches';
import type { FileRef } from '@emberseal/domain/media/model';

import { blobOf } from './BlobFile';
import { filesNamed, storedName, type OpenFiles } from './DeviceFiles';
import { StoredBlobFile } from './StoredBlobFile';

const keyOf = (scope: string, file: FileRef) => `${scope}/${storedName(file)}`;
const endOf = (scope: string) => `${scope}/\uffff`;
const within = (scope: string, after = `${scope}/`) => IDBKeyRange.bound(after, endOf(scope), true);

/** Each request is answered in one task, and a site may have tens of thousands of files. */
const AT_ONCE = { listed: 1000, removed: 200 };

/** Blobs in IndexedDB, which keeps them on disk and hands them back without reading them. */
export const openFiles: OpenFiles = (userId) => {
  const store = createStore(`emberseal-${userId}-files`, 'files');
  let opening: Promise<IDBObjectStore> | undefined;

  /** Reads that are asked for together share a transaction, since each is slow to collect. */
  async function read<T>(request: (files: IDBObjectStore) => IDBRequest<T>): Promise<T> {
    opening ??= store('readonly', (files) => files).finally(() => (opening = undefined));
    return promisifyRequest(request(await opening));
  }

  const keysIn = async (range: string | IDBKeyRange, most = 1) =>
    (await read((files) => files.getAllKeys(range, most))).map(String);

  return {
    save: async (scope, file, content) =>
      set(keyOf(scope, file), await blobOf(content, file.type), store),
    has: async (scope, file) => (await keysIn(keyOf(scope, file))).length > 0,
    async open(scope, file) {
      const blob = await read<Blob | undefined>((files) => files.get(keyOf(scope, file)));
      return blob ? new StoredBlobFile(blob) : null;
    },
    async list(scope) {
      const files: FileRef[] = [];
      for (let last: string | undefined; ;) {
        const keys = await keysIn(within(scope, last), AT_ONCE.listed);
        files.push(...filesNamed(keys.map((key) => key.slice(scope.length + 1))));
        if (keys.length < AT_ONCE.listed) return files;
        last = keys.at(-1);
      }
    },
    async scopes() {
      const scopes: string[] = [];
      for (let past = ''; ;) {
        const [key] = await keysIn(IDBKeyRange.lowerBound(past));
        if (!key) return scopes;
        const scope = key.slice(0, key.indexOf('/'));
        scopes.push(scope);
        past = endOf(scope);
      }
    },
    async remove(scope, files) {
      const keys = files.map((file) => keyOf(scope, file));
      for (const some of inBatches(keys, AT_ONCE.removed)) await delMany(some, store);
    },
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
