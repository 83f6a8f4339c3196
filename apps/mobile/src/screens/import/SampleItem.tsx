import { dotted } from '@emberseal/domain/text/dotted';
import { useState } from 'react';

import { answersOf } from '@emberseal/domain/forms/answers';
import { figure } from '@emberseal/domain/text/counting';
import type { Preview } from '@emberseal/reports/register/mapping/preview';

import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { KeyValue } from '../../components/KeyValue';
import { Row } from '../../components/Row';

/** One row at a time, just as it will be saved. */
export function SampleItem({ preview: { fresh, rows } }: Readonly<{ preview: Preview }>) {
  const [turned, setTurned] = useState(0);
  const place = turned % fresh.length;
  const row = fresh[place];
  if (!row) return null;

  const { values, level } = rows.content(row.index, '');
  const answers = answersOf(rows.destination.template, values).flatMap((part) => part.answers);
  const stepper = fresh.length > 1 && (
    <Row gap="none">
      <IconButton
        icon="chevron-left"
        label="Previous item"
        onPress={() => setTurned(place + fresh.length - 1)}
      />
      <IconButton icon="chevron-right" label="Next item" onPress={() => setTurned(place + 1)} />
    </Row>
  );
  return (
    <Card title={`Item ${figure(place + 1)} of ${figure(fresh.length)}`} trailing={stepper}>
      <KeyValue label="Number" value={row.number} />
      <KeyValue
        label="Place"
        value={dotted(rows.building(row.index)?.name, level) || 'Not given'}
      />
      {answers.map(({ field, label, text }) => (
        <KeyValue key={field.key} label={label} value={text} />
      ))}
    </Card>
  );
}
