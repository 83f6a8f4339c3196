import { TYPE_NAMES } from '@emberseal/domain/inspections/wording';

import { useCommands } from '../../../application/commands';
import { useRows } from '../../../application/rows';
import { IconButton } from '../../../components/IconButton';
import { Menu } from '../../../components/Menu';
import { notify } from '../../../components/notices';
import { useGo } from '../../../navigation/useGo';
import { useManagerActions } from '../useManagerActions';
import type { PartProps } from './useChecklist';

export type Mode = 'item' | 'list' | 'plan';

export type PaneProps = PartProps & Readonly<{ onMode: (mode: Mode) => void }>;

export function PaneActions({ checklist, mode, onMode }: PaneProps & Readonly<{ mode: Mode }>) {
  const { siteId, inspection, working, stop } = checklist;
  const go = useGo();
  const { newId } = useCommands();
  const managing = useManagerActions(siteId, inspection);
  const hasPlans = useRows(siteId, 'plans')?.some(({ removed }) => !removed);
  const place = { siteId, inspectionId: inspection.id };

  function addFound() {
    if (hasPlans) {
      onMode('plan');
      notify('Press and hold on the plan where you found it');
    } else {
      go.to('NewRecord', {
        ...place,
        itemId: newId(),
        buildingId: stop?.item.buildingId ?? undefined,
      });
    }
  }

  return (
    <>
      {mode === 'plan' ? (
        <IconButton
          icon="format-list-bulleted"
          label="Show as a list"
          onPress={() => onMode('list')}
        />
      ) : (
        hasPlans && (
          <IconButton icon="map-outline" label="Show the plan" onPress={() => onMode('plan')} />
        )
      )}
      <Menu
        title={TYPE_NAMES[inspection.type]}
        actions={[
          { label: 'Scan label', icon: 'qrcode-scan', onPress: () => go.to('Scan', place) },
          working && {
            label: 'Add something found',
            icon: 'map-marker-plus-outline',
            onPress: addFound,
          },
          { label: 'Summary', icon: 'chart-bar', onPress: () => go.to('InspectionSummary', place) },
          ...managing,
        ]}
      />
    </>
  );
}
