import { Camera } from 'expo-camera';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';
import { Platform } from 'react-native';

import { LIMITS } from '@emberseal/domain/limits';

import type { PickedFile } from '../LocalFile';
import { PermissionDenied } from './PermissionDenied';
import { pickedFile } from './pickedFile';

export type Shot = 'photo' | 'video';

/** Full quality and the current representation leave the bytes as the camera wrote them. */
const optionsFor = (kind: Shot): ImagePickerOptions => ({
  mediaTypes: kind === 'photo' ? 'images' : 'videos',
  quality: 1,
  preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
  videoMaxDuration: LIMITS.videoSeconds,
});

const filesIn = ({ assets }: ImagePickerResult): PickedFile[] =>
  (assets ?? []).map(({ uri, fileName }) =>
    pickedFile({ uri, name: fileName ?? uri.slice(uri.lastIndexOf('/') + 1) }),
  );

const SLIDE_AWAY_MS = 600;

/**
 * On iOS a picker answers before it slides away, and gives no word when it has gone. A view that
 * closes beneath it meanwhile stays on screen for good.
 */
async function onceGone(picking: Promise<ImagePickerResult>): Promise<PickedFile[]> {
  const result = await picking;
  if (Platform.OS === 'ios') await new Promise((resolve) => setTimeout(resolve, SLIDE_AWAY_MS));
  return filesIn(result);
}

/** Empty if the user backs out. Throws `PermissionDenied`. */
export async function openCamera(kind: Shot): Promise<PickedFile[]> {
  if (!(await requestCameraPermissionsAsync()).granted) throw new PermissionDenied('camera');
  // Without this, iOS would film in silence and say nothing.
  if (kind === 'video' && !(await Camera.requestMicrophonePermissionsAsync()).granted) {
    throw new PermissionDenied('microphone');
  }
  return onceGone(launchCameraAsync(optionsFor(kind)));
}

/** The system's own picker, which needs no permission. */
export async function openAlbum(kind: Shot, multiple: boolean): Promise<PickedFile[]> {
  const options = { ...optionsFor(kind), allowsMultipleSelection: multiple };
  return onceGone(launchImageLibraryAsync(options));
}

/** What was captured just after Android ended the app behind the camera. It is given only once. */
export async function leftInCamera(): Promise<PickedFile[]> {
  const result = await getPendingResultAsync();
  return result && 'assets' in result ? filesIn(result) : [];
}
