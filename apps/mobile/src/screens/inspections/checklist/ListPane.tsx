import { VERDICTS } from '@emberseal/domain/inspections/model';
import type { Stop } from '@emberseal/domain/inspections/walk/walk';
import { RESULT_NAMES, TYPE_NAMES } from '@emberseal/domain/inspections/wording';
import { figure } from '@emberseal/domain/text/counting';

import { useRow } from '../../../application/rows';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { FilterChip } from '../../../components/FilterChip';
import { lagging } from '../../../components/lagging';
import { TickedButtons } from '../../../components/TickedButtons';
import { useTicks, type Ticks } from '../../../components/useTicks';
import { labelledOptions } from '../../../components/options';
import { Screen } from '../../../components/Screen';
import { SearchBox } from '../../../components/SearchBox';
import { Stack } from '../../../components/Stack';
import { useIsWide } from '../../../theme/useIsWide';
import { FinishButton } from './FinishButton';
import { PaneActions, type PaneProps } from './PaneActions';
import { Progress } from './Progress';
import { StopList } from './StopList';
import type { PartProps } from './useChecklist';
import { useListFilters } from './useListFilters';

const RESULT_OPTIONS = labelledOptions(['pending', ...VERDICTS] as const, RESULT_NAMES);

export const ListPane = lagging(function ListPane({
  checklist,
  onMode,
  onChosen,
}: PaneProps & Readonly<{ onChosen: () => void }>) {
  const { siteId, inspection, walk, working } = checklist;
  const wide = useIsWide();
  const site = useRow(siteId, 'sites', siteId);
  const ticks = useTicks();
  const filters = useListFilters(checklist, ticks.ticked !== null);
  const finish = !wide && checklist.counts.pending === 0 && <FinishButton checklist={checklist} />;
  const back = working && !wide ? () => onMode('item') : undefined;
  return (
    <Screen
      title={TYPE_NAMES[inspection.type]}
      subtitle={site?.name}
      scroll={false}
      onBack={back}
      actions={<PaneActions checklist={checklist} mode="list" onMode={onMode} />}
      toolbar={
        <>
          <Stack gap="small">
            <Progress checklist={checklist} />
            <SearchBox label="Find by number or room" {...filters.query} />
          </Stack>
          <ChipRow>
            <FilterChip
              label="Level"
              options={walk.floors.map(({ key, name }) => ({ value: key, label: name }))}
              {...filters.floor}
            />
            <FilterChip label="Result" options={RESULT_OPTIONS} {...filters.result} />
            {working && (
              <Chip
                label="Select many"
                selected={ticks.ticked !== null}
                onPress={ticks.startOrStop}
              />
            )}
          </ChipRow>
        </>
      }
      footer={
        working &&
        (ticks.ticked ? (
          <BulkButtons checklist={checklist} stops={filters.stops} ticks={ticks} />
        ) : (
          finish
        ))
      }
    >
      <StopList
        {...{ checklist, ticks, onChosen }}
        stops={filters.stops}
        criteria={filters.criteria}
      />
    </Screen>
  );
});

type BulkProps = PartProps & Readonly<{ stops: readonly Stop[]; ticks: Ticks }>;

/** Only Not accessible can be given to many: a pass says that someone looked at that very item. */
function BulkButtons({ checklist, stops, ticks }: BulkProps) {
  const chosen = stops.filter(({ itemId }) => ticks.ticked?.has(itemId));
  const mark = () => checklist.askWhyUnreached({ stops: chosen, onMarked: ticks.stop });
  return (
    <TickedButtons
      ticks={ticks}
      ids={stops.map(({ itemId }) => itemId)}
      action={{ label: `${figure(chosen.length)} not accessible`, onPress: mark }}
    />
  );
}
