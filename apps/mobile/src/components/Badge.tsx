import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../theme/palette';
import { radius, space } from '../theme/scale';
import { ground } from '../theme/sharedStyles';
import { useTheme } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export type BadgeLook = Readonly<{ label: string; tone?: Tone; icon?: IconName }>;

type Props = BadgeLook &
  Readonly<{
    /** The full meaning, where the label is only a count. */
    'aria-label'?: string;
  }>;

export const Badge = memo(function Badge({
  label,
  tone = 'neutral',
  icon,
  'aria-label': meaning,
}: Props) {
  const { tints } = useTheme();
  return (
    <View
      {...(meaning ? { accessible: true, role: 'img', 'aria-label': meaning } : undefined)}
      style={[styles.badge, ground(tints[tone])]}
    >
      {icon && <Icon name={icon} tone={tone} size="small" />}
      <Text variant="label" tone={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.tiny,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: space.tiny,
    borderRadius: radius.card,
  },
  label: { flexShrink: 1, minWidth: 0 },
});
