import { useState } from 'react';

import type { Item } from '@emberseal/domain/items/model';
import type { ItemRecord } from '@emberseal/domain/records/model';
import { isCurrent } from '@emberseal/domain/records/rules';

import { useCan, useCommands } from '../../application/commands';
import { usePlanToPinOn } from '../../application/items/places';
import { useTransitions } from '../../application/items/stages';
import { useGo } from '../../navigation/useGo';
import { IconButton } from '../IconButton';
import { Menu, type MenuAction, type MenuActions } from '../Menu';
import { LabelSheet } from './LabelSheet';
import { useFollowUps } from './useFollowUps';
import { useItemCommands } from './useItemCommands';
import { useTakeStep } from './useTakeStep';
import { WhereaboutsSheet } from './WhereaboutsSheet';

type Subject = Readonly<{ siteId: string; item: Item; record: ItemRecord | null }>;

/** A header's buttons for an item. `more` puts the host screen's own actions in the same menu. */
export function ItemActions({ more = [], ...subject }: Subject & Readonly<{ more?: MenuActions }>) {
  const { siteId, item, record } = subject;
  const go = useGo();
  const [showingLabel, setShowingLabel] = useState(false);
  const [locating, setLocating] = useState(false);
  const { run } = useCommands();
  const mayLocate = useCan('item.locate', siteId) && !item.pin && !item.deleted;
  const actions: MenuActions = [
    ...more,
    ...useFollowUps(siteId, item, record),
    ...usePinActions(subject),
    mayLocate && {
      label: 'Set building and level',
      icon: 'stairs',
      onPress: () => setLocating(true),
    },
    !item.deleted && {
      label: 'Label and QR code',
      icon: 'qrcode',
      onPress: () => setShowingLabel(true),
    },
    {
      label: 'Share record sheet',
      icon: 'export-variant',
      onPress: () => go.to('Reports', { siteId, itemId: item.id, kind: 'sheets' }),
    },
    ...useRemovalActions(subject),
  ];
  return (
    <>
      <IconButton
        icon="history"
        label="History"
        onPress={() => go.to('History', { siteId, itemId: item.id })}
      />
      <Menu title={item.number} actions={actions} />
      {locating && (
        <WhereaboutsSheet
          siteId={siteId}
          start={item}
          onSave={(whereabouts) => run('item.locate', siteId, { itemId: item.id, ...whereabouts })}
          onClose={() => setLocating(false)}
        />
      )}
      {showingLabel && (
        <LabelSheet siteId={siteId} item={item} onClose={() => setShowingLabel(false)} />
      )}
    </>
  );
}

function usePinActions({ siteId, item }: Subject): MenuActions {
  const go = useGo();
  const planId = usePlanToPinOn(siteId, item);
  const mayPlace = useCan('item.place', siteId);
  if (!planId || item.deleted) return [];
  return [
    item.pin !== null && {
      label: 'Show on plan',
      icon: 'map-outline',
      onPress: () => go.to('Plan', { siteId, planId, itemId: item.id }),
    },
    mayPlace && {
      label: item.pin ? 'Move pin' : 'Place on plan',
      icon: item.pin ? 'cursor-move' : 'map-marker-plus-outline',
      onPress: () => go.to('Plan', { siteId, planId, placeItemId: item.id }),
    },
  ];
}

function useRemovalActions({ siteId, item, record }: Subject): MenuActions {
  const commands = useItemCommands(siteId, item);
  const take = useTakeStep(siteId, item, record);
  const voiding = useTransitions(siteId, record).filter(({ direction }) => direction === 'void');
  const mayRemove = useCan('item.remove', siteId) && !item.deleted;
  const mayDelete = useCan('record.delete', siteId) && isCurrent(item, record);
  return [
    ...voiding.map((step): MenuAction => ({
      label: step.label,
      description: 'Locks the record without accepting it',
      icon: 'cancel',
      onPress: () => take(step),
    })),
    mayRemove &&
      (item.removed
        ? { label: 'Reinstate item', icon: 'restore', onPress: commands.reinstate }
        : {
            label: 'Mark as removed',
            description: 'Its wall or service is gone',
            icon: 'minus-circle-outline',
            onPress: commands.markRemoved,
          }),
    mayDelete &&
      record !== null && {
        label: 'Delete record',
        icon: 'delete-outline',
        danger: true,
        onPress: () => commands.deleteRecord(record),
      },
  ];
}
