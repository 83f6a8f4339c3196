import { StyleSheet, View, type FlexStyle, type ViewProps } from 'react-native';

import { space, type Space } from '../theme/scale';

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
        { alignItems: align, justifyContent: justify },
        gap !== 'none' && { gap: space[gap] },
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
