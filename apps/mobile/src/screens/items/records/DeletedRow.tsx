import type { Item } from '@emberseal/domain/items/model';
import { dotted } from '@emberseal/domain/text/dotted';

import { Button } from '../../../components/Button';
import { useItemCommands } from '../../../components/items/useItemCommands';
import { digestLine } from '../../../components/items/digestLine';
import { ListRow } from '../../../components/ListRow';

/** A deleted item comes back by its first record. Otherwise it is the follow-up deleted last. */
export const deletedRecordId = ({ deleted, current, deletedIds }: Item) =>
  deleted ? current?.recordId : deletedIds?.at(-1);

type Props = Readonly<{
  siteId: string;
  item: Item;
  selected: boolean;
  onPress: (item: Item) => void;
}>;

export function DeletedRow({ siteId, item, selected, onPress }: Props) {
  const { restore } = useItemCommands(siteId, item);
  const recordId = deletedRecordId(item);
  return (
    <ListRow
      icon="delete-outline"
      title={dotted(item.number, !item.deleted && 'Follow-up')}
      subtitle={item.current ? digestLine(item.current) : undefined}
      selected={selected}
      onPress={() => onPress(item)}
      after={
        recordId !== undefined && (
          <Button
            variant="text"
            label="Restore"
            aria-label={`Restore ${item.number}`}
            onPress={() => restore(recordId)}
          />
        )
      }
    />
  );
}
