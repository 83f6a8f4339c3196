import type { ReactNode } from 'react';

import { dateText } from '@emberseal/domain/calendar/dates';
import { SHARED } from '@emberseal/domain/commands/collections';
import { extentText } from '@emberseal/domain/inspections/extent';
import type { Inspection } from '@emberseal/domain/inspections/model';
import { repeatText } from '@emberseal/domain/inspections/wording';

import { useRows } from '../../application/rows';
import { Card } from '../../components/Card';
import { KeyValue } from '../../components/KeyValue';

type Props = Readonly<{ siteId: string; inspection: Inspection; children?: ReactNode }>;

export function InspectionFacts({ siteId, inspection, children }: Props) {
  const buildings = useRows(siteId, 'buildings') ?? [];
  const forms = useRows(SHARED, 'forms') ?? [];
  const repeats = repeatText(inspection.repeatMonths);
  return (
    <Card gap="small">
      <KeyValue label="Covers" value={extentText(inspection.extent, [...buildings, ...forms])} />
      <KeyValue label="Team" value={inspection.teamName} />
      <KeyValue label="Due" value={dateText(inspection.dueDate)} />
      {repeats && <KeyValue label="Repeats" value={repeats} />}
      {inspection.startedAt !== null && (
        <KeyValue label="Started" value={dateText(inspection.startedAt)} />
      )}
      {children}
    </Card>
  );
}
