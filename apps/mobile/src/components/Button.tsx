import { use } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { radius, space, touchTarget } from '../theme/scale';
import { useTheme } from '../theme/useTheme';
import { InButtonRow } from './ButtonRow';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { steady } from './steady';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { useAction } from './useAction';

const looks = {
  filled: { ink: 'onAccent', fill: 'accent', border: undefined },
  outlined: { ink: 'text', fill: undefined, border: 'outline' },
  text: { ink: 'accent', fill: undefined, border: undefined },
  danger: { ink: 'bad', fill: undefined, border: 'bad' },
  dangerFilled: { ink: 'onAccent', fill: 'bad', border: undefined },
} as const;

export type Action = Readonly<{ label: string; icon?: IconName; onPress: () => unknown }>;

type Props = Action &
  Readonly<{
    variant?: keyof typeof looks;
    /** For work started elsewhere; a promise from `onPress` makes the button busy by itself. */
    busy?: boolean;
    /** A fuller name, where several buttons share one label. */
    'aria-label'?: string;
  }>;

export const Button = steady(function Button({
  label,
  icon,
  onPress,
  variant = 'filled',
  ...props
}: Props) {
  const { colours } = useTheme();
  const sharesRow = use(InButtonRow);
  const action = useAction(() => (props.busy ? undefined : onPress()));
  const busy = action.busy || props.busy === true;
  const { ink, fill, border } = looks[variant];
  return (
    <Tappable
      aria-label={props['aria-label']}
      aria-busy={busy}
      onPress={action.run}
      style={[
        styles.button,
        variant === 'text' && styles.tight,
        sharesRow && styles.shared,
        fill && { backgroundColor: colours[fill] },
        border && { borderWidth: 1, borderColor: colours[border] },
      ]}
    >
      <Row style={[styles.content, busy && styles.unseen]}>
        {icon && <Icon name={icon} tone={ink} size="medium" />}
        <Text variant="strong" tone={ink} align="center" style={styles.label}>
          {label}
        </Text>
      </Row>
      {busy && (
        <ActivityIndicator aria-hidden color={colours[ink]} style={StyleSheet.absoluteFill} />
      )}
    </Tappable>
  );
});

const styles = StyleSheet.create({
  button: {
    minHeight: touchTarget,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.large + space.tiny,
    paddingVertical: space.small,
    borderRadius: radius.pill,
  },
  tight: { paddingHorizontal: space.medium },
  shared: { flexGrow: 1, minWidth: 124, paddingHorizontal: space.medium },
  content: { maxWidth: '100%' },
  label: { flexShrink: 1, minWidth: 0 },
  unseen: { opacity: 0 },
});
