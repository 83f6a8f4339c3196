import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { PixelRatio, StyleSheet } from 'react-native';

import type { FileRef } from '@emberseal/domain/media/model';
import { COPIES } from '@emberseal/domain/media/pictures';
import { sizeWithin } from '@emberseal/domain/media/scaling';

import { useFileUri } from '../../application/media/useFileUri';
import { lightTheme } from '../../theme/palette';
import { Magnified } from '../plans/Magnified';
import type { CameraControls } from '../plans/useCamera';
import { useSight } from '../plans/useSight';

type Props = Readonly<{
  scope: string;
  camera: CameraControls;
  viewUri: string;
  /** Fetched, and laid over the viewing copy, once the user zooms in past that copy's detail. */
  full: FileRef;
  children?: ReactNode;
}>;

export function PhotoLayers({ scope, camera, viewUri, full, children }: Props) {
  const { picture, frame } = camera.scene;
  const { shown } = useSight(camera);
  const size = sizeWithin(picture, COPIES.view.side / PixelRatio.get());
  const zoomedIn = shown.width > frame.width + 1 || shown.height > frame.height + 1;
  // Only Apple's devices can show a HEIC as it is.
  const wanted = zoomedIn && shown.width > size.width && full.type !== 'image/heic';
  const { uri: fullUri } = useFileUri(scope, wanted ? full : null);
  const look = {
    alt: '',
    contentFit: 'fill',
    allowDownscaling: false,
    cachePolicy: 'none',
  } as const;
  return (
    <Magnified camera={camera} size={size}>
      <Image {...look} source={{ uri: viewUri }} style={[StyleSheet.absoluteFill, styles.paper]} />
      {fullUri !== null && (
        <Image {...look} source={{ uri: fullUri }} style={StyleSheet.absoluteFill} />
      )}
      {children}
    </Magnified>
  );
}

const styles = StyleSheet.create({ paper: { backgroundColor: lightTheme.colours.field } });
