import { StyleSheet, View } from 'react-native';

import { space, touchTarget } from '../theme/scale';
import { Button, type Action } from './Button';
import { useClearOfNotices } from './footRoom';

/** The room that scrolling content leaves at its foot, so that the button hides nothing. */
export const floatingClearance = touchTarget + space.large;

export function FloatingButton(action: Action) {
  useClearOfNotices('floating', floatingClearance);
  return (
    <View style={styles.corner}>
      <Button {...action} />
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', right: space.large, bottom: space.large, maxWidth: '90%' },
});
