import { memo } from 'react';

import type { Item } from '@emberseal/domain/items/model';
import { statusOf } from '@emberseal/domain/items/status';

import { ListRow } from '../ListRow';
import { UnsentBadge } from '../SyncBadge';
import { EvidenceBadge } from './EvidenceBadge';
import { RecordThumbnail } from './RecordThumbnail';
import { StatusBadge } from './StatusBadge';
import { itemLine } from './digestLine';

export const THUMBNAIL_SIZE = 48;

type Props = Readonly<{
  siteId: string;
  item: Item;
  onPress: (item: Item) => unknown;
  selected?: boolean;
}>;

export const ItemRow = memo(function ItemRow({ siteId, item, onPress, ...row }: Props) {
  const { current } = item;
  return (
    <ListRow
      brief
      {...row}
      title={item.number}
      subtitle={itemLine(item)}
      onPress={() => onPress(item)}
      leading={<RecordThumbnail siteId={siteId} digest={current} size={THUMBNAIL_SIZE} />}
      trailing={
        <>
          <UnsentBadge scope={siteId} collection="items" id={item.id} />
          {current?.state === 'accepted' && current.evidence && (
            <EvidenceBadge siteId={siteId} missing={current.evidence} />
          )}
          <StatusBadge status={statusOf(item)} deleted={item.deleted} />
        </>
      }
    />
  );
});
