import { StyleSheet, View } from 'react-native';

import { resultId, type LastResult } from '@emberseal/domain/inspections/model';
import type { Item } from '@emberseal/domain/items/model';

import { useRow } from '../../../application/rows';
import { Icon, type IconName } from '../../../components/Icon';
import { StoredImage } from '../../../components/media/StoredImage';
import { PlanExtract } from '../../../components/plans/PlanExtract';
import { Row } from '../../../components/Row';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { useGo } from '../../../navigation/useGo';
import { radius, space } from '../../../theme/scale';
import { useIsWide } from '../../../theme/useIsWide';
import { useTheme } from '../../../theme/useTheme';

const HEIGHT = { phone: 156, desk: 208 };

type Props = Readonly<{
  siteId: string;
  item: Item;
  lastResult: LastResult | null;
  onShowPlan: () => void;
}>;

/** The later of the record's photo and the last inspection's. A pinned defect has only its issue's. */
function useLastPhoto(
  siteId: string,
  { id, current, openIssueIds }: Item,
  lastResult: LastResult | null,
) {
  const inspectedSince = lastResult && lastResult.at > (current?.at ?? 0);
  const result = useRow(
    siteId,
    'results',
    inspectedSince ? resultId(lastResult.inspectionId, id) : null,
  );
  const issue = useRow(siteId, 'issues', openIssueIds[0]);
  return (
    result?.values.photos?.at(-1)?.thumbnail ??
    current?.after ??
    current?.before ??
    issue?.values.photos?.at(-1)?.thumbnail
  );
}

export function StopPictures({ siteId, item, lastResult, onShowPlan }: Props) {
  const go = useGo();
  const height = useIsWide() ? HEIGHT.desk : HEIGHT.phone;
  const photo = useLastPhoto(siteId, item, lastResult);
  return (
    <Row gap="medium" style={styles.pictures}>
      <Tappable
        aria-label="Open the record"
        style={[styles.half, { height }]}
        onPress={() => go.to('Record', { siteId, itemId: item.id })}
      >
        {photo ? (
          <StoredImage scope={siteId} file={photo} label="Last photo" style={styles.fill} />
        ) : (
          <Blank icon="image-outline" label="No photo" />
        )}
      </Tappable>
      <View style={[styles.half, { height }]}>
        {item.pin ? (
          <PlanExtract
            siteId={siteId}
            pin={item.pin}
            itemId={item.id}
            height={height}
            onPress={onShowPlan}
          />
        ) : (
          <Blank icon="map-marker-off-outline" label="Not pinned" />
        )}
      </View>
    </Row>
  );
}

function Blank({ icon, label }: Readonly<{ icon: IconName; label: string }>) {
  const { tints } = useTheme();
  return (
    <View style={[styles.blank, { backgroundColor: tints.neutral }]}>
      <Icon name={icon} tone="neutral" />
      <Text variant="small" tone="neutral">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pictures: { paddingVertical: space.tiny },
  half: { flex: 1, borderRadius: radius.card },
  fill: { flex: 1 },
  blank: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.tiny,
    borderRadius: radius.card,
  },
});
