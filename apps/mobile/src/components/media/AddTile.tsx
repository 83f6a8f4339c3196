import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { radius, space, touchTarget } from '../../theme/scale';
import { useTheme } from '../../theme/useTheme';
import type { Action } from '../Button';
import { Icon, type IconName } from '../Icon';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { TILE_SIZE } from './AttachmentTile';

type Props = Readonly<{
  /** With none, it shows that work is under way. */
  icon?: IconName;
  words: string;
  'aria-label': string;
  /** A line across the field, where the attachments are rows. */
  wide?: boolean;
  onPress: () => unknown;
  /** A lesser way to add, as a strip down one side. */
  other?: Required<Action>;
}>;

export function AddTile({ icon, words, wide, other, ...button }: Props) {
  const { colours, tints } = useTheme();
  return (
    <View style={[styles.tile, !wide && styles.square, { borderColor: colours.accent }]}>
      <Tappable {...button} style={[styles.part, styles.main, wide && styles.line]}>
        {icon ? (
          <Icon name={icon} tone="accent" />
        ) : (
          <ActivityIndicator aria-hidden color={colours.accent} />
        )}
        <Text variant="label" tone="accent" align="center">
          {words}
        </Text>
      </Tappable>
      {other && (
        <Tappable
          aria-label={other.label}
          onPress={other.onPress}
          style={[styles.part, styles.strip, { backgroundColor: tints.accent }]}
        >
          <Icon name={other.icon} tone="accent" size="medium" />
        </Tappable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexDirection: 'row',
    maxWidth: '100%',
    overflow: 'hidden',
    borderRadius: radius.field,
    borderWidth: 1,
    borderStyle: 'dashed',
  },
  square: { minWidth: TILE_SIZE, minHeight: TILE_SIZE },
  part: { alignItems: 'center', justifyContent: 'center', outlineOffset: -space.tiny },
  main: { flexGrow: 1, flexShrink: 1, gap: space.tiny, padding: space.small },
  line: { flexDirection: 'row', minHeight: touchTarget, gap: space.small },
  strip: { width: touchTarget },
});
