import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';

import { cachedFile } from '@emberseal/mobile/src/media/files/diskFile';

import { localStore } from '../localStore';
import { testMediaStore } from './contract';

testMediaStore({
  store: () => localStore,
  fileOf(bytes) {
    const file = new File(Paths.cache, randomUUID());
    file.write(bytes);
    return cachedFile(file.uri);
  },
});
