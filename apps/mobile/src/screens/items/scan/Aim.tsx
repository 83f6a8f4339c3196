import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/Text';
import { darkTheme } from '../../../theme/palette';
import { radius, space } from '../../../theme/scale';
import { ThemeContext } from '../../../theme/useTheme';

const OPENING = 200;
const SHADE = 400;

/** Dims the camera's picture around a clear square, which then shows against a white seal too. */
export function Aim() {
  return (
    <ThemeContext value={darkTheme}>
      <View style={styles.shade}>
        <View style={styles.opening} />
      </View>
      <View style={styles.hint}>
        <Text variant="label" align="center" maxFontSizeMultiplier={1.3}>
          Point the camera at a label
        </Text>
      </View>
    </ThemeContext>
  );
}

const { scrim, surface, text } = darkTheme.colours;

const styles = StyleSheet.create({
  shade: {
    position: 'absolute',
    width: OPENING + 2 * SHADE,
    height: OPENING + 2 * SHADE,
    borderWidth: SHADE,
    borderRadius: SHADE + radius.sheet,
    borderColor: scrim,
    opacity: 0.7,
  },
  opening: { flex: 1, borderWidth: 3, borderRadius: radius.sheet, borderColor: text },
  hint: {
    position: 'absolute',
    top: space.medium,
    paddingHorizontal: space.medium,
    paddingVertical: space.tiny,
    borderRadius: radius.pill,
    backgroundColor: surface,
  },
});
