import { useState } from 'react';

import { DEFECTS_LIST } from '@emberseal/domain/forms/model';
import { compareText } from '@emberseal/domain/text/compareText';

import { OptionsField } from '../../../components/TypedField';
import { Choice } from '../../../components/Choice';
import { SwitchRow } from '../../../components/SwitchRow';
import type { SettingProps } from './settingProps';

const SOURCES = [
  { value: 'own', label: 'Typed here' },
  { value: 'shared', label: 'A shared list' },
] as const;

export function OptionSettings({
  builder: { lists = [], library },
  field,
  set,
  type,
}: SettingProps) {
  const [choosing, setChoosing] = useState(false);
  const { listId } = field;
  const shared = choosing || listId !== undefined;
  const offered = [
    ...lists.map(({ id, name, options }) => ({
      value: id,
      label: name,
      description: options.slice(0, 4).join(', '),
    })),
    { value: DEFECTS_LIST, label: 'Defects', description: 'From the defect library' },
  ].sort((a, b) => compareText(a.label, b.label));

  function chooseSource(source: 'own' | 'shared') {
    setChoosing(source === 'shared' && !listId);
    if (source === 'own' && listId)
      set({ listId: undefined, options: library.listOptions(listId)?.slice() });
  }

  function chooseList(next: string) {
    setChoosing(false);
    set({ listId: next, options: undefined });
  }

  return (
    <>
      <Choice
        label="Options come from"
        options={SOURCES}
        value={shared ? 'shared' : 'own'}
        onChange={chooseSource}
      />
      {shared ? (
        <Choice
          required
          label="Shared list"
          options={offered}
          value={offered.find(({ value }) => value === listId)?.value}
          onChange={chooseList}
        />
      ) : (
        <OptionsField
          required
          label="Options"
          value={field.options ?? []}
          onChange={(options) => type({ options })}
        />
      )}
      <SwitchRow
        label="Allow “Other”"
        description="Takes a typed answer that is not on the list"
        value={field.other ?? false}
        onChange={(other) => set({ other })}
      />
    </>
  );
}
