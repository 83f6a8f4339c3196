import { StyleSheet, View } from 'react-native';

import type { Tone } from '../theme/palette';
import { radius } from '../theme/scale';
import { useTheme } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';

type Props = Readonly<{ icon: IconName; tone?: Tone; large?: boolean }>;

export function IconDisc({ icon, tone = 'accent', large }: Props) {
  const { tints } = useTheme();
  return (
    <View style={[styles.disc, large && styles.large, { backgroundColor: tints[tone] }]}>
      <Icon name={icon} tone={tone} size={large ? 'large' : 'medium'} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: 36,
    height: 36,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  large: { width: 72, height: 72 },
});
