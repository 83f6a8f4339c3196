import { sortItems } from '@emberseal/domain/items/listing';
import type { Item } from '@emberseal/domain/items/model';
import { STATUS_NAMES } from '@emberseal/domain/items/status';
import { fold, searcher } from '@emberseal/domain/search/matching';
import { counted } from '@emberseal/domain/text/counting';
import { dotted } from '@emberseal/domain/text/dotted';
import { useMemo, useState } from 'react';

import { useRows } from '../../../application/rows';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { ItemRow } from '../../../components/items/ItemRow';
import { List } from '../../../components/List';
import { Row } from '../../../components/Row';
import { SearchBox } from '../../../components/SearchBox';
import { SectionHeading } from '../../../components/SectionHeading';
import { Sheet } from '../../../components/Sheet';
import { Stack } from '../../../components/Stack';
import type { Viewer } from './usePlanViewer';

type Props = Readonly<{
  viewer: Viewer;
  /** Starts in the search box, and a row shows its pin rather than its record. */
  finding?: boolean;
  onClose: () => void;
}>;

const textOf = ({ number, labelCode, current }: Item) =>
  fold(`${number} ${number.replace(/\W/g, '')} ${labelCode ?? ''} ${current?.location ?? ''}`);

/** Searches this plan's pins and, if none matches, those on the site's other plans. */
function useFound({ siteId, plan }: Viewer, items: readonly Item[] | undefined, query: string) {
  const all = useRows(siteId, 'items');
  const searchHere = useMemo(() => searcher(sortItems(items ?? [], 'number'), textOf), [items]);
  const searchSite = useMemo(() => searcher(all ?? [], textOf), [all]);
  const here = searchHere(query);
  if (here.length > 0 || !query.trim()) return { found: here, elsewhere: false };
  const found = searchSite(query).filter(
    ({ pin, deleted }) => pin && pin.planId !== plan.id && !deleted,
  );
  return { found: sortItems(found, 'number'), elsewhere: found.length > 0 };
}

export function PinListSheet({ viewer, finding, onClose }: Props) {
  const { plan, filter, selection, pinning } = viewer;
  const [query, setQuery] = useState('');
  const { found, elsewhere } = useFound(viewer, finding ? viewer.items : filter.shown, query);

  function choose({ id, pin }: Item) {
    onClose();
    if (pin && pin.planId !== plan.id) viewer.switchTo(pin.planId, id);
    else if (finding) selection.zoomTo(id);
    else selection.open(id);
  }

  function move({ id }: Item) {
    onClose();
    selection.zoomTo(id);
    pinning.move(id);
  }

  const movable = pinning.allowed && !finding && !elsewhere;
  return (
    <Sheet
      title={finding ? 'Find by number' : 'List of pins'}
      subtitle={dotted(
        counted(found.length, 'pin'),
        !finding && filter.status && STATUS_NAMES[filter.status],
      )}
      onClose={onClose}
      scroll={false}
      toolbar={
        <SearchBox
          label="Number, label or room"
          autoFocus={finding}
          value={query}
          onChangeText={setQuery}
          onSubmitEditing={() => found.length === 1 && found.forEach(choose)}
        />
      }
    >
      <List
        data={found}
        keyExtractor={({ id }) => id}
        header={elsewhere ? <SectionHeading title="On other plans" /> : null}
        renderItem={({ item }) => (
          <Row gap="medium">
            <Stack grow>
              <ItemRow siteId={viewer.siteId} item={item} onPress={choose} />
            </Stack>
            {movable && (
              <IconButton
                icon="cursor-move"
                label={`Move pin ${item.number}`}
                onPress={() => move(item)}
              />
            )}
          </Row>
        )}
        empty={
          <EmptyState
            icon="map-marker-question-outline"
            title={query ? 'No pin matches' : 'No pins here'}
            message={
              query
                ? 'Check the number. Items with no pin are in the site’s Records tab.'
                : 'Items that are pinned on this plan are listed here.'
            }
          />
        }
      />
    </Sheet>
  );
}
