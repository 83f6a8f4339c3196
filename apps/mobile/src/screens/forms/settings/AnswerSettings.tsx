import { SETTINGS } from '@emberseal/domain/forms/design/settings';
import { readLeast, readSizes } from '@emberseal/domain/forms/design/typed';

import { AmountField, TypedField } from '../../../components/TypedField';
import { keypadFor } from '../../../components/forms/NumberAnswer';
import { Row } from '../../../components/Row';
import { SwitchRow } from '../../../components/SwitchRow';
import { TextField } from '../../../components/TextField';
import { OptionSettings } from './OptionSettings';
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
