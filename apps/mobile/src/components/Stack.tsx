import { StyleSheet, View, type FlexStyle, type ViewProps } from 'react-native';

import { space, type Space } from '../theme/scale';

type Props = Readonly<
  ViewProps & { gap?: Space | 'none'; align?: FlexStyle['alignItems']; grow?: boolean }
>;

export function Stack({ gap = 'medium', align, grow, style, ...rest }: Props) {
  return (
    <View
      {...rest}
      style={[
        { alignItems: align },
        gap !== 'none' && { gap: space[gap] },
        grow && styles.grow,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({ grow: { flex: 1 } });
