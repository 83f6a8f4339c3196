import { dateText, daysBetween } from '@emberseal/domain/calendar/dates';
import { DUE_DAYS } from '@emberseal/domain/inspections/agenda';
import type { Inspection } from '@emberseal/domain/inspections/model';
import { counted } from '@emberseal/domain/text/counting';

import { useClock } from '../../application/commands';
import { Badge, type BadgeLook } from '../Badge';

type Dated = Pick<Inspection, 'status' | 'dueDate' | 'completedAt'>;

function lookOf({ status, dueDate, completedAt }: Dated, today: string): BadgeLook {
  if (completedAt !== null) {
    return { tone: 'good', icon: 'check', label: `Finished ${dateText(completedAt)}` };
  }
  if (status === 'cancelled') return { icon: 'cancel', label: 'Cancelled' };
  const days = daysBetween(today, dueDate);
  if (days < 0) return { tone: 'bad', label: `${counted(-days, 'day')} overdue` };
  const label = days === 0 ? 'Due today' : `Due ${dateText(dueDate)}`;
  return { tone: days <= DUE_DAYS ? 'waiting' : 'neutral', label };
}

export function DueBadge({ inspection }: Readonly<{ inspection: Dated }>) {
  return <Badge icon="calendar" {...lookOf(inspection, useClock().today())} />;
}
