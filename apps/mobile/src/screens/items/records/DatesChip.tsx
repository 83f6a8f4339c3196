import { useState } from 'react';

import { addDays, dateText } from '@emberseal/domain/calendar/dates';
import type { ItemFilters } from '@emberseal/domain/items/listing';

import { useClock } from '../../../application/commands';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { DateField } from '../../../components/DateField';
import { periodProblem } from '../../../components/periodProblem';
import { Sheet } from '../../../components/Sheet';

type Span = Pick<ItemFilters, 'from' | 'until'>;

const RECENT = { Today: 0, 'Last 7 days': 6, 'Last 30 days': 29 };

function spanText({ from, until }: Span): string {
  if (from && until)
    return from === until ? dateText(from) : `${dateText(from)} to ${dateText(until)}`;
  if (from) return `From ${dateText(from)}`;
  return until ? `Until ${dateText(until)}` : 'Date';
}

export function DatesChip({
  from,
  until,
  onChange,
}: Readonly<Span & { onChange: (span: Span) => void }>) {
  const { today } = useClock();
  const [open, setOpen] = useState(false);
  const chosen = Boolean(from ?? until);

  function settle(span: Span) {
    onChange({ from: undefined, until: undefined, ...span });
    setOpen(false);
  }

  return (
    <>
      <Chip
        label={spanText({ from, until })}
        icon={chosen ? 'check' : 'chevron-down'}
        selected={chosen}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet
          title="Date recorded or last changed"
          onClose={() => setOpen(false)}
          footer={
            <ButtonRow>
              {chosen && <Button variant="outlined" label="Any date" onPress={() => settle({})} />}
              <Button label="Done" onPress={() => setOpen(false)} />
            </ButtonRow>
          }
        >
          <ChipRow wrap>
            {Object.entries(RECENT).map(([label, days]) => (
              <Chip
                key={label}
                label={label}
                onPress={() => settle({ from: addDays(today(), -days) })}
              />
            ))}
          </ChipRow>
          <DateField label="From" value={from} onChange={(day) => onChange({ from: day })} />
          <DateField
            label="Until"
            value={until}
            error={periodProblem(from, until)}
            onChange={(day) => onChange({ until: day })}
          />
        </Sheet>
      )}
    </>
  );
}
