import { countsText, TYPE_NAMES } from '@emberseal/domain/inspections/wording';

import { Button } from '../../../components/Button';
import { confirm } from '../../../components/dialogs';
import { dismissNotice } from '../../../components/notices';
import { useGo } from '../../../navigation/useGo';
import type { PartProps } from './useChecklist';

export function FinishButton({ checklist }: PartProps) {
  const { siteId, inspection, walk, counts, commands } = checklist;
  const go = useGo();

  async function finish() {
    const sure = await confirm({
      title: `Finish this ${TYPE_NAMES[inspection.type].toLowerCase()}?`,
      message: `${countsText(counts) || 'It has no items'}. Its results cannot be changed afterwards.`,
      confirmLabel: 'Finish',
    });
    if (!sure) return;
    await commands.finish(walk);
    // The last result can no longer be undone.
    dismissNotice();
    go.replace('InspectionSummary', { siteId, inspectionId: inspection.id });
  }

  return <Button icon="flag-checkered" label="Finish inspection" onPress={finish} />;
}
