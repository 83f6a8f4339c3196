import type { RefObject } from 'react';
import type { View } from 'react-native';

import type { CameraControls } from './useCamera';

/** A phone has no wheel or arrow keys to listen to. */
export function useDeskInput(
  _view: RefObject<View | null>,
  _camera: CameraControls,
  _aiming?: boolean,
): void {}
