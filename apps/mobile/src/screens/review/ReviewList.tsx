import { StyleSheet } from 'react-native';

import { useItemsToDownload } from '../../application/items/downloads';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { Loading } from '../../components/Loading';
import { Text } from '../../components/Text';
import { space } from '../../theme/scale';
import { useIsWide } from '../../theme/useIsWide';
import { ReviewRow } from './ReviewRow';
import type { Review } from './useReview';

export function ReviewList({
  queue,
  filters,
  bulk,
  selection,
  current,
  open,
  clearFilters,
  listRef,
}: Readonly<Review>) {
  const wide = useIsWide();
  if (!queue) return <Loading />;
  return (
    <List
      ref={listRef}
      data={queue.shown}
      criteria={[filters, bulk.underWay]}
      separator="line"
      keyExtractor={({ recordId }) => recordId}
      extraData={[selection, current]}
      empty={<NothingToReview filtered={queue.total > 0} onClear={clearFilters} />}
      footer={wide && queue.shown.length > 0 ? <KeyHints /> : null}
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
