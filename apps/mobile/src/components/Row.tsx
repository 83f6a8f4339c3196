import { StyleSheet, View, type FlexStyle, type ViewProps } from 'react-native';

import type { Space } from '../theme/scale';
import { aligned, justified, spaced } from '../theme/sharedStyles';

type Props = Readonly<
  ViewProps & {
    gap?: Space | 'none';
    align?: FlexStyle['alignItems'];
    justify?: FlexStyle['justifyContent'];
    wrap?: boolean;
    grow?: boolean;
  }
>;

export function Row({
  gap = 'small',
  align = 'center',
  justify,
  wrap,
  grow,
  style,
  ...rest
}: Props) {
  return (
    <View
      {...rest}
      style={[
        styles.row,
        aligned(align),
        justify && justified(justify),
        gap !== 'none' && spaced(gap),
        wrap && styles.wrap,
        grow && styles.grow,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1 },
});
