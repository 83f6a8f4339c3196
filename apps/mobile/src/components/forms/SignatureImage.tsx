import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Signature } from '@emberseal/domain/forms/model';

import { radius, space } from '../../theme/scale';
import { useTheme } from '../../theme/useTheme';

const HEIGHT = 72;

export function SignatureImage({ signature }: Readonly<{ signature: Signature }>) {
  const { colours } = useTheme();
  const { name, path, width, height } = signature;
  return (
    <View
      accessible
      role="img"
      aria-label={`Signature of ${name}`}
      style={[styles.paper, { backgroundColor: colours.field }]}
    >
      <Svg
        width="100%"
        height={Math.min(height, HEIGHT)}
        viewBox={`0 0 ${width} ${height}`}
        preserveAspectRatio="xMinYMid meet"
      >
        <Path
          d={path}
          fill="none"
          stroke={colours.text}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ paper: { padding: space.medium, borderRadius: radius.field } });
