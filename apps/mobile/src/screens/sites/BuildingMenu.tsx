import { holdsNothing } from '@emberseal/domain/sites/census';
import { CENSUS, type Building } from '@emberseal/domain/sites/model';
import { useState } from 'react';

import { useCommands } from '../../application/commands';
import { useRow } from '../../application/rows';
import { confirmRemoval } from '../../components/dialogs';
import { Menu } from '../../components/Menu';
import { reorderActions } from '../../components/reorderActions';
import { BuildingSheet } from './BuildingSheet';

type Props = Readonly<{ siteId: string; building: Building; buildings: readonly Building[] }>;

export function BuildingMenu({ siteId, building, buildings }: Props) {
  const { run } = useCommands();
  const census = useRow(siteId, ...CENSUS);
  const [editing, setEditing] = useState(false);
  const { id: buildingId, name } = building;

  async function remove() {
    const sure = await confirmRemoval(
      name,
      'It has no plans or items, so nothing else goes with it.',
    );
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
          ...reorderActions(buildings, building, (buildingIds) =>
            run('building.order', siteId, { buildingIds }),
          ),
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
