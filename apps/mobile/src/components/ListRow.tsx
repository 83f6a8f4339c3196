import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, space } from '../theme/scale';
import { useTheme } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Stack } from './Stack';
import { Tappable } from './Tappable';
import { Text, type TextTone } from './Text';
import { Trailed } from './Trailed';

type Props = Readonly<{
  title: string;
  subtitle?: string;
  /** Cuts the subtitle to one line, so that a long list keeps its rhythm. */
  brief?: boolean;
  icon?: IconName;
  tone?: TextTone;
  /** Pictures and badges, inside the row's own target. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Controls, beside the row's own target: a checkbox before it, a button or menu after it. */
  before?: ReactNode;
  after?: ReactNode;
  /** Goes under the subtitle. */
  children?: ReactNode;
  onPress?: () => unknown;
  onLongPress?: () => void;
  selected?: boolean;
  chevron?: boolean;
}>;

export function ListRow(props: Props) {
  const { title, subtitle, icon, tone, trailing, after, onPress, onLongPress, selected } = props;
  const { tints } = useTheme();
  const chevron = props.chevron ?? (onPress && !trailing && !after);
  const content = (
    <>
      {icon && <Icon name={icon} tone={tone ?? 'muted'} />}
      {props.leading}
      <Trailed by={trailing}>
        <Text variant="strong" tone={tone}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" tone="muted" numberOfLines={props.brief ? 1 : undefined}>
            {subtitle}
          </Text>
        ) : null}
        {props.children ? (
          <Stack gap="tiny" style={styles.more}>
            {props.children}
          </Stack>
        ) : null}
      </Trailed>
      {chevron && <Icon name="chevron-right" tone="muted" />}
    </>
  );
  return (
    <View style={[styles.row, selected && { backgroundColor: tints.accent }]}>
      {props.before}
      {onPress ? (
        <Tappable
          aria-current={selected}
          onPress={onPress}
          onLongPress={onLongPress}
          style={styles.main}
        >
          {content}
        </Tappable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {after}
    </View>
  );
}

const styles = StyleSheet.create({
  // The highlight reaches past the margin, so that the words stay in line with the page.
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -space.small,
    borderRadius: radius.field,
  },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.medium,
    minHeight: 56,
    padding: space.small,
    borderRadius: radius.field,
  },
  more: { paddingTop: space.tiny },
});
