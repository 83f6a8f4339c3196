import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { encode } from 'uqr';

import { lightTheme } from '../../theme/palette';
import { radius } from '../../theme/scale';

const SIZE = 224;

export function QrCode({ text, label }: Readonly<{ text: string; label: string }>) {
  const { size, path } = useMemo(() => {
    const code = encode(text, { ecc: 'M', border: 4 });
    const squares = code.data.flatMap((row, y) =>
      row.flatMap((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : [])),
    );
    return { size: code.size, path: squares.join('') };
  }, [text]);
  return (
    <View accessible role="img" aria-label={label} style={styles.ground}>
      <Svg width={SIZE} height={SIZE} viewBox={`0 0 ${size} ${size}`}>
        <Path d={path} fill={lightTheme.colours.text} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  // Scanners need dark on light, whatever the theme.
  ground: {
    alignSelf: 'center',
    borderRadius: radius.card,
    backgroundColor: lightTheme.colours.field,
  },
});
