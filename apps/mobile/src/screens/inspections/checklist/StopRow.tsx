import { memo } from 'react';

import type { Counts } from '@emberseal/domain/inspections/model';
import type { Stop } from '@emberseal/domain/inspections/walk/walk';

import { useRow } from '../../../application/rows';
import { Checkbox } from '../../../components/Checkbox';
import { ResultBadge } from '../../../components/inspections/ResultBadge';
import { THUMBNAIL_SIZE } from '../../../components/items/ItemRow';
import { digestLine } from '../../../components/items/digestLine';
import { RecordThumbnail } from '../../../components/items/RecordThumbnail';
import { ListRow } from '../../../components/ListRow';

type Props = Readonly<{
  siteId: string;
  stop: Stop;
  result: keyof Counts;
  selected?: boolean;
  /** Given while many items are being chosen. */
  ticked?: boolean;
  onPress: (itemId: string) => unknown;
}>;

export const StopRow = memo(function StopRow({
  siteId,
  stop,
  result,
  selected,
  ticked,
  onPress,
}: Props) {
  const { number, current } = useRow(siteId, 'items', stop.itemId) ?? stop.item;
  const press = () => onPress(stop.itemId);
  return (
    <ListRow
      brief
      title={number}
      subtitle={current ? digestLine(current) : 'Pinned defect'}
      selected={selected}
      chevron={result === 'pending' && ticked === undefined}
      onPress={press}
      before={
        ticked !== undefined && (
          <Checkbox bare label={`Select ${number}`} checked={ticked} onChange={press} />
        )
      }
      leading={<RecordThumbnail siteId={siteId} digest={current} size={THUMBNAIL_SIZE} />}
      trailing={result !== 'pending' && <ResultBadge result={result} />}
    />
  );
});
