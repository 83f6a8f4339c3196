import { countsText, totalsOf, TYPE_NAMES } from '@emberseal/domain/inspections/wording';

import { Button } from '../../../components/Button';
import { confirm } from '../../../components/dialogs';
import { useGo } from '../../../navigation/useGo';
import type { PartProps } from './useChecklist';
import { VerdictButtons } from './VerdictButtons';

export function ChecklistFooter({ checklist }: PartProps) {
  const { siteId, inspection, walk, stop, counts, deeds } = checklist;
  const go = useGo();

  async function finish() {
    const sure = await confirm({
      title: `Finish this ${TYPE_NAMES[inspection.type].toLowerCase()}?`,
      message: `${totalsOf(counts).total ? countsText(counts) : 'It has no items'}. Its results cannot be changed afterwards.`,
      confirmLabel: 'Finish',
    });
    if (!sure) return;
    await deeds.finish(walk);
    go.replace('InspectionSummary', { siteId, inspectionId: inspection.id });
  }

  return (
    <>
      {stop && <VerdictButtons checklist={checklist} stop={stop} />}
      {!stop && counts.pending > 0 && <Button label="Carry on" onPress={checklist.resume} />}
      {counts.pending === 0 && (
        <Button icon="flag-checkered" label="Finish inspection" onPress={finish} />
      )}
    </>
  );
}
