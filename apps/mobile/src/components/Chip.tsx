import { StyleSheet, View } from 'react-native';

import { radius, space, touchTarget } from '../theme/scale';
import { textScale } from '../theme/textScale';
import { useIsWide } from '../theme/useIsWide';
import { useTheme } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { steady } from './steady';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { toggleProps } from './toggleProps';

type Props = Readonly<{
  label: string;
  onPress: () => unknown;
  selected?: boolean;
  icon?: IconName;
  /** An answer to a question is a radio or a checkbox, and is drawn as large as a field. */
  role?: 'button' | 'radio' | 'checkbox';
  /** Shares its line equally with its neighbours, however short its label. */
  even?: boolean;
  'aria-label'?: string;
}>;

export const Chip = steady(function Chip({
  label,
  onPress,
  selected,
  icon,
  even,
  role = 'button',
  ...props
}: Props) {
  const { colours, tints } = useTheme();
  const answer = role !== 'button';
  const fills = !useIsWide() && answer;
  const tone = selected ? 'accent' : 'text';
  return (
    <Tappable
      role={role}
      aria-label={props['aria-label'] ?? label}
      {...(answer ? { 'aria-checked': selected === true } : toggleProps(selected))}
      onPress={onPress}
      style={[styles.target, !answer && styles.inset, fills && styles.filling, even && styles.even]}
      shadeStyle={!answer && styles.shade}
    >
      <View
        style={[
          styles.pill,
          { borderColor: colours.outline },
          even && styles.snug,
          answer && [styles.answer, { backgroundColor: colours.field }],
          selected && { borderColor: colours.accent, backgroundColor: tints.accent },
        ]}
      >
        {icon && <Icon name={icon} size="small" tone={tone} />}
        <Text variant={answer ? 'body' : 'label'} tone={tone} align="center" style={styles.label}>
          {label}
        </Text>
      </View>
    </Tappable>
  );
});

const INSET = 6;

const styles = StyleSheet.create({
  target: { minWidth: touchTarget, maxWidth: '100%', borderRadius: touchTarget / 2 },
  inset: { paddingVertical: INSET, overflow: 'visible' },
  shade: { top: INSET, bottom: INSET, borderRadius: radius.pill },
  pill: {
    minHeight: touchTarget - 2 * INSET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: INSET,
    paddingHorizontal: space.medium,
    paddingVertical: space.tiny,
    borderRadius: touchTarget / 2,
    borderWidth: 1,
  },
  answer: { minHeight: touchTarget, minWidth: 64 },
  filling: { flexGrow: 1 },
  even: { flexGrow: 1, maxWidth: 2 * touchTarget * textScale() },
  snug: { paddingHorizontal: space.small },
  label: { flexShrink: 1, minWidth: 0 },
});
