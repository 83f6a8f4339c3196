import { useState } from 'react';

import { SETTINGS } from '@emberseal/domain/forms/design/settings';
import { readLeast, readSizes } from '@emberseal/domain/forms/design/typed';
import { DEFECTS_LIST } from '@emberseal/domain/forms/model';
import { compareText } from '@emberseal/domain/text/compareText';

import { AmountField, OptionsField, TypedField } from '../../../components/TypedField';
import { Choice } from '../../../components/Choice';
import { keypadFor } from '../../../components/forms/NumberAnswer';
import { Row } from '../../../components/Row';
import { SwitchRow } from '../../../components/SwitchRow';
import { TextField } from '../../../components/TextField';
import type { SettingProps } from './settingProps';

/** The settings that belong to one type of field. */
export function AnswerSettings(props: SettingProps) {
  const { field, set, type } = props;
  if (field.type === 'number') return <NumberSettings {...props} />;
  if (SETTINGS.options.types.includes(field.type)) return <OptionSettings {...props} />;
  if (field.type === 'text') {
    return (
      <SwitchRow
        label="Several lines"
        description="For notes and descriptions"
        value={field.multiline ?? false}
        onChange={(multiline) => set({ multiline })}
      />
    );
  }
  return (
    SETTINGS.least.types.includes(field.type) && (
      <AmountField
        label={`Least number of ${field.type === 'group' ? 'row' : field.type}s`}
        keyboardType="number-pad"
        read={readLeast}
        value={field.least}
        onChange={(least) => type({ least })}
      />
    )
  );
}

function NumberSettings({ field, set, type }: SettingProps) {
  const bound = { grow: true, unit: field.unit, keyboardType: keypadFor({}) } as const;
  return (
    <>
      <TextField
        label="Unit"
        placeholder="Such as mm"
        autoCapitalize="none"
        maxLength={20}
        value={field.unit ?? ''}
        onChangeText={(unit) => type({ unit })}
      />
      <Row wrap align="flex-start">
        <AmountField
          {...bound}
          label="Lowest value"
          value={field.min}
          onChange={(min) => type({ min })}
        />
        <AmountField
          {...bound}
          label="Highest value"
          value={field.max}
          onChange={(max) => type({ max })}
        />
      </Row>
      <SwitchRow
        label="Whole numbers only"
        value={field.whole ?? false}
        onChange={(whole) => set({ whole })}
      />
      <TypedField
        label="Common sizes"
        help="Offered as buttons. Put commas between them."
        read={readSizes}
        write={(sizes) => sizes.join(', ')}
        value={field.common ?? []}
        onChange={(common) => type({ common })}
      />
    </>
  );
}

const SOURCES = [
  { value: 'own', label: 'Typed here' },
  { value: 'shared', label: 'A shared list' },
] as const;

function OptionSettings({ builder: { lists = [], library }, field, set, type }: SettingProps) {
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
