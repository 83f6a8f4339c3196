import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radius, space, type Space } from '../theme/scale';
import { useTheme } from '../theme/useTheme';
import { Row } from './Row';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { Trailed } from './Trailed';

type Props = Readonly<{
  title?: string;
  /** Sits at the end of the title's line. */
  trailing?: ReactNode;
  gap?: Space;
  /** For a card of list rows, which bring their own spacing. */
  rows?: boolean;
  /** Makes the whole card one button, so it may then hold no other control. */
  onPress?: () => unknown;
  selected?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}>;

export function Card({
  title,
  trailing,
  gap = 'medium',
  rows,
  onPress,
  selected,
  style,
  children,
}: Props) {
  const { colours, tints } = useTheme();
  const look = [
    styles.card,
    rows ? styles.rows : { gap: space[gap] },
    { backgroundColor: selected ? tints.accent : colours.surface },
    style,
  ];
  const content = (
    <>
      {title ? (
        <Row style={rows && styles.titleAboveRows}>
          <Trailed by={trailing}>
            <Text variant="strong" heading={onPress ? undefined : 2}>
              {title}
            </Text>
          </Trailed>
        </Row>
      ) : null}
      {children}
    </>
  );
  if (!onPress) return <View style={look}>{content}</View>;
  return (
    <Tappable onPress={onPress} style={look}>
      {content}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.large, borderRadius: radius.card },
  rows: { paddingVertical: space.small },
  titleAboveRows: { paddingVertical: space.small },
});
