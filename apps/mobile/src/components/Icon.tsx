import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo } from 'react';

import { iconSize } from '../theme/scale';
import { useTheme } from '../theme/useTheme';
import type { TextTone } from './Text';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

type Props = Readonly<{
  name: IconName;
  size?: keyof typeof iconSize;
  tone?: TextTone;
  /** For grounds that ignore the theme, such as a plan or a photo. */
  colour?: string;
  /** Only for an icon that stands without words; the rest are hidden from screen readers. */
  label?: string;
}>;

export const Icon = memo(function Icon({
  name,
  size = 'regular',
  tone = 'text',
  colour,
  label,
}: Props) {
  const { colours } = useTheme();
  return (
    <MaterialCommunityIcons
      name={name}
      size={iconSize[size]}
      color={colour ?? colours[tone]}
      {...(label ? { role: 'img', 'aria-label': label } : { 'aria-hidden': true })}
    />
  );
});
