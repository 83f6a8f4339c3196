import { useState } from 'react';

import type { Item } from '@emberseal/domain/items/model';

import { useSiteItems } from '../../../application/items/siteItems';
import { EmptyState } from '../../../components/EmptyState';
import { ItemRow } from '../../../components/items/ItemRow';
import { List } from '../../../components/List';
import { Loading } from '../../../components/Loading';
import { SearchBox } from '../../../components/SearchBox';
import { Sheet } from '../../../components/Sheet';

const NO_FILTERS = {};

type Props = Readonly<{ siteId: string; onPick: (item: Item) => unknown; onClose: () => void }>;

export function ItemChooser({ siteId, onPick, onClose }: Props) {
  const [query, setQuery] = useState('');
  const shown = useSiteItems(siteId, { query, filters: NO_FILTERS, order: 'newest' });
  return (
    <Sheet
      scroll={false}
      title="Which item is this label on?"
      toolbar={<SearchBox label="Search items" value={query} onChangeText={setQuery} />}
      onClose={onClose}
    >
      {shown ? (
        <List
          data={shown}
          criteria={query}
          separator="line"
          keyExtractor={({ id }) => id}
          empty={
            <EmptyState
              icon="magnify"
              title="No items match"
              message="Try its number, or a word from its room."
            />
          }
          renderItem={({ item }) => <ItemRow siteId={siteId} item={item} onPress={onPick} />}
        />
      ) : (
        <Loading />
      )}
    </Sheet>
  );
}
