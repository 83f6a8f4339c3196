import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { contentWidth, radius, space, touchTarget } from '../../theme/scale';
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
  /** Two glyphs, one above the other, beside what has been added. */
  compact?: boolean;
  onPress: () => unknown;
  /** A lesser way to add, as a strip down one side. */
  other?: Required<Action>;
}>;

export function AddTile({ icon, words, wide, compact, other, ...button }: Props) {
  const { colours, tints } = useTheme();
  return (
    <View
      style={[
        styles.tile,
        compact ? styles.column : !wide && styles.square,
        { borderColor: colours.accent },
      ]}
    >
      <Tappable {...button} style={[styles.part, styles.main, wide && styles.line]}>
        {icon ? (
          <Icon name={icon} tone="accent" />
        ) : (
          <ActivityIndicator aria-hidden color={colours.accent} />
        )}
        {!compact && (
          <Text variant="label" tone="accent" align="center">
            {words}
          </Text>
        )}
      </Tappable>
      {other && (
        <Tappable
          aria-label={other.label}
          onPress={other.onPress}
          style={[styles.part, { backgroundColor: tints.accent }]}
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
  square: { flexGrow: 1, minWidth: TILE_SIZE, maxWidth: contentWidth.dialog, minHeight: TILE_SIZE },
  // The border lies outside the room that it takes, so that two full targets fit beside a picture.
  column: { flexDirection: 'column', margin: -1 },
  part: {
    minWidth: touchTarget,
    minHeight: touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    outlineOffset: -space.tiny,
  },
  main: { flexGrow: 1, flexShrink: 1, gap: space.tiny, padding: space.small },
  line: { flexDirection: 'row', gap: space.small },
});
