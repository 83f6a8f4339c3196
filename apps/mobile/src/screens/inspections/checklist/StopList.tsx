import { counted } from '@emberseal/domain/text/counting';
import { useCallback, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';

import { resultAt } from '@emberseal/domain/inspections/checklist';
import type { Stop } from '@emberseal/domain/inspections/walk/walk';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import type { Ticks } from '../../../components/useTicks';
import { List } from '../../../components/List';
import { SectionHeading } from '../../../components/SectionHeading';
import { Stack } from '../../../components/Stack';
import type { ListHandle } from '../../../components/useListLayout';
import { StopRow } from './StopRow';
import type { PartProps } from './useChecklist';

type Props = PartProps &
  Readonly<{ stops: readonly Stop[]; criteria: unknown; ticks: Ticks; onChosen: () => void }>;

const MOST_SHOWN_BEHIND = 8;

export function StopList({ checklist, stops: all, criteria, ticks, onChosen }: Props) {
  const { siteId, inspection, jumpTo } = checklist;
  const showingId = checklist.stop?.itemId;
  const list = useRef<ListHandle>(null);
  // A list cannot scroll to a row that it has never measured, so it starts near the item showing.
  const here = checklist.stop?.index ?? 0;
  const [start, setStart] = useState(here > MOST_SHOWN_BEHIND ? here - 2 : 0);
  const earlier = all.length === checklist.walk.stops.length ? Math.min(start, here) : 0;
  const stops = useMemo(() => all.slice(earlier), [all, earlier]);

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
      criteria={criteria}
      header={
        earlier > 0 ? (
          <Button
            variant="text"
            icon="chevron-up"
            label={`Show ${counted(earlier, 'earlier item')}`}
            onPress={() => setStart(0)}
          />
        ) : null
      }
      renderItem={renderItem}
      keyExtractor={({ itemId }) => itemId}
      empty={
        <EmptyState
          icon="magnify"
          tone="neutral"
          title="No items to show"
          message={checklist.walk.stops.length > 0 ? 'Try another search or filter.' : undefined}
        />
      }
    />
  );
}
