import { useState } from 'react';

import { answersTo } from '@emberseal/domain/forms/answers';
import { fieldsOf } from '@emberseal/domain/forms/fields';
import { mayChangeForm } from '@emberseal/domain/records/rules';

import { useFormsOnOffer } from '../../application/forms/library';
import type { Editing } from '../../application/record/Editing';
import { useTemplateLoader } from '../../application/record/useOpening';
import { useMe } from '../../application/session';
import { useWatched } from '../../application/watching';
import { ChoiceSheet } from '../../components/ChoiceSheet';
import { confirm } from '../../components/dialogs';
import { ItemActions } from '../../components/items/ItemActions';
import { Menu, type MenuAction } from '../../components/Menu';
import { namedOption } from '../../components/options';
import { UnsentBadge } from '../../components/SyncBadge';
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

function ChangeFormSheet({
  editing,
  onClose,
}: Readonly<{ editing: Editing; onClose: () => void }>) {
  const { template: from } = useWatched(editing.look);
  const forms = useFormsOnOffer() ?? [];
  const loadTemplate = useTemplateLoader();

  async function change(formId: string) {
    const template = await loadTemplate(formId);
    if (!template || template.id === from.id) return;
    const kept = editing.valuesOn(template);
    const lost = answersTo(fieldsOf(from), editing.values).filter(
      ({ field }) => !(field.key in kept),
    );
    const message = `These answers have no place on it: ${lost.map(({ label }) => label).join(', ')}.`;
    const question = { title: `Change to ${template.name}?`, message, confirmLabel: 'Change form' };
    if (lost.length === 0 || (await confirm(question))) await editing.changeForm(template);
  }

  return (
    <ChoiceSheet
      title="Change form"
      options={forms.map(namedOption)}
      selected={[from.formId]}
      onPick={change}
      onClose={onClose}
    />
  );
}
