import { dateText, localDay } from '@emberseal/domain/calendar/dates';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useState } from 'react';
import { Platform } from 'react-native';

import { useTheme } from '../theme/useTheme';
import { Button } from './Button';
import { Field, type FieldProps } from './Field';
import { FieldButton } from './FieldButton';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Sheet } from './Sheet';
import { Stack } from './Stack';

/** Every date is a calendar day, `YYYY-MM-DD`, so that no time zone can move it. */
export type DateFieldProps = FieldProps &
  Readonly<{
    value: string | undefined;
    onChange: (day: string | undefined) => void;
    earliest?: string;
    latest?: string;
  }>;

const toDate = (day: string | undefined) => (day ? dayjs(day).toDate() : undefined);

export function DateField({ value, onChange, earliest, latest, ...field }: DateFieldProps) {
  const { dark, colours } = useTheme();
  const [picked, setPicked] = useState<Date>();
  const range = { minimumDate: toDate(earliest), maximumDate: toDate(latest) };

  function choose(date: Date) {
    setPicked(undefined);
    onChange(localDay(date.getTime()));
  }

  function open() {
    const start = toDate(value) ?? new Date();
    if (Platform.OS === 'ios') setPicked(start);
    else
      DateTimePickerAndroid.open({
        value: start,
        ...range,
        onValueChange: (_, date) => choose(date),
      });
  }

  return (
    <Field {...field}>
      <Row gap="tiny">
        <Stack grow>
          <FieldButton
            label={field.label}
            text={value ? dateText(value) : ''}
            placeholder="Choose a date"
            icon="calendar-blank-outline"
            error={field.error}
            onPress={open}
          />
        </Stack>
        {value && !field.required ? (
          <IconButton
            icon="close"
            label={`Clear ${field.label}`}
            onPress={() => onChange(undefined)}
          />
        ) : null}
      </Row>
      {picked && (
        <Sheet
          title={field.label}
          onClose={() => setPicked(undefined)}
          footer={<Button label="Done" onPress={() => choose(picked)} />}
        >
          <DateTimePicker
            value={picked}
            {...range}
            display="inline"
            themeVariant={dark ? 'dark' : 'light'}
            accentColor={colours.accent}
            onValueChange={(_, date) => setPicked(date)}
          />
        </Sheet>
      )}
    </Field>
  );
}
