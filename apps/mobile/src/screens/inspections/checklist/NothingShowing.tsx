import { countsText } from '@emberseal/domain/inspections/wording';
import { counted } from '@emberseal/domain/text/counting';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import type { PartProps } from './useChecklist';

type Props = PartProps & Readonly<{ onList?: () => void }>;

export function NothingShowing({ checklist: { walk, counts, working }, onList }: Props) {
  if (walk.stops.length === 0) {
    return (
      <EmptyState
        icon="clipboard-text-outline"
        title="Nothing on this checklist"
        message="No item on the site falls within it. Anything pinned on the way round joins it."
      />
    );
  }
  if (counts.pending > 0) {
    return (
      <EmptyState
        icon="clipboard-text-outline"
        title={`${counted(counts.pending, 'item')} still to check`}
        message="The checklist has changed since your last result."
      />
    );
  }
  return (
    <EmptyState
      icon="check-all"
      tone="good"
      title="Every item has a result"
      message={working ? countsText(counts) : 'Choose one to see it.'}
    >
      {onList && (
        <Button variant="outlined" icon="format-list-bulleted" label="All items" onPress={onList} />
      )}
    </EmptyState>
  );
}
