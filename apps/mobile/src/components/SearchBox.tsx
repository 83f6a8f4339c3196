import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { scalable } from '../theme/scalable';
import { radius, space, touchTarget, typeScale } from '../theme/scale';
import { useTheme } from '../theme/useTheme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { useFieldBox } from './useFieldBox';

type Props = Readonly<{
  /** Names the box, and shows in it while it is empty. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  onSubmitEditing?: () => void;
  autoFocus?: boolean;
}>;

export function SearchBox({ label, ...input }: Props) {
  const { colours, dark } = useTheme();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[useFieldBox(undefined, focused), styles.pill]}>
      <Icon name="magnify" tone="muted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colours.muted}
        keyboardAppearance={dark ? 'dark' : 'light'}
        enterKeyHint="search"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        {...input}
        style={[styles.input, { color: colours.text }]}
      />
      {input.value !== '' && (
        <IconButton
          icon="close"
          label="Clear search"
          tone="muted"
          onPress={() => input.onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { paddingLeft: space.medium, borderRadius: radius.pill },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: touchTarget,
    paddingHorizontal: space.small,
    fontFamily: typeScale.body.fontFamily,
    ...scalable({ fontSize: typeScale.body.fontSize }),
  },
});
