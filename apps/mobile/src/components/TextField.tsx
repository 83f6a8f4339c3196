import { useState, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { scalable } from '../theme/scalable';
import { space, touchTarget, typeScale } from '../theme/scale';
import { useTheme } from '../theme/useTheme';
import { Field, type FieldProps } from './Field';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { useFieldBox } from './useFieldBox';

type Props = FieldProps &
  Readonly<
    Omit<TextInputProps, 'style' | 'secureTextEntry'> & {
      unit?: string;
      password?: boolean;
      ref?: Ref<TextInput>;
    }
  >;

export function TextField({
  label,
  required,
  help,
  error,
  note,
  grow,
  unit,
  password,
  ...input
}: Props) {
  const { colours, dark } = useTheme();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  return (
    <Field {...{ label, required, help, error, note, grow }}>
      <View style={useFieldBox(error, focused)}>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-required={required}
          accessibilityHint={error ?? help ?? unit}
          placeholderTextColor={colours.muted}
          keyboardAppearance={dark ? 'dark' : 'light'}
          {...(password && {
            secureTextEntry: !revealed,
            autoCapitalize: 'none',
            autoCorrect: false,
          })}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline, { color: colours.text }]}
        />
        {unit ? (
          <Text variant="small" tone="muted" style={styles.unit}>
            {unit}
          </Text>
        ) : null}
        {password && (
          <IconButton
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            label={revealed ? 'Hide what you typed' : 'Show what you typed'}
            tone="muted"
            onPress={() => setRevealed(!revealed)}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: touchTarget,
    paddingHorizontal: space.large,
    fontFamily: typeScale.body.fontFamily,
    ...scalable({ fontSize: typeScale.body.fontSize }),
  },
  multiline: {
    minHeight: 2 * touchTarget,
    paddingVertical: space.medium,
    ...scalable(typeScale.body),
    verticalAlign: 'top',
  },
  unit: { paddingRight: space.large },
});
