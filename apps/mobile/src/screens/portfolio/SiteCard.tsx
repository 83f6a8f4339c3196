import { BUILDINGS } from '@emberseal/domain/sites/indexes';
import { counted } from '@emberseal/domain/text/counting';
import { dotted } from '@emberseal/domain/text/dotted';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import type { SiteSummary } from '../../application/rows';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { SiteStanding } from '../../components/sites/SiteStanding';
import { Stack } from '../../components/Stack';
import { SiteSyncBadge } from '../../components/SyncBadge';
import { Text } from '../../components/Text';
import { useGo } from '../../navigation/useGo';

export const SiteCard = memo(function SiteCard({ summary }: Readonly<{ summary: SiteSummary }>) {
  const go = useGo();
  const { site, tallies, opening, gaps } = summary;
  const none = gaps.length === 0 && 'No buildings';
  const buildings = tallies[BUILDINGS] ? counted(tallies[BUILDINGS], 'building') : none;
  return (
    <Card onPress={() => go.to('Site', { siteId: site.id })} style={styles.card}>
      <Row>
        <Stack grow gap="none">
          <Text variant="strong">{site.name}</Text>
          <Text variant="small" tone="muted">
            {dotted(site.reference, !opening && buildings)}
          </Text>
        </Stack>
        <SiteSyncBadge summary={summary} />
      </Row>
      <SiteStanding summary={summary} />
    </Card>
  );
});

const styles = StyleSheet.create({ card: { flexGrow: 1 } });
