import { StyleSheet, View } from 'react-native';

import type { FileRef } from '@emberseal/domain/media/model';

import { radius } from '../../theme/scale';
import { useTheme } from '../../theme/useTheme';
import { Icon, type IconName } from '../Icon';
import { StoredImage } from './StoredImage';

const ROOM_FOR_WORDS = 96;

type Props = Readonly<{
  scope: string;
  file: FileRef | null | undefined;
  label: string;
  size?: number;
  /** Stands in where there is no picture. */
  icon?: IconName;
}>;

export function Thumbnail({ scope, file, label, size = 56, icon = 'image-outline' }: Props) {
  const { tints } = useTheme();
  const square = { width: size, height: size, borderRadius: radius.field };
  return file ? (
    <StoredImage {...{ scope, file, label }} small={size < ROOM_FOR_WORDS} style={square} />
  ) : (
    <View style={[styles.blank, square, { backgroundColor: tints.neutral }]}>
      <Icon name={icon} tone="neutral" />
    </View>
  );
}

const styles = StyleSheet.create({ blank: { alignItems: 'center', justifyContent: 'center' } });
