import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { RESULT_NAMES } from '@emberseal/domain/inspections/wording';
import { isStanding } from '@emberseal/domain/items/status';

import { confirm } from '../../../components/dialogs';
import { notify, notifyError } from '../../../components/notices';
import type { ScreenProps } from '../../../navigation/routes';
import { askFixed, type ChecklistState } from './useChecklist';

type Props = ScreenProps<'Inspection'>;

/** Takes the checklist to an item that a scan, a link or a saved record has handed to it. */
export function useRequestedItem(checklist: ChecklistState, onShown: () => void) {
  const navigation = useNavigation<Props['navigation']>();
  const { itemId, recorded } = useRoute<Props['route']>().params;

  const arrive = useEffectEvent(async (id: string) => {
    const { commands, walk, working } = checklist;
    const found = await commands.lookUp(id);
    if (!found) return notifyError('That item is not on this site.');
    const { item, verdict, issues } = found;

    if (!recorded && !walk.byItem.has(id)) {
      const absent = `${item.number} is not on this checklist`;
      if (!working || !isStanding(item)) return notifyError(`${absent}.`);
      if (!(await confirm({ title: absent, confirmLabel: 'Add it' }))) return;
      await commands.add([id]);
    }
    onShown();
    await checklist.jumpTo(id);
    if (!recorded || !verdict) return;
    if (verdict === 'fail') return checklist.offerIssueFor(id);
    if (verdict === 'pass' && issues.length > 0 && (await askFixed(issues))) {
      await commands.markFixed(issues);
    }
    notify(`${item.number} ${RESULT_NAMES[verdict].toLowerCase()}`);
    checklist.moveOn(id);
  });

  useEffect(() => {
    if (!itemId) return;
    arrive(itemId).catch(notifyError);
    // Cleared, so that scanning the same label again is a fresh arrival.
    navigation.setParams({ itemId: undefined, recorded: undefined });
  }, [itemId, navigation]);
}
