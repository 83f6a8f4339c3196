import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { Field, Value } from '@emberseal/domain/forms/model';
import { amountText, readNumber } from '@emberseal/domain/forms/numbers';
import { numberOf, textOf } from '@emberseal/domain/forms/values';

import { space } from '../../theme/scale';
import { Chip } from '../Chip';
import { Row } from '../Row';
import { selectOnFocus } from '../selectOnFocus';
import { TextField } from '../TextField';
import type { ControlProps } from './controls';

/** What cannot be read is kept as it was typed, and shown as an error. */
const answerFrom = (text: string, unit?: string): Value | undefined =>
  readNumber(text, unit) ?? (text || undefined);

export function keypadFor({ min = -1, whole }: Pick<Field, 'min' | 'whole'>) {
  // The iPhone's number pads have no minus sign.
  if (min < 0) return Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
  return whole ? 'number-pad' : 'decimal-pad';
}

export function NumberAnswer({ field, value, onChange, frame, inputRef }: ControlProps) {
  const { label, unit, common = [] } = field;
  const [typed, setTyped] = useState<string>();
  // "1," stays on screen while it is typed, and "0" on the way to "0.5" is no error yet.
  const typing = typed !== undefined && answerFrom(typed, unit) === value;
  return (
    <>
      <TextField
        {...frame}
        ref={inputRef}
        unit={unit}
        error={typing ? undefined : frame.error}
        keyboardType={keypadFor(field)}
        {...selectOnFocus}
        autoCorrect={false}
        value={typing ? typed : String(numberOf(value) ?? textOf(value) ?? '')}
        onChangeText={(text) => {
          setTyped(text);
          onChange(answerFrom(text, unit));
        }}
        onBlur={() => setTyped(undefined)}
      />
      {common.length > 0 && (
        <Row wrap gap="none" style={styles.sizes}>
          {[...new Set(common)].map((size) => (
            <Chip
              even
              key={size}
              label={String(size)}
              aria-label={`${amountText(size, unit)} for ${label}`}
              selected={value === size}
              onPress={() => onChange(size)}
            />
          ))}
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({ sizes: { columnGap: space.tiny } });
