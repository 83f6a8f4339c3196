import { Image } from 'expo-image';
import { createVideoPlayer } from 'expo-video';

import type { FileType } from '@emberseal/domain/media/model';
import { COPIES } from '@emberseal/domain/media/pictures';

import type { LocalFile } from '../LocalFile';
import { nativePicture } from './nativePicture';
import type { Footage } from './Picture';

const within = (side: number) => ({ maxWidth: side, maxHeight: side });

/** The system's decoder reads HEIC and EXIF, and samples a 200-megapixel photo down as it goes. */
export async function openPicture({ uri }: LocalFile, type: FileType) {
  const decoded = await Image.loadAsync({ uri }, within(COPIES.full.side));
  return nativePicture(decoded, type === 'image/png');
}

/** The length is the player's own, since a picker may ignore the limit or misreport it. */
export async function openFootage({ uri }: LocalFile): Promise<Footage> {
  const player = createVideoPlayer({ uri });
  try {
    const seconds = await new Promise<number>((resolve, reject) => {
      player.addListener('sourceLoad', ({ duration }) => {
        // An unknown length is negative on Android, and not a number on iOS.
        if (duration > 0) resolve(duration);
        else reject(new Error('The video does not say how long it is.'));
      });
      player.addListener('statusChange', ({ status, error }) => {
        if (status === 'error') reject(error);
      });
    });
    return {
      seconds,
      async poster() {
        const [frame] = await player.generateThumbnailsAsync([0], within(COPIES.view.side));
        if (!frame) throw new Error('The video has no picture.');
        return nativePicture(frame);
      },
      close: () => player.release(),
    };
  } catch (error) {
    player.release();
    throw error;
  }
}
