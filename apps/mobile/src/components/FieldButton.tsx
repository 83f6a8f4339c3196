import { StyleSheet } from 'react-native';

import { space } from '../theme/scale';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { useFieldBox } from './useFieldBox';

type Props = Readonly<{
  label: string;
  /** The answer in words, or empty while there is none. */
  text: string;
  placeholder?: string;
  icon?: IconName;
  error?: string;
  onPress: () => unknown;
}>;

/** Looks like a field, and opens the picker that fills it. */
export function FieldButton({
  label,
  text,
  placeholder = 'Choose',
  icon = 'chevron-down',
  error,
  onPress,
}: Props) {
  return (
    <Tappable
      aria-label={`${label}: ${text || placeholder}`}
      aria-haspopup="dialog"
      onPress={onPress}
      style={[useFieldBox(error), styles.button]}
    >
      <Text grow tone={text ? 'text' : 'muted'}>
        {text || placeholder}
      </Text>
      <Icon name={icon} tone="muted" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { gap: space.small, padding: space.medium, paddingLeft: space.large },
});
