import type { Item } from '@emberseal/domain/items/model';
import { concernsText } from '@emberseal/domain/records/evidence';
import type { ItemRecord } from '@emberseal/domain/records/model';
import { contentOf } from '@emberseal/domain/records/rules';
import type { Direction, Step } from '@emberseal/domain/workflows/stages';

import { useCommands } from '../../application/commands';
import { useConcerns } from '../../application/items/concerns';
import { askReason, confirm } from '../dialogs';
import { haptic } from '../haptics';
import { notify } from '../notices';

const DONE: Partial<Record<Direction, string>> = {
  approve: 'approved',
  back: 'sent back',
  void: 'made void',
};

const USUAL_REASONS: Partial<Record<Direction, string[]>> = {
  back: ['After photo is unclear', 'Wrong tested system', 'Seal is not finished'],
};

const FOR_GOOD = 'This locks the record for good.';

/** Changes a record's stage, first asking for a reason where the step or the record needs one. */
export function useTakeStep(siteId: string, item: Item, record: ItemRecord | null) {
  const { run } = useCommands();
  const { warnings, filesToCome } = useConcerns(siteId, record);

  return async ({ from, to, label, direction, needsReason, stageLabel }: Step) => {
    if (!record) return;
    const overlooked = direction === 'approve' && concernsText(warnings.length, filesToCome);
    const question = {
      title: `${item.number}: ${label}`,
      confirmLabel: label,
      ...(direction === 'void' && { danger: true, message: FOR_GOOD }),
      ...(overlooked && { message: [`It has ${overlooked}.`, ...warnings].join(' ') }),
    };
    let reason: string | undefined;
    if (needsReason || overlooked) {
      reason = await askReason({ ...question, suggestions: USUAL_REASONS[direction] });
      if (!reason) return;
    } else if (direction === 'void' && !(await confirm(question))) return;

    const change = { from, to, seen: contentOf(record), reason };
    await run('record.stage', siteId, { itemId: item.id, recordId: record.id, ...change });
    haptic('success');
    notify(`${item.number} ${DONE[direction] ?? `is now ${stageLabel}`}`);
  };
}
