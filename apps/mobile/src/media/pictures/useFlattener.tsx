import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import type { ImageRef } from 'expo-image-manipulator';
import { useRef, useState, type ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';

import type { Size } from '@emberseal/domain/plans/model';

import { diskFile } from '../files/diskFile';
import { openPicture } from './decoding';
import type { Flattener } from './Picture';

interface Staged {
  pixels: ImageRef;
  size: Size;
  onDisplay(): void;
}

const DRAWN_WITHIN_MS = 10_000;

/** Lays the photo out at its own size in pixels, whatever the screen's, and captures that. */
export function useFlattener(layer: ReactNode): Flattener<ImageRef> {
  const view = useRef<View>(null);
  const [staged, setStaged] = useState<Staged>();
  const inPoints = ({ width, height }: Size) => ({
    width: width / PixelRatio.get(),
    height: height / PixelRatio.get(),
  });

  return {
    async flatten({ pixels }, _marks, _grid, size) {
      let deadline: ReturnType<typeof setTimeout> | undefined;
      try {
        await new Promise<void>((onDisplay, reject) => {
          deadline = setTimeout(
            () => reject(new Error('The photo was not drawn.')),
            DRAWN_WITHIN_MS,
          );
          setStaged({ pixels, size, onDisplay });
        });
        // The usual way of drawing gives a blank for a large view on iOS, and calls it a success.
        const path = await captureRef(view, {
          format: 'jpg',
          quality: 1,
          useRenderInContext: true,
        });
        const shot = diskFile(new File(path.replace(/^\//, 'file:///')));
        return await openPicture(shot, 'image/jpeg').finally(() => releaseCapture(path));
      } finally {
        clearTimeout(deadline);
        setStaged(undefined);
      }
    },
    stage: staged && (
      <View
        key={staged.size.width}
        ref={view}
        aria-hidden
        collapsable={false}
        style={[styles.offstage, inPoints(staged.size)]}
      >
        <Image
          source={staged.pixels}
          contentFit="fill"
          allowDownscaling={false}
          onDisplay={staged.onDisplay}
          style={StyleSheet.absoluteFill}
        />
        {layer}
      </View>
    ),
  };
}

const styles = StyleSheet.create({
  offstage: { position: 'absolute', top: 0, left: '100%', pointerEvents: 'none' },
});
