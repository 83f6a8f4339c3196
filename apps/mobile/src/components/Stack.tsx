import { StyleSheet, View, type FlexStyle, type ViewProps } from 'react-native';

import type { Space } from '../theme/scale';
import { aligned, spaced } from '../theme/sharedStyles';

type Props = Readonly<
  ViewProps & { gap?: Space | 'none'; align?: FlexStyle['alignItems']; grow?: boolean }
>;

export function Stack({ gap = 'medium', align, grow, style, ...rest }: Props) {
  return (
    <View
      {...rest}
      style={[align && aligned(align), gap !== 'none' && spaced(gap), grow && styles.grow, style]}
    />
  );
}

const styles = StyleSheet.create({ grow: { flex: 1 } });
