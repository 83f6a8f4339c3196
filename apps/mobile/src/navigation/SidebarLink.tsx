import { figure } from '@emberseal/domain/text/counting';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '../components/Icon';
import { Tappable } from '../components/Tappable';
import { Text } from '../components/Text';
import { radius, space, touchTarget } from '../theme/scale';
import { useTheme } from '../theme/useTheme';
import type { Destination } from './destinations';

type Props = Readonly<{
  name: Destination;
  label: string;
  /** Shown in place of the label, which then only leads the spoken name. */
  text?: string;
  icon: IconName;
  count?: number;
  selected: boolean;
  onOpen: (name: Destination) => void;
}>;

export const SidebarLink = memo(function SidebarLink(props: Props) {
  const { name, label, text, icon, count, selected, onOpen } = props;
  const { tints } = useTheme();
  const tone = selected ? 'accent' : 'text';
  return (
    <Tappable
      aria-label={[label, text, count && `${count} waiting`].filter(Boolean).join(', ')}
      aria-current={selected && 'page'}
      onPress={() => onOpen(name)}
      style={[styles.link, selected && { backgroundColor: tints.accent }]}
    >
      <Icon name={icon} tone={tone} />
      <Text grow variant={selected ? 'strong' : 'body'} tone={tone} numberOfLines={1}>
        {text ?? label}
      </Text>
      {count ? (
        <Text variant="small" tone="muted" tabular>
          {figure(count)}
        </Text>
      ) : null}
    </Tappable>
  );
});

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.medium,
    minHeight: touchTarget,
    paddingHorizontal: space.medium,
    borderRadius: radius.pill,
  },
});
