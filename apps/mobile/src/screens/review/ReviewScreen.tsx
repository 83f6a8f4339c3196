import { useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { counted } from '@emberseal/domain/text/counting';

import { useItemsToDownload } from '../../application/items/downloads';
import { useReviewQueue, type Waiting } from '../../application/review/queue';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { Loading } from '../../components/Loading';
import { Screen } from '../../components/Screen';
import { SplitView } from '../../components/SplitView';
import { Text } from '../../components/Text';
import type { ListHandle } from '../../components/useListLayout';
import type { ScreenProps } from '../../navigation/routes';
import { useGo } from '../../navigation/useGo';
import { space } from '../../theme/scale';
import { useIsWide } from '../../theme/useIsWide';
import { ReviewChips } from './ReviewChips';
import { ReviewDetail } from './ReviewDetail';
import { ReviewRow } from './ReviewRow';
import { useBulkApproval } from './useBulkApproval';
import { useKeys } from './useKeys';
import { useSelection } from './useSelection';

const NONE: readonly Waiting[] = [];
const NO_FILTERS = { site: undefined, level: undefined, installer: undefined, warnings: undefined };

/** Once the open record leaves the queue, the one that moves into its place is open. */
function usePlaceInQueue(shown: readonly Waiting[], itemId: string | undefined): number {
  const [last, setLast] = useState(0);
  const found = itemId ? shown.findIndex(({ id }) => id === itemId) : 0;
  if (found >= 0 && found !== last) setLast(found);
  return found >= 0 ? found : Math.min(last, shown.length - 1);
}

export function ReviewScreen({ route, navigation }: ScreenProps<'Review'>) {
  const { open: openId, ...filters } = route.params ?? {};
  const { site, level, installer, warnings } = filters;
  const go = useGo();
  const wide = useIsWide();
  const list = useRef<ListHandle>(null);
  const queue = useReviewQueue(filters);
  const shown = queue?.shown ?? NONE;
  const selection = useSelection(shown);
  const bulk = useBulkApproval(selection);
  const place = usePlaceInQueue(shown, openId);
  const current = wide || openId ? shown[place] : undefined;

  // Naming the open record keeps it on screen when newer ones arrive above it.
  useEffect(() => {
    if (current && current.id !== openId) navigation.setParams({ open: current.id });
  }, [navigation, current, openId]);

  const open = useCallback(
    ({ id }: Waiting) => {
      if (wide) navigation.setParams({ open: id });
      else go.push('Review', { site, level, installer, warnings, open: id });
    },
    [wide, navigation, go, site, level, installer, warnings],
  );

  const step = (by: number) => () => {
    const next = shown[place + by];
    if (!next) return;
    navigation.setParams({ open: next.id });
    list.current?.scrollToIndex(place + by);
  };
  const [down, up] = [step(1), step(-1)];
  useKeys(
    current
      ? { arrowdown: down, j: down, arrowup: up, k: up, x: () => selection.toggle(current) }
      : {},
  );

  const detail = current && <ReviewDetail key={current.recordId} entry={current} />;
  if (detail && !wide) return detail;
  return (
    <SplitView
      detail={detail}
      list={
        <Screen
          large
          scroll={false}
          title="Review"
          subtitle={
            queue?.total
              ? `${counted(queue.total, 'record waits', 'records wait')} for you`
              : undefined
          }
          mainAction={bulk.action}
          toolbar={
            <>
              {queue && queue.total > 0 && (
                <ReviewChips
                  {...{ queue, filters, selection }}
                  onChange={(changed) => navigation.setParams({ ...changed, open: undefined })}
                />
              )}
              {bulk.report}
            </>
          }
        >
          {!queue ? (
            <Loading />
          ) : shown.length === 0 ? (
            <NothingToReview
              filtered={queue.total > 0}
              onClear={() => navigation.setParams({ ...NO_FILTERS, open: undefined })}
            />
          ) : (
            <List
              ref={list}
              data={shown}
              separator="line"
              keyExtractor={({ recordId }) => recordId}
              extraData={[selection, current]}
              footer={wide ? <KeyHints /> : null}
              renderItem={({ item: entry }) => (
                <ReviewRow
                  entry={entry}
                  open={entry === current}
                  ticked={selection.has(entry)}
                  onOpen={open}
                  onTick={selection.toggle}
                />
              )}
            />
          )}
        </Screen>
      }
    />
  );
}

function NothingToReview({
  filtered,
  onClear,
}: Readonly<{ filtered: boolean; onClear: () => void }>) {
  const downloading = useItemsToDownload();
  if (filtered) {
    return (
      <EmptyState
        icon="filter-off-outline"
        title="Nothing matches these filters"
        action={{ label: 'Clear filters', onPress: onClear }}
      />
    );
  }
  return (
    <EmptyState
      icon={downloading ? 'cloud-download-outline' : 'check-decagram-outline'}
      title={downloading ? 'Records are still to download' : 'Nothing waits for you'}
      message="Submitted records appear here when the next step is yours to take."
    />
  );
}

function KeyHints() {
  return (
    <Text variant="small" tone="muted" align="center" style={styles.hints}>
      Keys: A approves · S sends back · X selects · ↑ and ↓ move
    </Text>
  );
}

const styles = StyleSheet.create({ hints: { paddingTop: space.large } });
