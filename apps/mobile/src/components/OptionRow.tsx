import { StyleSheet } from 'react-native';

import { radius, space, touchTarget } from '../theme/scale';
import { Icon } from './Icon';
import { Stack } from './Stack';
import { Tappable } from './Tappable';
import { Text } from './Text';

export const optionGlyphs = {
  radio: { on: 'radiobox-marked', off: 'radiobox-blank' },
  checkbox: { on: 'checkbox-marked', off: 'checkbox-blank-outline' },
} as const;

type Props = Readonly<{
  role: keyof typeof optionGlyphs;
  label: string;
  description?: string;
  checked: boolean;
  onPress: () => unknown;
}>;

export function OptionRow({ role, label, description, checked, onPress }: Props) {
  return (
    <Tappable role={role} aria-checked={checked} onPress={onPress} style={styles.row}>
      <Icon name={optionGlyphs[role][checked ? 'on' : 'off']} tone={checked ? 'accent' : 'muted'} />
      <Stack grow gap="none">
        <Text>{label}</Text>
        {description ? (
          <Text variant="small" tone="muted">
            {description}
          </Text>
        ) : null}
      </Stack>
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
});
