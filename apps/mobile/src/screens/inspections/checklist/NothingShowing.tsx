import { counted } from '@emberseal/domain/text/counting';

import { EmptyState } from '../../../components/EmptyState';
import type { PartProps } from './useChecklist';

export function NothingShowing({ checklist: { walk, counts, working } }: PartProps) {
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
      message={working ? 'Look over the list if you wish, then finish.' : 'Choose one to see it.'}
    />
  );
}
