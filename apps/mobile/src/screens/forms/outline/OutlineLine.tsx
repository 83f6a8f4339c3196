import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import type { Line } from '@emberseal/domain/forms/design/outline';

import { Icon } from '../../../components/Icon';
import { Stack } from '../../../components/Stack';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { radius, space, touchTarget } from '../../../theme/scale';
import { useTheme } from '../../../theme/useTheme';
import type { LineWords } from './lineWords';
import { useDraggedLine, type Drag } from './useDrag';

type Props = LineWords &
  Readonly<{
    kind: Line['kind'];
    partKey: string;
    index: number;
    nested: boolean;
    selected: boolean;
    faulty: boolean;
    drag: Drag;
    onPress: (partKey: string) => void;
  }>;

/** None of its props changes when another field is edited, so a keystroke redraws one line. */
export const OutlineLine = memo(function OutlineLine(props: Props) {
  const { kind, partKey, title, detail, icon, index, nested, selected, faulty, drag, onPress } =
    props;
  const { colours, tints } = useTheme();
  const { gesture, style } = useDraggedLine(drag, index);
  const frame = [
    { height: drag.height, borderColor: colours.divider },
    nested && styles.nested,
    style,
  ];
  const press = () => onPress(partKey);

  if (kind === 'end') {
    return (
      <Animated.View style={frame}>
        <Tappable aria-label={`Add field to ${title}`} onPress={press} style={styles.target}>
          <Icon name="plus" tone="accent" />
          <Text grow variant="strong" tone="accent" numberOfLines={1}>
            {nested ? `Add field to ${title}` : 'Add field'}
          </Text>
        </Tappable>
      </Animated.View>
    );
  }

  const resting = kind === 'heading' ? colours.surface : undefined;
  return (
    <Animated.View style={frame}>
      <View style={[styles.part, { backgroundColor: selected ? tints.accent : resting }]}>
        <Tappable aria-current={selected} onPress={press} style={styles.target}>
          {icon && <Icon name={icon} tone="muted" />}
          <Stack grow gap="none">
            <Text variant={kind === 'heading' ? 'strong' : 'body'} numberOfLines={1}>
              {title}
            </Text>
            <Text variant="small" tone="muted" numberOfLines={1}>
              {detail}
            </Text>
          </Stack>
          {faulty && (
            <Icon name="alert-circle-outline" tone="bad" size="medium" label="Has a problem" />
          )}
        </Tappable>
        <GestureDetector gesture={gesture}>
          <View collapsable={false} style={styles.handle}>
            <Icon name="drag" tone="muted" label={`Drag ${title}`} />
          </View>
        </GestureDetector>
      </View>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  nested: { marginLeft: space.section, paddingLeft: space.tiny, borderLeftWidth: 2 },
  part: { flex: 1, flexDirection: 'row', marginVertical: 1, borderRadius: radius.field },
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.medium,
    paddingLeft: space.medium,
    borderRadius: radius.field,
  },
  handle: { width: touchTarget, alignItems: 'center', justifyContent: 'center', cursor: 'pointer' },
});
