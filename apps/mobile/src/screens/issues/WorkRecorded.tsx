import { dateText } from '@emberseal/domain/calendar/dates';
import type { Issue } from '@emberseal/domain/issues/model';

import { Card } from '../../components/Card';
import { RecordThumbnail } from '../../components/items/RecordThumbnail';
import { StageBadge } from '../../components/items/StageBadge';
import { ListRow } from '../../components/ListRow';
import { useGo } from '../../navigation/useGo';
import { useWorkOn } from './useWorkOn';

type Props = Readonly<{ siteId: string; issue: Issue }>;

/** Shows that a repair is already recorded, and whether it still needs approval. */
export function WorkRecorded({ siteId, issue }: Props) {
  const go = useGo();
  const work = useWorkOn(siteId, issue);
  if (!work) return null;
  const { digest, record } = work;
  return (
    <Card rows title="Work recorded">
      <ListRow
        leading={<RecordThumbnail siteId={siteId} digest={digest} />}
        title={digest.formName}
        subtitle={dateText(record.createdAt)}
        trailing={<StageBadge record={record} />}
        onPress={() => go.to('Record', { siteId, itemId: record.itemId })}
      />
    </Card>
  );
}
