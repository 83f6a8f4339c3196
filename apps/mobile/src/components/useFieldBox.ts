import { StyleSheet } from 'react-native';

import { radius, touchTarget } from '../theme/scale';
import { useTheme } from '../theme/useTheme';

/** The outlined box that text, date and choice fields share. */
export function useFieldBox(error: string | undefined, focused = false) {
  const { colours } = useTheme();
  const calm = focused ? colours.accent : colours.outline;
  const borderColor = error ? colours.bad : calm;
  return [
    styles.box,
    { backgroundColor: colours.field, borderColor },
    focused && { boxShadow: `inset 0 0 0 1px ${borderColor}` },
  ];
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: touchTarget,
    borderRadius: radius.field,
    borderWidth: 1,
  },
});
