import { File, Paths } from 'expo-file-system';

import { diskFile, erase, writeWhole } from '@emberseal/mobile/src/media/files/diskFile';
import type { MediaStore } from '@emberseal/mobile/src/media/MediaStore';

const placeOf = (key: string) => new File(Paths.document, 'media-store', ...key.split('/'));

/** A store under the app's own document directory, for one phone with no media server. */
export const localStore: MediaStore = {
  async put(key, file, { signal, onProgress }) {
    if (signal?.aborted) throw new Error('The upload was stopped.');
    await writeWhole(placeOf(key), file);
    onProgress?.(file.size);
  },
  get: async (key) => (placeOf(key).exists ? diskFile(placeOf(key)) : null),
  remove: async (key) => erase(placeOf(key)),
};
