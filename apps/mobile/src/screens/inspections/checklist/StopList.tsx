import { useCallback, useEffect, useEffectEvent, useRef } from 'react';

import { resultAt } from '@emberseal/domain/inspections/checklist';
import type { Stop } from '@emberseal/domain/inspections/walk';

import { EmptyState } from '../../../components/EmptyState';
import type { Ticks } from '../../../components/inspections/useTicks';
import { List } from '../../../components/List';
import { SectionHeading } from '../../../components/SectionHeading';
import { Stack } from '../../../components/Stack';
import type { ListHandle } from '../../../components/useListLayout';
import { StopRow } from './StopRow';
import type { PartProps } from './useChecklist';

type Props = PartProps & Readonly<{ stops: readonly Stop[]; ticks: Ticks; onChosen: () => void }>;

export function StopList({ checklist, stops, ticks, onChosen }: Props) {
  const { siteId, inspection, jumpTo } = checklist;
  const showingId = checklist.stop?.itemId;
  const list = useRef<ListHandle>(null);

  const bringIn = useEffectEvent((itemId: string | undefined) => {
    const index = stops.findIndex((stop) => stop.itemId === itemId);
    if (index > 0) list.current?.scrollToIndex(index);
  });
  useEffect(() => bringIn(showingId), [showingId]);

  const choose = useCallback(
    (itemId: string) => {
      onChosen();
      return jumpTo(itemId);
    },
    [jumpTo, onChosen],
  );

  function renderItem({ item: stop, index }: { item: Stop; index: number }) {
    const result = resultAt(inspection.marks, stop);
    const ticked = result === 'pending' ? ticks.ticked?.has(stop.itemId) : undefined;
    return (
      <Stack gap="tiny">
        {stop.floor !== stops[index - 1]?.floor && <SectionHeading title={stop.floor.name} />}
        <StopRow
          {...{ siteId, stop, result, ticked }}
          selected={stop.itemId === showingId}
          onPress={ticked === undefined ? choose : ticks.toggle}
        />
      </Stack>
    );
  }

  return (
    <List
      ref={list}
      data={stops}
      renderItem={renderItem}
      keyExtractor={({ itemId }) => itemId}
      empty={
        <EmptyState
          icon="magnify"
          tone="neutral"
          title="No items to show"
          message="Try another search or filter."
        />
      }
    />
  );
}
