import { StyleSheet, type FlexStyle, type TextStyle } from 'react-native';

import { space, type Space } from './scale';

/** A style for each value that is asked for. A browser works out a bare object on every render. */
function stylesFor<Value, Style extends TextStyle>(styleOf: (value: Value) => Style) {
  const known = new Map<Value, Style>();
  return (value: Value): Style => {
    const style = known.get(value) ?? StyleSheet.create({ made: styleOf(value) }).made;
    known.set(value, style);
    return style;
  };
}

export const ink = stylesFor((color: string) => ({ color }));
export const ground = stylesFor((backgroundColor: string) => ({ backgroundColor }));
export const spaced = stylesFor((gap: Space) => ({ gap: space[gap] }));
export const aligned = stylesFor((alignItems: FlexStyle['alignItems']) => ({ alignItems }));
export const justified = stylesFor((justifyContent: FlexStyle['justifyContent']) => ({
  justifyContent,
}));
