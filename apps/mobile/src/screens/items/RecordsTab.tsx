import { StyleSheet, View } from 'react-native';

import { counted } from '@emberseal/domain/text/counting';

import { useCan, useCommands } from '../../application/commands';
import { useItemsToDownload } from '../../application/items/downloads';
import { usePlanToPinOn } from '../../application/items/places';
import { Banner } from '../../components/Banner';
import { type Action } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ItemRow } from '../../components/items/ItemRow';
import { List } from '../../components/List';
import { Loading } from '../../components/Loading';
import { Row } from '../../components/Row';
import { SearchBox } from '../../components/SearchBox';
import { SplitView } from '../../components/SplitView';
import { TabFrame } from '../../components/TabFrame';
import { useGo } from '../../navigation/useGo';
import { space } from '../../theme/scale';
import { RecordPane } from '../record/RecordPane';
import { DeletedRow } from './records/DeletedRow';
import { RecordFilters } from './records/RecordFilters';
import { ShareButton } from './records/ShareButton';
import { SortButton } from './records/SortButton';
import { useRecordsTab } from './records/useRecordsTab';

type Props = Readonly<{ siteId: string }>;

/** A site's ongoing and historic work in one list. */
export function RecordsTab({ siteId }: Props) {
  const go = useGo();
  const { newId } = useCommands();
  const { total, shown, open, opened, close, search, sorting, filtering, clear } =
    useRecordsTab(siteId);
  const newRecord: Action | false = useCan('record.create', siteId) && {
    label: 'New record',
    icon: 'plus',
    onPress: () =>
      go.to('NewRecord', { siteId, itemId: newId(), buildingId: filtering.filters.building }),
  };
  if (total === undefined || !shown) return <Loading />;
  if (total === 0) return <NoRecords siteId={siteId} action={newRecord} />;

  const { deleted } = filtering.filters;
  const list = (
    <TabFrame
      mainAction={newRecord}
      toolbar={
        <>
          <Row gap="tiny">
            <View style={styles.search}>
              <SearchBox label="Search records" {...search} />
            </View>
            <SortButton {...sorting} />
            <ShareButton siteId={siteId} filters={filtering.filters} />
          </Row>
          <RecordFilters {...filtering} />
        </>
      }
    >
      <List
        data={shown}
        separator="line"
        keyExtractor={({ id }) => id}
        extraData={opened}
        criteria={[search.value, sorting.order, filtering.filters]}
        header={deleted ? null : <Unpinned siteId={siteId} count={filtering.counts.unpinned} />}
        empty={
          <EmptyState
            icon="magnify"
            title="No records match"
            action={{ label: 'Clear search and filters', onPress: clear }}
          />
        }
        renderItem={({ item }) => {
          const EachRow = deleted && item.deletedIds ? DeletedRow : ItemRow;
          return (
            <EachRow
              siteId={siteId}
              item={item}
              selected={item.id === opened?.itemId}
              onPress={open}
            />
          );
        }}
      />
    </TabFrame>
  );
  const detail = opened && <RecordPane siteId={siteId} {...opened} onClose={close} />;
  return <SplitView list={list} detail={detail} />;
}

function Unpinned({ siteId, count }: Props & Readonly<{ count: number }>) {
  const go = useGo();
  const planId = usePlanToPinOn(siteId);
  if (!useCan('item.place', siteId) || !planId || count === 0) return null;
  return (
    <View style={styles.toolbar}>
      <Banner
        icon="map-marker-question-outline"
        message={`${counted(count, 'item has', 'items have')} no pin yet.`}
        action={{
          label: 'Place on plan',
          onPress: () => go.to('Plan', { siteId, planId, placeUnpinned: true }),
        }}
      />
    </View>
  );
}

function NoRecords({ siteId, action }: Props & Readonly<{ action: Action | false }>) {
  const downloading = useItemsToDownload(siteId);
  if (downloading) {
    return (
      <EmptyState
        icon="cloud-download-outline"
        title="Records are still to download"
        message="They arrive by themselves while you have signal."
        action={action}
      />
    );
  }
  return (
    <EmptyState
      icon="clipboard-text-outline"
      title="No records yet"
      message={
        action
          ? 'Press and hold on a plan to record a seal there, or start a record now and pin it later.'
          : 'Seals, doors and dampers appear here as they are recorded.'
      }
      action={action}
    />
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingBottom: space.small },
  search: { flex: 1 },
});
