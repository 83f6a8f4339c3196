import { daysBetween } from '@emberseal/domain/calendar/dates';
import type { IssueEntry } from '@emberseal/domain/issues/log';
import { isOverdue, progressOf } from '@emberseal/domain/issues/progress';
import { PROGRESS_NAMES } from '@emberseal/domain/issues/wording';
import { counted } from '@emberseal/domain/text/counting';

import { useClock } from '../../application/commands';
import { Badge } from '../Badge';
import { Row } from '../Row';
import { PROGRESS_LOOKS } from './issueLooks';
import { SeverityBadge } from './SeverityBadge';

type Props = Readonly<{
  issue: Pick<IssueEntry, 'severity' | 'status' | 'ready'> & { dueDate?: string };
}>;

export function IssueBadges({ issue }: Props) {
  const today = useClock().today();
  const progress = progressOf(issue);
  const overdue = isOverdue(issue, today);
  return (
    <Row wrap gap="tiny">
      <SeverityBadge severity={issue.severity} />
      {!(overdue && progress === 'open') && (
        <Badge label={PROGRESS_NAMES[progress]} {...PROGRESS_LOOKS[progress]} />
      )}
      {overdue && (
        <Badge
          tone="bad"
          icon="clock-alert-outline"
          label={`${counted(daysBetween(issue.dueDate ?? today, today), 'day')} overdue`}
        />
      )}
    </Row>
  );
}
