import { sizeText } from '@emberseal/domain/media/wording';
import type { Site } from '@emberseal/domain/sites/model';

import { useKeepOffline, useReadiness } from '../../application/media/useReadiness';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { readinessLook } from '../../components/media/readinessLook';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';

export function SiteStorage({ site, bytes }: Readonly<{ site: Site; bytes: number }>) {
  const readiness = useReadiness(site.id);
  const [keep, setKeep] = useKeepOffline(site.id);
  return (
    <Card
      title={site.name}
      gap="small"
      trailing={
        <Text tone="muted" tabular>
          {sizeText(bytes)}
        </Text>
      }
    >
      <Stack role="group" aria-label={site.name} gap="tiny">
        <Row>
          <Badge {...readinessLook(readiness)} />
        </Row>
        <SwitchRow label="Keep offline" value={keep} onChange={setKeep} />
      </Stack>
    </Card>
  );
}
