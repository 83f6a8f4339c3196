import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { radius, space } from '../../theme/scale';
import { Icon } from '../Icon';
import { Stack } from '../Stack';
import { Tappable } from '../Tappable';
import { Text } from '../Text';

type Props = Readonly<{
  title: string;
  summary: string;
  /** Names the unanswered fields that someone might come looking for. */
  optional: string;
  open: boolean;
  needed: number;
  done: number;
  /** Its summary holds copied answers. */
  copied: boolean;
  faulty: boolean;
  onPress: () => void;
}>;

export const SectionHeader = memo(function SectionHeader(props: Props) {
  const { title, summary, optional, open, needed, done, copied, faulty, onPress } = props;
  const progress = needed > 0 ? `${done} of ${needed}` : '';
  const ticked = !open && needed > 0 && done === needed;
  return (
    <Tappable
      aria-label={[`${title} section`, progress && `${progress} done`, copied && 'copied', summary]
        .filter(Boolean)
        .join(', ')}
      aria-expanded={open}
      onPress={onPress}
      style={styles.header}
    >
      <Stack grow gap="none">
        <Text variant="strong">{title}</Text>
        {summary ? (
          <Text variant="small" tone="muted" numberOfLines={2}>
            {summary}
          </Text>
        ) : null}
        {optional ? (
          <Text variant="small" tone="accent" numberOfLines={2}>
            Add: {optional}
          </Text>
        ) : null}
      </Stack>
      {copied && <Icon name="content-copy" tone="accent" size="small" />}
      {faulty && <Icon name="alert-circle-outline" tone="bad" size="medium" />}
      {ticked ? (
        <Icon name="check-circle" tone="good" />
      ) : (
        <Text tabular variant="small" tone={faulty ? 'bad' : 'muted'}>
          {progress}
        </Text>
      )}
      <Icon name={open ? 'chevron-up' : 'chevron-down'} />
    </Tappable>
  );
});

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.small,
    padding: space.large,
    borderRadius: radius.card,
  },
});
