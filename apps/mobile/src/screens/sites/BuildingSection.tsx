import { holdsNothing } from '@emberseal/domain/sites/census';
import { CENSUS, type Building } from '@emberseal/domain/sites/model';
import { counted } from '@emberseal/domain/text/counting';
import { useState } from 'react';

import { useCan, useCommands } from '../../application/commands';
import { useRow } from '../../application/rows';
import { confirm } from '../../components/dialogs';
import { Menu } from '../../components/Menu';
import { BuildingPlans } from '../../components/plans/BuildingPlans';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { BuildingSheet } from './BuildingSheet';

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

function BuildingMenu({ siteId, building, buildings }: Props) {
  const { run } = useCommands();
  const census = useRow(siteId, ...CENSUS);
  const [editing, setEditing] = useState(false);
  const { id: buildingId, name } = building;
  const place = buildings.indexOf(building);

  function move(by: number) {
    const buildingIds = buildings.map(({ id }) => id).filter((id) => id !== buildingId);
    buildingIds.splice(place + by, 0, buildingId);
    return run('building.order', siteId, { buildingIds });
  }

  async function remove() {
    const sure = await confirm({
      title: `Remove ${name}?`,
      message: 'It has no plans or items, so nothing else goes with it.',
      confirmLabel: 'Remove',
      danger: true,
    });
    if (sure) await run('building.remove', siteId, { buildingId });
  }

  const empty = census !== undefined && holdsNothing(census, buildingId);
  return (
    <>
      <Menu
        title={name}
        label={`Actions for ${name}`}
        actions={[
          { label: 'Edit building', icon: 'pencil-outline', onPress: () => setEditing(true) },
          place > 0 && { label: 'Move up', icon: 'arrow-up', onPress: () => move(-1) },
          place < buildings.length - 1 && {
            label: 'Move down',
            icon: 'arrow-down',
            onPress: () => move(1),
          },
          empty && {
            label: 'Remove building',
            icon: 'trash-can-outline',
            danger: true,
            onPress: remove,
          },
        ]}
      />
      {editing && (
        <BuildingSheet
          building={building}
          onSave={(details) => run('building.edit', siteId, { buildingId, ...details })}
          onClose={() => setEditing(false)}
        />
      )}
    </>
  );
}
