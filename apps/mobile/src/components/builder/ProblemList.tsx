import { StyleSheet } from 'react-native';

import { radius, space } from '../../theme/scale';
import { useTheme } from '../../theme/useTheme';
import { EmptyState } from '../EmptyState';
import { Icon } from '../Icon';
import { List } from '../List';
import { Tappable } from '../Tappable';
import { Text } from '../Text';

export type Problem = Readonly<{ key: string | null; message: string }>;

type Props = Readonly<{ problems: readonly Problem[]; onOpen: (key: string | null) => void }>;

export function ProblemList({ problems, onOpen }: Props) {
  const { tints } = useTheme();
  return (
    <List
      data={problems}
      keyExtractor={(_, index) => String(index)}
      renderItem={({ item: { key, message } }) => (
        <Tappable
          onPress={() => onOpen(key)}
          style={[styles.problem, { backgroundColor: tints.bad }]}
        >
          <Icon name="alert-circle-outline" tone="bad" size="medium" />
          <Text grow tone="bad">
            {message}
          </Text>
          <Icon name="chevron-right" tone="bad" />
        </Tappable>
      )}
      empty={
        <EmptyState
          icon="check-circle-outline"
          tone="good"
          title="No problems"
          message="Anything that would stop you publishing is listed here."
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  problem: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.small,
    marginTop: space.medium,
    padding: space.medium,
    borderRadius: radius.field,
  },
});
