import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { useGradually } from '../components/useGradually';

function Detector() {
  const gesture = useMemo(() => Gesture.Pan(), []);
  return (
    <GestureDetector gesture={gesture}>
      <View />
    </GestureDetector>
  );
}

/**
 * In a browser, these evaluate much of their libraries as they first mount. Each does so here,
 * unseen and in a turn of its own, and not together as the first plan opens.
 */
export function Rehearsal() {
  const turn = useGradually(4, 1);
  return (
    turn < 4 && (
      <View style={styles.unseen}>
        {turn === 2 && <Detector />}
        {turn === 3 && <Animated.View />}
      </View>
    )
  );
}

const styles = StyleSheet.create({ unseen: { display: 'none' } });
