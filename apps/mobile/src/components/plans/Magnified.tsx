import type { Size } from '@emberseal/domain/plans/model';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { PagePicture } from '../../application/plans/useRenderer';
import type { CameraControls } from './useCamera';

type Props = Readonly<{ camera: CameraControls; size: Size; children: ReactNode }>;

/** Stretches a box of any size over the camera's picture, and moves it as the camera moves. */
export function Magnified({ camera, size: { width, height }, children }: Props) {
  const { x, y, scale, scene } = camera;
  const across = scene.picture.width / width;
  const down = scene.picture.height / height;
  const motion = useAnimatedStyle(() => ({
    transform: [
      { translateX: x.get() },
      { translateY: y.get() },
      { scaleX: scale.get() * across },
      { scaleY: scale.get() * down },
    ],
  }));
  return (
    <Animated.View aria-hidden style={[styles.box, { width, height }, motion]}>
      {children}
    </Animated.View>
  );
}

export function MagnifiedPage({ camera, page }: Pick<Props, 'camera'> & { page: PagePicture }) {
  return (
    <Magnified camera={camera} size={page}>
      <Image
        accessibilityLabel=""
        source={{ uri: page.uri }}
        contentFit="fill"
        allowDownscaling={false}
        cachePolicy="none"
        style={StyleSheet.absoluteFill}
      />
    </Magnified>
  );
}

const styles = StyleSheet.create({
  box: { position: 'absolute', transformOrigin: 'left top', pointerEvents: 'none' },
});
