import { dateText } from '@emberseal/domain/calendar/dates';
import { figure } from '@emberseal/domain/text/counting';
import { StyleSheet } from 'react-native';

import type { SiteSummary } from '../../application/rows';
import { Card } from '../../components/Card';
import { SiteStanding } from '../../components/sites/SiteStanding';
import { Text } from '../../components/Text';
import { space } from '../../theme/scale';

export function SiteOverview({ summary }: Readonly<{ summary: SiteSummary }>) {
  const { lastAudit } = summary.site;
  return (
    <Card style={styles.card}>
      <SiteStanding summary={summary} />
      {lastAudit && (
        <Text variant="small" tone="muted">
          {`Last audit ${dateText(lastAudit.completedAt)} · ${figure(lastAudit.seen)} of ${figure(lastAudit.total)} seen`}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginTop: space.small, marginBottom: space.section } });
