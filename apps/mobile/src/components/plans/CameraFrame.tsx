import { WHOLE_PICTURE } from '@emberseal/domain/plans/camera';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, type ComposedGesture } from 'react-native-gesture-handler';

import { radius, space } from '../../theme/scale';
import { useTheme } from '../../theme/useTheme';
import { IconButton } from '../IconButton';
import type { CameraControls } from './useCamera';
import { useDeskInput } from './useDeskInput';

type Props = Readonly<{
  camera: CameraControls;
  label: string;
  /** The camera's own gesture, combined with any others. */
  gesture?: ComposedGesture;
  /** The next press will choose a spot. */
  aiming?: boolean;
  children: ReactNode;
}>;

/** Fills its parent, and moves a camera by touch, wheel, keys and buttons. */
export function CameraFrame({ camera, label, gesture = camera.gesture, aiming, children }: Props) {
  const { colours } = useTheme();
  const view = useRef<View>(null);
  useDeskInput(view, camera, aiming);
  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          ref={view}
          role="group"
          aria-label={label}
          tabIndex={0}
          collapsable={false}
          style={styles.frame}
        >
          {children}
        </View>
      </GestureDetector>
      <View style={[styles.zoom, { backgroundColor: colours.page, borderColor: colours.divider }]}>
        <IconButton icon="plus" label="Zoom in" onPress={() => camera.zoomBy(2)} />
        <IconButton icon="minus" label="Zoom out" onPress={() => camera.zoomBy(1 / 2)} />
        <IconButton
          icon="fit-to-screen-outline"
          label="Fit to screen"
          onPress={() => camera.show(WHOLE_PICTURE)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden', outlineOffset: -2 },
  zoom: {
    position: 'absolute',
    right: space.medium,
    bottom: space.medium,
    flexDirection: 'row',
    borderWidth: 1,
    borderRadius: radius.pill,
  },
});
