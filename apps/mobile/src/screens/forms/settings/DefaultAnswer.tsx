import { TODAY } from '@emberseal/domain/forms/model';
import { numberOf, textOf } from '@emberseal/domain/forms/values';
import { LIMITS } from '@emberseal/domain/limits';

import { AmountField } from '../../../components/TypedField';
import { Choice } from '../../../components/Choice';
import { DateField } from '../../../components/DateField';
import { SwitchRow } from '../../../components/SwitchRow';
import { TextField } from '../../../components/TextField';
import { choiceFrom, choiceText, optionsFor } from './AnswerPicker';
import type { SettingProps } from './settingProps';

const FRAME = { label: 'Default answer', help: 'Filled in for each new record.' };

export function DefaultAnswer({ builder, field, set, type }: SettingProps) {
  const preset = field.default;
  switch (field.type) {
    case 'text':
      return (
        <TextField
          {...FRAME}
          maxLength={LIMITS.nameCharacters}
          value={textOf(preset) ?? ''}
          onChangeText={(text) => type({ default: text })}
        />
      );
    case 'number':
      return (
        <AmountField
          {...FRAME}
          unit={field.unit}
          value={numberOf(preset)}
          onChange={(amount) => type({ default: amount })}
        />
      );
    case 'date':
      return (
        <>
          <SwitchRow
            label="Start with today’s date"
            value={preset === TODAY}
            onChange={(on) => set({ default: on ? TODAY : undefined })}
          />
          {preset !== TODAY && (
            <DateField
              {...FRAME}
              value={textOf(preset)}
              onChange={(day) => type({ default: day })}
            />
          )}
        </>
      );
    case 'select':
    case 'multiSelect':
    case 'yesNo':
      return (
        <Choice
          {...FRAME}
          placeholder="None"
          options={optionsFor(field, builder.library.listOptions)}
          value={preset === undefined ? undefined : choiceText(preset)}
          onChange={(text) => set({ default: choiceFrom(field, text) })}
          onClear={() => set({ default: undefined })}
        />
      );
    default:
      return null;
  }
}
