import { ActivityIndicator, StyleSheet } from 'react-native';

import { radius, space, touchTarget } from '../../theme/scale';
import { useTheme } from '../../theme/useTheme';
import { Icon, type IconName } from '../Icon';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { TILE_SIZE } from './AttachmentTile';

type Props = Readonly<{
  /** With none, it shows that work is under way. */
  icon?: IconName;
  words: string;
  'aria-label': string;
  /** The lesser of two ways to add. */
  quiet?: boolean;
  /** A line across the field, where the attachments are rows. */
  wide?: boolean;
  onPress: () => unknown;
}>;

export function AddTile({ icon, words, quiet, wide, ...button }: Props) {
  const { colours } = useTheme();
  const tone = quiet ? 'muted' : 'accent';
  const shape = wide ? styles.line : [styles.square, quiet && styles.narrow];
  return (
    <Tappable
      {...button}
      style={[styles.tile, shape, { borderColor: quiet ? colours.outline : colours.accent }]}
    >
      {icon ? (
        <Icon name={icon} tone={tone} />
      ) : (
        <ActivityIndicator aria-hidden color={colours.accent} />
      )}
      <Text variant="label" tone={tone} align="center">
        {words}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.small,
    borderRadius: radius.field,
    borderWidth: 1,
    borderStyle: 'dashed',
  },
  square: { minWidth: TILE_SIZE, minHeight: TILE_SIZE, gap: space.tiny },
  narrow: { minWidth: touchTarget },
  line: { flexDirection: 'row', minHeight: touchTarget, gap: space.small },
});
