import { dateText } from '@emberseal/domain/calendar/dates';
import { useState, type CSSProperties } from 'react';
import { StyleSheet, View } from 'react-native';

import { scalable } from '../theme/scalable';
import { space, touchTarget, typeScale } from '../theme/scale';
import { useTheme } from '../theme/useTheme';
import type { DateFieldProps } from './DateField';
import { Field } from './Field';
import { Text } from './Text';
import { useFieldBox } from './useFieldBox';

// With no latest day, browsers accept a year of six digits.
const LAST_DAY = '9999-12-31';

export function DateField({ value, onChange, earliest, latest, ...field }: DateFieldProps) {
  const { colours } = useTheme();
  const [focused, setFocused] = useState(false);
  // The browser orders day and month by its own language, so 12/01 could be either.
  const spelledOut = !focused && (value ? dateText(value) : 'Choose a date');
  return (
    <Field {...field}>
      <View style={useFieldBox(field.error, focused)}>
        <input
          type="date"
          aria-label={field.label}
          aria-invalid={Boolean(field.error)}
          required={field.required}
          value={value ?? ''}
          min={earliest}
          max={latest ?? LAST_DAY}
          onChange={(event) => onChange(event.target.value || undefined)}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={{ ...inputStyle, color: spelledOut ? 'transparent' : colours.text }}
        />
        {spelledOut && (
          <View aria-hidden style={styles.over}>
            <Text tone={value ? undefined : 'muted'} numberOfLines={1}>
              {spelledOut}
            </Text>
          </View>
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  over: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    paddingLeft: space.large,
    paddingRight: space.page,
    pointerEvents: 'none',
  },
});

const inputStyle: CSSProperties = {
  flex: 1,
  minWidth: 0,
  height: touchTarget,
  padding: `0 ${space.large}px`,
  border: 'none',
  background: 'none',
  fontFamily: typeScale.body.fontFamily,
  ...scalable({ fontSize: typeScale.body.fontSize }),
};
