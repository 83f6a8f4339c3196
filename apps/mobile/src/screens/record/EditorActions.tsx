import { useState } from 'react';

import { mayChangeForm } from '@emberseal/domain/records/rules';

import { useMe } from '../../application/session';
import { useWatched } from '../../application/watching';
import { ItemActions } from '../../components/items/ItemActions';
import { Menu, type MenuAction } from '../../components/Menu';
import { UnsentBadge } from '../../components/SyncBadge';
import { ChangeFormSheet } from './ChangeFormSheet';
import type { EditorSubject } from './EditorHeading';

type Props = EditorSubject & Readonly<{ onDiscard: () => unknown }>;

export function EditorActions({ editing, item, record, onDiscard }: Props) {
  const { siteId, kind } = editing.began;
  const { template, touched } = useWatched(editing.look);
  const me = useMe();
  const [choosing, setChoosing] = useState(false);
  const changeable = record ? mayChangeForm(record, me) : kind === 'new' || kind === 'work';
  const more: (MenuAction | false)[] = [
    changeable && {
      label: 'Change form',
      icon: 'swap-horizontal',
      onPress: () => setChoosing(true),
    },
    (touched || kind !== 'edit') && {
      label: kind === 'edit' ? 'Discard changes' : 'Discard record',
      icon: 'trash-can-outline',
      danger: true,
      onPress: onDiscard,
    },
  ];
  return (
    <>
      {item && <UnsentBadge scope={siteId} collection="items" id={item.id} />}
      {item && record ? (
        <ItemActions {...{ siteId, item, record, more }} />
      ) : (
        <Menu title={template.name} actions={more} />
      )}
      {choosing && <ChangeFormSheet editing={editing} onClose={() => setChoosing(false)} />}
    </>
  );
}
