import { dateText } from '@emberseal/domain/calendar/dates';
import { coverageText } from '@emberseal/domain/inspections/wording';
import { OPEN_ISSUES } from '@emberseal/domain/issues/indexes';
import { statusTally } from '@emberseal/domain/items/indexes';
import { STATUSES, type Status } from '@emberseal/domain/items/status';
import { counted, figure } from '@emberseal/domain/text/counting';

import type { SiteSummary } from '../../application/rows';
import { Badge } from '../Badge';
import { ProgressBar } from '../ProgressBar';
import { Row } from '../Row';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { AuditBadge } from './AuditBadge';

function progressText(approved: number, verified: number, total: number): string {
  if (total === 0) return 'No items yet';
  const sound = approved + verified;
  const share = sound === total && total > 1 ? 'All' : `${figure(sound)} of`;
  return `${share} ${counted(total, 'item')} approved${verified > 0 ? ' or verified' : ''}`;
}

type Props = Readonly<{ summary: SiteSummary }>;

/** How a site stands: its items by status, its open issues and its next audit. */
export function SiteStanding({ summary: { site, tallies, gaps, opening } }: Props) {
  if (opening)
    return (
      <Text variant="small" tone="muted">
        Loading your unsent work…
      </Text>
    );
  const count = (...statuses: readonly Status[]) =>
    statuses.reduce((sum, status) => sum + (tallies[statusTally(status)] ?? 0), 0);
  const total = count(...STATUSES);
  const issues = tallies[OPEN_ISSUES] ?? 0;
  const awaits = (name: string) => gaps.some(({ collection }) => collection === name);
  return (
    <Stack gap="small">
      <ProgressBar
        total={total}
        segments={[
          { tone: 'good', value: count('approved', 'verified') },
          { tone: 'waiting', value: count('inProgress') },
          { tone: 'bad', value: count('defective') },
        ]}
      />
      <Text variant="small" tone="muted">
        {total === 0 && awaits('items')
          ? 'Still to download'
          : progressText(count('approved'), count('verified'), total)}
      </Text>
      <Row wrap>
        {issues > 0 && (
          <Badge tone="bad" icon="alert-circle-outline" label={counted(issues, 'open issue')} />
        )}
        {issues === 0 && !awaits('issues') && (
          <Badge tone="good" icon="check-bold" label="No open issues" />
        )}
        {site.archived ? (
          <Badge icon="archive-outline" label="Archived" />
        ) : (
          <AuditBadge site={site} />
        )}
      </Row>
      {site.lastAudit && (
        <Text
          variant="small"
          tone="muted"
        >{`Last audit ${dateText(site.lastAudit.completedAt)} · ${coverageText(site.lastAudit)}`}</Text>
      )}
    </Stack>
  );
}
