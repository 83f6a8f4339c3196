import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, space, touchTarget } from '../theme/scale';
import { Stack } from './Stack';
import { Tappable } from './Tappable';
import { Text } from './Text';

type Props = Readonly<{
  role: 'radio' | 'checkbox' | 'switch';
  label: string;
  description?: string;
  checked: boolean;
  onPress: () => unknown;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Goes under the description. */
  children?: ReactNode;
}>;

/** The whole row is the control, since its mark alone is too small for a glove. */
export function ToggleRow(props: Props) {
  const { role, label, description, checked, onPress, leading, trailing, children } = props;
  return (
    <Tappable role={role} aria-checked={checked} onPress={onPress} style={styles.row}>
      {leading}
      <Stack grow gap="none">
        <Text>{label}</Text>
        {description ? (
          <Text variant="small" tone="muted">
            {description}
          </Text>
        ) : null}
        {children ? <View style={styles.more}>{children}</View> : null}
      </Stack>
      {trailing}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.medium,
    minHeight: touchTarget,
    marginHorizontal: -space.small,
    padding: space.small,
    borderRadius: radius.field,
  },
  more: { paddingTop: space.tiny },
});
