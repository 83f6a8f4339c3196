import { dateText } from '@emberseal/domain/calendar/dates';
import type { Issue } from '@emberseal/domain/issues/model';
import { isWorkOn } from '@emberseal/domain/issues/progress';

import { useRow } from '../../application/rows';
import { Card } from '../../components/Card';
import { RecordThumbnail } from '../../components/items/RecordThumbnail';
import { StageBadge } from '../../components/items/StageBadge';
import { ListRow } from '../../components/ListRow';
import { useGo } from '../../navigation/useGo';

type Props = Readonly<{ siteId: string; issue: Issue }>;

/** Shows that a repair is already recorded, and whether it still needs approval. */
export function WorkRecorded({ siteId, issue }: Props) {
  const go = useGo();
  const item = useRow(siteId, 'items', issue.itemId);
  const record = useRow(siteId, 'records', item?.current?.recordId);
  if (!item?.current || !record || !isWorkOn(issue, record)) return null;
  const { id: itemId, current } = item;
  return (
    <Card rows title="Work recorded">
      <ListRow
        leading={<RecordThumbnail siteId={siteId} digest={current} />}
        title={current.formName}
        subtitle={dateText(record.createdAt)}
        trailing={<StageBadge record={record} />}
        onPress={() => go.to('Record', { siteId, itemId })}
      />
    </Card>
  );
}
