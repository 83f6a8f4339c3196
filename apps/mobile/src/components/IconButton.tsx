import { StyleSheet } from 'react-native';

import { radius, touchTarget } from '../theme/scale';
import { useTheme } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { steady } from './steady';
import { Tappable } from './Tappable';
import type { TextTone } from './Text';
import { toggleProps } from './toggleProps';

type Props = Readonly<{
  icon: IconName;
  label: string;
  onPress: () => unknown;
  tone?: TextTone;
  /** Makes it a toggle, such as a markup tool. */
  selected?: boolean;
  /** Gives it a ground of its own, to float over a plan or photo. */
  raised?: boolean;
  /** For a step that is spent for now, such as Undo; what a role may not do is hidden instead. */
  disabled?: boolean;
}>;

export const IconButton = steady(function IconButton({
  icon,
  label,
  onPress,
  tone,
  selected,
  raised,
  disabled,
}: Props) {
  const { colours, tints } = useTheme();
  return (
    <Tappable
      aria-label={label}
      {...toggleProps(selected)}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.button,
        raised && { backgroundColor: colours.page, borderColor: colours.outline, borderWidth: 1 },
        selected && { backgroundColor: tints.accent },
        disabled && styles.spent,
      ]}
    >
      <Icon name={icon} tone={selected ? 'accent' : tone} />
    </Tappable>
  );
});

const styles = StyleSheet.create({
  button: {
    width: touchTarget,
    height: touchTarget,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  spent: { opacity: 0.35 },
});
