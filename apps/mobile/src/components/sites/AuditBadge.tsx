import { dateText } from '@emberseal/domain/calendar/dates';
import { auditDue, type AuditDue } from '@emberseal/domain/sites/auditDue';
import type { Site } from '@emberseal/domain/sites/model';
import { counted } from '@emberseal/domain/text/counting';

import { useClock } from '../../application/commands';
import { Badge, type BadgeLook } from '../Badge';

function lookOf(due: AuditDue): BadgeLook {
  switch (due.when) {
    case 'unplanned':
      return { label: 'No audit date' };
    case 'overdue':
      return { tone: 'bad', label: `Audit ${counted(due.days, 'day')} overdue` };
    case 'near':
      return {
        tone: 'waiting',
        label: due.days ? `Audit in ${counted(due.days, 'day')}` : 'Audit today',
      };
    case 'later':
      return { label: `Audit ${dateText(due.date)}` };
  }
}

export function AuditBadge({ site }: Readonly<{ site: Site }>) {
  return <Badge icon="calendar" {...lookOf(auditDue(site, useClock().today()))} />;
}
