import type { Building } from '@emberseal/domain/sites/model';
import { counted } from '@emberseal/domain/text/counting';

import { useCan } from '../../application/commands';
import { BuildingPlans } from '../../components/plans/BuildingPlans';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { BuildingMenu } from './BuildingMenu';

type Props = Readonly<{ siteId: string; building: Building; buildings: readonly Building[] }>;

export function BuildingSection(props: Props) {
  const { siteId, building } = props;
  const mayEdit = useCan('building.edit', siteId);
  return (
    <Stack gap="small">
      <Row>
        <Stack grow gap="none">
          <Text variant="title" heading={2}>
            {building.name}
          </Text>
          {building.floors ? (
            <Text variant="small" tone="muted">
              {counted(building.floors, 'floor')}
            </Text>
          ) : null}
        </Stack>
        {mayEdit && <BuildingMenu {...props} />}
      </Row>
      <BuildingPlans siteId={siteId} building={building} />
    </Stack>
  );
}
