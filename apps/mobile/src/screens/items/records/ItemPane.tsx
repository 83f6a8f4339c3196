import type { Item } from '@emberseal/domain/items/model';

import { useRow } from '../../../application/rows';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { RecordPane } from '../../../components/items/RecordPane';
import { StageHeader } from '../../../components/items/StageHeader';
import { Loading } from '../../../components/Loading';
import { useGo } from '../../../navigation/useGo';

type Props = Readonly<{ siteId: string; item: Item; recordId: string | undefined }>;

export function ItemPane({ siteId, item, recordId }: Props) {
  const go = useGo();
  const shownId = recordId ?? item.current?.recordId;
  const record = useRow(siteId, 'records', shownId);
  const open = () => go.to('Record', { siteId, itemId: item.id, recordId });
  if (!shownId) {
    return (
      <EmptyState
        icon="map-marker-alert-outline"
        title={`${item.number} has no record yet`}
        message="It was pinned as a defect, and no work has been recorded on it."
        action={{ label: 'Open item', onPress: open }}
      />
    );
  }
  if (!record) return <Loading label="Loading the record" />;
  return (
    <RecordPane
      {...{ siteId, item, record }}
      footer={<Button variant="outlined" label="Open record" onPress={open} />}
    >
      <StageHeader {...{ siteId, item, record }} />
    </RecordPane>
  );
}
