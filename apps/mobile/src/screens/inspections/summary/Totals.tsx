import { StyleSheet } from 'react-native';

import { dateText } from '@emberseal/domain/calendar/dates';
import type { Inspection } from '@emberseal/domain/inspections/model';
import type { Summary } from '@emberseal/domain/inspections/summary';
import { coverageText } from '@emberseal/domain/inspections/wording';
import { counted, figure } from '@emberseal/domain/text/counting';

import { useSiteSummary } from '../../../application/rows';
import { Badge } from '../../../components/Badge';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { Figure } from '../../../components/Figure';
import { DueBadge } from '../../../components/inspections/DueBadge';
import { ResultsBar } from '../../../components/inspections/ResultsBar';
import { KeyValue } from '../../../components/KeyValue';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { space } from '../../../theme/scale';
import { InspectionFacts } from '../InspectionFacts';

type Props = Readonly<{ siteId: string; inspection: Inspection; summary: Summary }>;

function unseenText({ counts, reasons }: Summary): string {
  if (counts.pending > 0) return `${counted(counts.pending, 'item')} still to check`;
  if (reasons.length === 0) return 'Every item was reached';
  return `Not seen: ${reasons.map(({ reason, count }) => `${reason} ${figure(count)}`).join(' · ')}`;
}

export function Totals({ siteId, inspection, summary }: Props) {
  const site = useSiteSummary(siteId)?.site;
  const nextAudit = site?.lastAudit?.inspectionId === inspection.id && site.nextAuditDate;
  const { counts, addenda, inspectors } = summary;
  return (
    <Stack style={styles.totals}>
      <Row wrap gap="tiny">
        <DueBadge inspection={inspection} />
        {nextAudit && <Badge icon="calendar" label={`Next audit ${dateText(nextAudit)}`} />}
      </Row>
      <Card title={coverageText(summary.coverage)}>
        <ResultsBar counts={counts} caption={unseenText(summary)} />
        <Row align="flex-start">
          <Figure value={counts.pass} label="passed" tone="good" />
          <Figure value={counts.fail} label="failed" tone={counts.fail ? 'bad' : undefined} />
          <Figure value={counts.not_accessible} label="not accessible" />
        </Row>
      </Card>
      {addenda.length > 0 && (
        <Banner
          message={`${counted(addenda.length, 'addendum', 'addenda')} arrived after the finish. Each counts for its item, but not in these figures.`}
        />
      )}
      <Card title="Since last time">
        <Row align="flex-start">
          <Figure value={summary.newlyFailed.length} label="newly failed" />
          <Figure value={summary.stillFailing.length} label="still failing" />
          <Figure value={summary.putRight.length} label="put right" />
        </Row>
      </Card>
      <InspectionFacts siteId={siteId} inspection={inspection}>
        {inspectors.length > 0 && (
          <KeyValue label="Checked by" value={inspectors.map(({ name }) => name).join(', ')} />
        )}
      </InspectionFacts>
    </Stack>
  );
}

const styles = StyleSheet.create({ totals: { paddingVertical: space.medium } });
