import { dequal } from 'dequal';
import { useState, type ComponentProps } from 'react';

import { readAmount, readOptions, type Reading } from '@emberseal/domain/forms/design/typed';
import { counted } from '@emberseal/domain/text/counting';

import { Banner } from './Banner';
import { Text } from './Text';
import { TextField } from './TextField';

type Props<T> = Omit<ComponentProps<typeof TextField>, 'value' | 'onChange' | 'onChangeText'> &
  Readonly<{ value: T; onChange: (value: T) => void }>;

type Wording<T> = Readonly<{ read: (text: string) => Reading<T>; write: (value: T) => string }>;

/** A value that is typed as text. The text stays as it was typed for as long as it means that value. */
export function TypedField<T>({
  value,
  onChange,
  read,
  write,
  error,
  ...field
}: Props<T> & Wording<T>) {
  const [typed, setTyped] = useState<Reading<T> & { text: string }>();
  const stands = dequal(typed?.value, value) || (typed?.problem && value === undefined);
  const shown = stands ? typed : undefined;
  return (
    <TextField
      autoCorrect={false}
      {...field}
      value={shown?.text ?? write(value)}
      error={shown?.problem ?? error}
      onChangeText={(text) => {
        const reading = read(text);
        setTyped({ ...reading, text });
        onChange(reading.value);
      }}
    />
  );
}

type Amount = number | undefined;

/** Gives NaN for what it cannot read. */
export function AmountField(props: Props<Amount> & Partial<Pick<Wording<Amount>, 'read'>>) {
  return (
    <TypedField
      keyboardType="decimal-pad"
      read={(text) => readAmount(text, props.unit)}
      write={(amount) => (Number.isFinite(amount) ? String(amount) : '')}
      {...props}
    />
  );
}

export function OptionsField({ tallest = 8, ...props }: Props<string[]> & { tallest?: number }) {
  const { length } = props.value;
  const pieces = length === 1 ? readOptions(props.value.join().replace(/[,;]/g, '\n')).value : [];
  return (
    <>
      <TypedField
        multiline
        numberOfLines={Math.min(Math.max(length + 1, 4), tallest)}
        help="One to a line. You can paste a list, or a column from a spreadsheet."
        note={
          <Text variant="small" tone="muted">
            {counted(length, 'option')}
          </Text>
        }
        read={readOptions}
        write={(options) => options.join('\n')}
        {...props}
      />
      {pieces.length > 1 && (
        <Banner
          message="That is one option, since it is on one line."
          action={{ label: `Make it ${pieces.length}`, onPress: () => props.onChange(pieces) }}
        />
      )}
    </>
  );
}
