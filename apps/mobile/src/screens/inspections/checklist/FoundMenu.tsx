import type { Pin } from '@emberseal/domain/plans/model';

import { useCommands } from '../../../application/commands';
import { MenuSheet } from '../../../components/Menu';
import { useGo } from '../../../navigation/useGo';
import type { PartProps } from './useChecklist';

export function FoundMenu({
  checklist,
  pin,
  onClose,
}: PartProps & Readonly<{ pin?: Pin; onClose: () => void }>) {
  const go = useGo();
  const { newId } = useCommands();
  const place = { siteId: checklist.siteId, inspectionId: checklist.inspection.id, ...pin };
  return (
    <MenuSheet
      title="What have you found?"
      visible={pin !== undefined}
      onClose={onClose}
      actions={[
        {
          label: 'Record an item',
          description: 'A seal, door or damper. It joins the checklist',
          icon: 'map-marker-plus-outline',
          onPress: () => go.to('NewRecord', { ...place, itemId: newId() }),
        },
        {
          label: 'Pin a defect',
          description: 'Such as an unsealed hole. It joins as a fail',
          icon: 'alert-circle-outline',
          onPress: () => go.to('NewIssue', place),
        },
      ]}
    />
  );
}
