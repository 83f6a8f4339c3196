import { MARK_USES, MEANING_USES, SETTINGS } from '@emberseal/domain/forms/design/settings';
import { groupsByKey } from '@emberseal/domain/forms/fields';
import { MARKS, MEANINGS, type FieldType } from '@emberseal/domain/forms/model';

import { Choice } from '../../../components/Choice';
import { SectionHeading } from '../../../components/SectionHeading';
import { partName } from '../outline/lineWords';
import { AnswerPicker } from './AnswerPicker';
import type { SettingProps } from './settingProps';

const CARRYING = [
  { value: 'never', label: 'Never' },
  { value: 'always', label: 'Always' },
  { value: 'samePlan', label: 'On the same plan' },
] as const;

function optionsForType<Value extends string>(
  type: FieldType,
  values: readonly Value[],
  uses: Record<Value, { name: string; types: readonly FieldType[] }>,
) {
  return values
    .filter((value) => uses[value].types.includes(type))
    .map((value) => ({ value, label: uses[value].name }));
}

/** What the rest of the app does with a field's answer. */
export function UsageSettings({ builder: { design, library }, field, set }: SettingProps) {
  const marks = optionsForType(field.type, MARKS, MARK_USES);
  const meanings = optionsForType(field.type, MEANINGS, MEANING_USES);
  const carries = SETTINGS.carry.types.includes(field.type);
  const group = groupsByKey(design).get(field.key);
  if (!carries && marks.length === 0) return null;
  return (
    <>
      <SectionHeading title="How the answer is used" />
      {SETTINGS.failing.types.includes(field.type) && (
        <AnswerPicker
          label="Failing answers"
          help="These mark the item Defective, and offer to raise an issue."
          field={field}
          listOptions={library.listOptions}
          values={field.failing ?? []}
          onChange={(failing) => set({ failing })}
        />
      )}
      {carries && (
        <Choice
          label="Copied by “Same as last”"
          help={
            group && !group.carry
              ? `Only if the group ${partName(group)} is copied too.`
              : 'Leave as Never for whatever must be measured or judged each time.'
          }
          options={CARRYING}
          value={field.carry ?? 'never'}
          onChange={(carry) => set({ carry: carry === 'never' ? undefined : carry })}
        />
      )}
      {marks.length > 0 && (
        <Choice
          label="Shown in lists and reports as"
          help="With nothing chosen, a form shows its first photos and answers."
          options={marks}
          value={field.mark}
          onChange={(mark) => set({ mark })}
          onClear={() => set({ mark: undefined })}
        />
      )}
      {meanings.length > 0 && (
        <Choice
          label="Checked against tested systems as"
          help="The form warns when this answer is outside the chosen system’s scope."
          placeholder="Not checked"
          options={meanings}
          value={field.meaning}
          onChange={(meaning) => set({ meaning })}
          onClear={() => set({ meaning: undefined })}
        />
      )}
    </>
  );
}
