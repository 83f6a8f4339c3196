import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import { erase } from './diskFile';

export const sharedCopies = () => new Directory(Paths.cache, 'shared');

/** Sharing a file or decoding a photo leaves a copy of it, which must not outlast a wipe. */
export async function clearCaches(): Promise<void> {
  erase(sharedCopies());
  await Image.clearDiskCache();
}
