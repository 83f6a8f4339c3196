import { memo } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';

import type { Tone } from '../theme/palette';
import { scalable } from '../theme/scalable';
import { typeScale } from '../theme/scale';
import { ink } from '../theme/sharedStyles';
import { useTheme } from '../theme/useTheme';

export type TextTone = Tone | 'text' | 'muted' | 'onAccent';

type Props = Readonly<
  TextProps & {
    variant?: keyof typeof typeScale;
    tone?: TextTone;
    heading?: 1 | 2 | 3;
    align?: 'center' | 'right';
    /** Figures of equal width, for columns and for counts that change. */
    tabular?: boolean;
    /** Takes the free space in a row. */
    grow?: boolean;
  }
>;

export const Text = memo(function Text({
  variant = 'body',
  tone = 'text',
  heading,
  align,
  tabular,
  grow,
  style,
  ...rest
}: Props) {
  const { colours } = useTheme();
  return (
    <NativeText
      {...(heading && { role: 'heading', 'aria-level': heading })}
      {...rest}
      style={[
        variants[variant],
        rest.maxFontSizeMultiplier
          ? scalable(typeScale[variant], rest.maxFontSizeMultiplier)
          : null,
        ink(colours[tone]),
        align && styles[align],
        tabular && styles.tabular,
        grow && styles.grow,
        style,
      ]}
    />
  );
});

const variants = StyleSheet.create(
  Object.fromEntries(
    Object.entries(typeScale).map(([name, type]) => [name, { ...type, ...scalable(type) }]),
  ),
);

const styles = StyleSheet.create({
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  tabular: { fontVariant: ['tabular-nums'] },
  grow: { flex: 1, minWidth: 0 },
});
