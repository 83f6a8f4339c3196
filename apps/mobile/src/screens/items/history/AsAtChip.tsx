import { useState } from 'react';

import { dateText } from '@emberseal/domain/calendar/dates';

import { useClock } from '../../../application/commands';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Chip } from '../../../components/Chip';
import { DateField } from '../../../components/DateField';
import { Sheet } from '../../../components/Sheet';

type Props = Readonly<{ day: string | undefined; onChange: (day: string | undefined) => void }>;

export function AsAtChip({ day, onChange }: Props) {
  const { today } = useClock();
  const [choosing, setChoosing] = useState<{ day?: string }>();

  function show(chosen?: string) {
    setChoosing(undefined);
    onChange(chosen);
  }

  return (
    <>
      <Chip
        label={`As at ${day ? dateText(day) : 'today'}`}
        icon="calendar"
        selected={day !== undefined}
        onPress={() => setChoosing({ day })}
      />
      {choosing && (
        <Sheet
          title="Show the item as it stood"
          onClose={() => setChoosing(undefined)}
          footer={
            <ButtonRow>
              {day ? (
                <Button variant="outlined" label="Back to today" onPress={() => show()} />
              ) : null}
              <Button label="Show" onPress={() => show(choosing.day)} />
            </ButtonRow>
          }
        >
          <DateField
            label="At the end of"
            help="Work counts from when it reached the server, which no device can backdate."
            value={choosing.day}
            latest={today()}
            onChange={(chosen) => setChoosing({ day: chosen })}
          />
        </Sheet>
      )}
    </>
  );
}
