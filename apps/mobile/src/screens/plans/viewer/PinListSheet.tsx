import type { Item } from '@emberseal/domain/items/model';
import { STATUS_NAMES } from '@emberseal/domain/items/status';
import { counted } from '@emberseal/domain/text/counting';
import { dotted } from '@emberseal/domain/text/dotted';
import { useEffect, useEffectEvent, useState } from 'react';

import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { ItemRow } from '../../../components/items/ItemRow';
import { List } from '../../../components/List';
import { Row } from '../../../components/Row';
import { SearchBox } from '../../../components/SearchBox';
import { SectionHeading } from '../../../components/SectionHeading';
import { Sheet } from '../../../components/Sheet';
import { Stack } from '../../../components/Stack';
import { Unhurried } from '../../../components/Unhurried';
import { useFoundPins } from './useFoundPins';
import type { Viewer } from './usePlanViewer';

type Props = Readonly<{
  viewer: Viewer;
  /** Starts in the search box, and a row shows its pin rather than its record. */
  finding?: boolean;
  onClose: () => void;
}>;

export function PinListSheet({ viewer, finding, onClose }: Props) {
  const { plan, filter, selection, pinning } = viewer;
  const [query, setQuery] = useState('');
  const { found, elsewhere, sole } = useFoundPins(
    viewer,
    finding ? viewer.items : filter.shown,
    query,
  );

  function choose({ id, pin }: Item) {
    onClose();
    if (pin && pin.planId !== plan.id) viewer.switchTo(pin.planId, id);
    else if (finding) selection.zoomTo(id);
    else selection.open(id);
  }

  // A quick typist, or a label reader, presses Enter before the search has answered.
  const [entered, setEntered] = useState(false);
  const chooseEntered = useEffectEvent(choose);
  useEffect(() => {
    if (entered && sole) chooseEntered(sole);
  }, [entered, sole]);

  function retype(text: string) {
    setQuery(text);
    setEntered(false);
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
        found && counted(found.length, 'pin'),
        !finding && filter.status && STATUS_NAMES[filter.status],
      )}
      onClose={onClose}
      scroll={false}
      immediate={finding}
      toolbar={
        <SearchBox
          label="Number, label or room"
          autoFocus={finding}
          value={query}
          onChangeText={retype}
          onSubmitEditing={() => setEntered(true)}
        />
      }
    >
      <Unhurried>
        <List
          data={found ?? []}
          criteria={query}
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
            found && (
              <EmptyState
                icon="map-marker-question-outline"
                title={query ? 'No pin matches' : 'No pins here'}
                message={
                  query
                    ? 'Check the number. Items with no pin are in the site’s Records tab.'
                    : 'Items that are pinned on this plan are listed here.'
                }
              />
            )
          }
        />
      </Unhurried>
    </Sheet>
  );
}
