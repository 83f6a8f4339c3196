import { useState } from 'react';

import { possibleCauses } from '@emberseal/domain/forms/design/outline';
import { FIELD_TYPE_NAMES } from '@emberseal/domain/forms/design/settings';
import { fieldsByKey } from '@emberseal/domain/forms/fields';

import { Button } from '../../../components/Button';
import { ChoiceSheet } from '../../../components/ChoiceSheet';
import { SectionHeading } from '../../../components/SectionHeading';
import { Text } from '../../../components/Text';
import { partName } from '../outline/lineWords';
import { ConditionCard, isComparable } from './ConditionCard';
import type { SettingProps } from './settingProps';

export function Conditions({ builder: { design, library }, field, set, type }: SettingProps) {
  const [adding, setAdding] = useState(false);
  const { showIf = [] } = field;
  const fields = fieldsByKey(design);
  const causes = possibleCauses(design, field);

  function add(key: string) {
    const cause = fields.get(key);
    const test = cause && cause.type !== 'text' && isComparable(cause) ? 'is' : 'answered';
    set({ showIf: [...showIf, { field: key, test, values: [] }] });
  }

  return (
    <>
      <SectionHeading title="When it shows" />
      <Text variant="small" tone="muted">
        {['Always.', 'Only when:'][showIf.length] ?? 'Only when all of these are true:'}
      </Text>
      {showIf.map((condition, index) => (
        <ConditionCard
          key={index}
          condition={condition}
          cause={fields.get(condition.field)}
          listOptions={library.listOptions}
          onChange={(next) =>
            type({ showIf: showIf.map((one) => (one === condition ? next : one)) })
          }
          onRemove={() => set({ showIf: showIf.filter((one) => one !== condition) })}
        />
      ))}
      {causes.length > 0 && (
        <Button
          variant="outlined"
          icon="plus"
          label="Add a condition"
          onPress={() => setAdding(true)}
        />
      )}
      {adding && (
        <ChoiceSheet
          title="Which answer decides?"
          options={causes.map((cause) => ({
            value: cause.key,
            label: partName(cause),
            description: FIELD_TYPE_NAMES[cause.type],
          }))}
          selected={[]}
          onPick={add}
          onClose={() => setAdding(false)}
        />
      )}
    </>
  );
}
