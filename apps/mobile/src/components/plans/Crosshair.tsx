import { StyleSheet, View } from 'react-native';

import { touchTarget } from '../../theme/scale';
import { Icon } from '../Icon';
import { activationProps } from './activationProps';
import { onPaper } from './paper';

/** Marks the middle of the frame, which is the spot that Enter or a screen reader chooses. */
export function Crosshair({ onPress }: Readonly<{ onPress: () => void }>) {
  return (
    <View
      role="button"
      aria-label="Pin at the cross"
      {...activationProps(onPress)}
      style={styles.cross}
    >
      <Icon name="crosshairs" size="large" colour={onPaper.accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  cross: {
    position: 'absolute',
    top: '50%',
    left: '50%',
    width: touchTarget,
    height: touchTarget,
    margin: -touchTarget / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
