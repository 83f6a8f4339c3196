import { compareText } from '@emberseal/domain/text/compareText';
import { StyleSheet } from 'react-native';

import { useStorage } from '../../application/media/useStorage';
import { useMe } from '../../application/session';
import { useSiteSummaries } from '../../application/rows';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { Loading } from '../../components/Loading';
import { ProgressSheet } from '../../components/ProgressSheet';
import { Screen } from '../../components/Screen';
import { SectionHeading } from '../../components/SectionHeading';
import { Stack } from '../../components/Stack';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { space } from '../../theme/scale';
import { DeviceUsage } from './DeviceUsage';
import { SiteStorage } from './SiteStorage';

export function StorageScreen() {
  const { usage, clearing, ...storage } = useStorage();
  const { role } = useMe();
  const sites = useSiteSummaries()
    .map(({ site }) => ({ site, bytes: usage?.byScope.get(site.id) ?? 0 }))
    .sort((a, b) => compareText(a.site.name, b.site.name));

  const header = usage && (
    <Stack style={styles.header}>
      <DeviceUsage usage={usage} unsentBytes={storage.unsentBytes} onFreeUp={storage.freeUp} />
      {role !== 'viewer' && (
        <Card rows>
          <SwitchRow
            label="Upload videos on Wi-Fi only"
            description="Records and photos still go over mobile data."
            value={storage.videosWaitForWifi}
            onChange={storage.setVideosWaitForWifi}
          />
        </Card>
      )}
      <Stack gap="tiny">
        <SectionHeading title="Sites" />
        <Text variant="small" tone="muted">
          Records, history, plans and thumbnails are always kept. Keep offline adds photos and
          documents.
        </Text>
      </Stack>
    </Stack>
  );

  return (
    <Screen large title="Storage" scroll={false}>
      {usage === undefined && <Loading label="Measuring" />}
      {usage === null && (
        <EmptyState
          icon="harddisk-remove"
          title="Storage could not be measured"
          message="Your files and unsent work have not been touched."
          action={{ label: 'Try again', onPress: storage.refresh }}
        />
      )}
      {header && (
        <List
          data={sites}
          keyExtractor={({ site }) => site.id}
          renderItem={({ item }) => <SiteStorage {...item} />}
          separator="medium"
          screenful={5}
          header={header}
          empty={
            <EmptyState
              icon="domain"
              title="No sites yet"
              message="Each site that you can reach will show its use of this device here."
            />
          }
        />
      )}
      {clearing && (
        <ProgressSheet
          title="Freeing up space"
          message="Unsent files are never touched."
          {...clearing}
          onCancel={storage.stopClearing}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingVertical: space.medium } });
