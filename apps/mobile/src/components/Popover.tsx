import {
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  type LayoutRectangle,
} from 'react-native';

import { radius, space } from '../theme/scale';
import { useTheme } from '../theme/useTheme';
import { Cover, type CoverProps } from './Cover';

const WIDTH = 340;

type Props = CoverProps & Readonly<{ anchor: LayoutRectangle }>;

/** A panel that hangs from the control that opened it, on whichever side has more room. */
export function Popover({ anchor, children, ...cover }: Props) {
  const { colours } = useTheme();
  const { height } = useWindowDimensions();
  const foot = anchor.y + anchor.height;
  const left = Math.max(space.large, anchor.x + anchor.width - WIDTH);
  const side =
    height - foot > anchor.y
      ? { top: foot, maxHeight: height - foot - space.large }
      : { bottom: height - anchor.y, maxHeight: anchor.y - space.large };
  return (
    <Cover {...cover}>
      <ScrollView
        style={[
          styles.panel,
          side,
          { left, backgroundColor: colours.field, borderColor: colours.outline },
        ]}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      <Pressable
        role="button"
        aria-label="Close"
        onPress={cover.onClose}
        style={[StyleSheet.absoluteFill, styles.outside]}
      />
    </Cover>
  );
}

const styles = StyleSheet.create({
  // It comes first, so that focus lands in it, yet must lie on top.
  panel: {
    position: 'absolute',
    zIndex: 1,
    width: WIDTH,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  content: { paddingHorizontal: space.large, paddingVertical: space.small },
  outside: { cursor: 'auto' },
});
