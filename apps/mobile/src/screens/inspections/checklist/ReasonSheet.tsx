import { SHARED } from '@emberseal/domain/commands/collections';

import { useRow } from '../../../application/rows';
import { ChoiceSheet } from '../../../components/ChoiceSheet';
import { textOption } from '../../../components/options';
import { nameOf, type PartProps, type Unreached } from './useChecklist';

const NO_ACCESS_LIST = 'no-access';

export function ReasonSheet({ checklist, stops, onMarked }: PartProps & Unreached) {
  const reasons = useRow(SHARED, 'lists', NO_ACCESS_LIST)?.options ?? [];

  async function mark(reason: string) {
    await checklist.give.notAccessible(stops, reason);
    onMarked?.();
  }

  return (
    <ChoiceSheet
      title={`Why can’t ${nameOf(stops)} be reached?`}
      options={reasons.filter((reason) => reason !== 'Other').map(textOption)}
      selected={[]}
      onPick={mark}
      onOther={mark}
      onClose={() => checklist.askWhyUnreached(undefined)}
    />
  );
}
