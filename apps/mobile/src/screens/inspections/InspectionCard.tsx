import { isOutstanding } from '@emberseal/domain/inspections/indexes';
import { repeatText, totalsOf, TYPE_NAMES } from '@emberseal/domain/inspections/wording';
import { dotted } from '@emberseal/domain/text/dotted';

import type { InspectionEntry } from '../../application/inspections/agenda';
import { useReadiness } from '../../application/media/useReadiness';
import { useSiteSummary } from '../../application/rows';
import { useMe } from '../../application/session';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { DueBadge } from '../../components/inspections/DueBadge';
import { ResultsBar } from '../../components/inspections/ResultsBar';
import { readinessLook } from '../../components/media/readinessLook';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';

type Props = Readonly<{
  entry: InspectionEntry;
  namesSite: boolean;
  selected: boolean;
  onPress: () => void;
}>;

export function InspectionCard({ entry, namesSite, ...card }: Props) {
  const site = useSiteSummary(entry.siteId)?.site;
  const mine = useMe().teamIds.includes(entry.teamId);
  return (
    <Card gap="small" {...card}>
      <Stack gap="none">
        <Row>
          <Text grow variant="strong">
            {TYPE_NAMES[entry.type]}
          </Text>
          {isOutstanding(entry) && mine && (
            <Badge tone="accent" icon="account-group-outline" label="My team" />
          )}
        </Row>
        <Text variant="small" tone="muted">
          {dotted(namesSite && site?.name, entry.teamName, repeatText(entry.repeatMonths))}
        </Text>
      </Stack>
      {totalsOf(entry.counts).total > 0 && <ResultsBar counts={entry.counts} />}
      <Row wrap gap="tiny">
        <DueBadge inspection={entry} />
        {isOutstanding(entry) && <Readiness siteId={entry.siteId} />}
      </Row>
    </Card>
  );
}

function Readiness({ siteId }: Readonly<{ siteId: string }>) {
  return <Badge {...readinessLook(useReadiness(siteId))} />;
}
