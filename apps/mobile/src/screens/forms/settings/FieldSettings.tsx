import {
  retyping,
  withField,
  withFieldAt,
  withoutPart,
  withSettings,
} from '@emberseal/domain/forms/design/editing';
import { outlineOf } from '@emberseal/domain/forms/design/outline';
import { FIELD_TYPE_NAMES } from '@emberseal/domain/forms/design/settings';
import { FIELD_TYPES, type Field } from '@emberseal/domain/forms/model';

import { NameField } from '../../../components/builder/NameField';
import { OwnProblems } from '../../../components/builder/OwnProblems';
import { Choice } from '../../../components/Choice';
import { SwitchRow } from '../../../components/SwitchRow';
import { TextField } from '../../../components/TextField';
import { FIELD_LOOKS } from '../fieldLooks';
import { partName } from '../outline/lineWords';
import { AnswerSettings } from './AnswerSettings';
import { Conditions } from './Conditions';
import { DefaultAnswer } from './DefaultAnswer';
import type { SettingProps } from './settingProps';
import { UsageSettings } from './UsageSettings';

const TYPES = FIELD_TYPES.filter((type) => type !== 'group').map((value) => ({
  value,
  label: FIELD_TYPE_NAMES[value],
  description: FIELD_LOOKS[value].description,
}));

type Props = Pick<SettingProps, 'builder' | 'field'> & Readonly<{ parentKey: string }>;

export function FieldSettings({ builder, field, parentKey }: Props) {
  const set = (settings: Partial<Field>, box?: string) =>
    builder.edit((form) => withField(form, withSettings(field, settings)), box);
  const type = (settings: Partial<Field>) => set(settings, `${field.key} ${Object.keys(settings)}`);
  const props = { builder, field, set, type };
  const isGroup = field.type === 'group';
  return (
    <>
      <NameField
        label="Label"
        help={isGroup ? 'Names one row, such as Service.' : undefined}
        value={field.label}
        onChangeText={(label) => type({ label })}
      />
      {field.label !== '' && <OwnProblems problems={builder.problems} of={field.key} />}
      {!isGroup && (
        <Choice
          label="Type"
          options={TYPES}
          value={field.type}
          onChange={(next) => set(retyping(field, next))}
        />
      )}
      <SwitchRow
        label="Required"
        description="Needed to submit, unless it is hidden"
        value={field.required}
        onChange={(required) => set({ required })}
      />
      <AnswerSettings {...props} />
      <DefaultAnswer {...props} />
      <TextField
        label="Help text"
        placeholder="Shown under the field"
        maxLength={1000}
        value={field.help ?? ''}
        onChangeText={(help) => type({ help })}
      />
      <Placement {...{ builder, field, parentKey }} />
      <Conditions {...props} />
      <UsageSettings {...props} />
    </>
  );
}

function Placement({ builder: { design, edit }, field, parentKey }: Props) {
  const places = outlineOf(design)
    .filter(({ kind, group }) => kind === 'end' && !(group && field.type === 'group'))
    .map(({ key, group, section }) => ({
      value: key,
      label: group ? `${partName(group)} (repeating)` : partName(section),
    }));
  const moveTo = (next: string) =>
    next !== parentKey &&
    edit((form) => withFieldAt(withoutPart(form, field.key), field, { parentKey: next }));
  return (
    places.length > 1 && (
      <Choice label="Section or group" options={places} value={parentKey} onChange={moveTo} />
    )
  );
}
