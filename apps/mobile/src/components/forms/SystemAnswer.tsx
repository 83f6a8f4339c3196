import { use, useState } from 'react';

import { answerText } from '@emberseal/domain/forms/answers';
import { keysIn } from '@emberseal/domain/forms/fields';
import { systemOf } from '@emberseal/domain/forms/values';
import { factsOf } from '@emberseal/domain/systems/facts';
import { nowListed } from '@emberseal/domain/systems/nowListed';
import { checkChoice, verdictText, withOnlyRow } from '@emberseal/domain/systems/warnings';

import { Banner } from '../Banner';
import { Field } from '../Field';
import { FieldButton } from '../FieldButton';
import { useSurroundings, ValuesContext, type ControlProps } from './controls';
import { SystemPicker } from './SystemPicker';
import { SystemSheet } from './SystemSheet';

export function SystemAnswer({ field, path, value, onChange, frame }: ControlProps) {
  const {
    form,
    library: { systems },
  } = useSurroundings();
  const values = use(ValuesContext);
  const [sheet, setSheet] = useState<'picker' | 'details'>();
  const close = () => setSheet(undefined);

  const [key = '', rowId] = keysIn(path);
  const facts = factsOf(form, rowId ? withOnlyRow(values, key, rowId) : values);
  const choice = systemOf(value);
  const system = systems?.find(({ id }) => id === choice?.systemId);
  const check = systems && choice && checkChoice(choice, system, facts);
  // The form's footer offers the library's entry, which this warning would contradict.
  const outdated = systems && nowListed(form, values, systems)?.warning;

  return (
    <Field {...frame}>
      <FieldButton
        label={field.label}
        text={answerText(field, value)}
        error={frame.error}
        onPress={() => setSheet('picker')}
      />
      {check && verdictText(check) !== outdated && (
        <Banner
          tone={check.warnings.length > 0 ? 'waiting' : 'neutral'}
          message={verdictText(check)}
          action={system && { label: 'Details', onPress: () => setSheet('details') }}
        />
      )}
      {sheet === 'picker' && (
        <SystemPicker
          {...{ facts, choice, onChange }}
          title={field.label}
          systems={systems ?? []}
          onClose={close}
        />
      )}
      {sheet === 'details' && system && <SystemSheet system={system} onClose={close} />}
    </Field>
  );
}
