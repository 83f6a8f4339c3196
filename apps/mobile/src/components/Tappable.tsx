import { useState, type ReactNode, type Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useTheme } from '../theme/useTheme';
import { spaceKeyProps } from './spaceKeyProps';
import { useAction } from './useAction';

type Props = Readonly<
  Omit<PressableProps, 'onPress' | 'style' | 'children'> & {
    onPress: () => unknown;
    style?: StyleProp<ViewStyle>;
    /** Shapes the pressed shade where the control is drawn smaller than its target. */
    shadeStyle?: StyleProp<ViewStyle>;
    children?: ReactNode;
    ref?: Ref<View>;
  }
>;

/** The base of every control: a role, pressed and hover shades, and one press at a time. */
export function Tappable({
  onPress,
  role = 'button',
  style,
  shadeStyle,
  children,
  ...rest
}: Props) {
  const { colours } = useTheme();
  const [hovered, setHovered] = useState(false);
  const { run } = useAction(onPress);
  return (
    <Pressable
      role={role}
      onPress={() => run()}
      onHoverIn={() => setHovered(true)}
      onHoverOut={() => setHovered(false)}
      {...spaceKeyProps(role, run)}
      {...rest}
      style={[styles.clip, style]}
    >
      {({ pressed }) => (
        <>
          {children}
          {(pressed || hovered) && (
            <View
              style={[
                styles.shade,
                { backgroundColor: colours.text, opacity: pressed ? 0.12 : 0.04 },
                shadeStyle,
              ]}
            />
          )}
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  shade: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
});
