import { StyleSheet } from 'react-native';

import type { FormDesign } from '@emberseal/domain/forms/model';

import { NameField } from '../../../components/builder/NameField';
import { Choice } from '../../../components/Choice';
import { namedOption } from '../../../components/options';
import { Stack } from '../../../components/Stack';
import { SwitchRow } from '../../../components/SwitchRow';
import { space } from '../../../theme/scale';
import type { FormBuilder } from '../useFormBuilder';

export function FormDetails({ builder }: Readonly<{ builder: FormBuilder }>) {
  const { design, edit, workflows = [] } = builder;
  const set = (details: Partial<FormDesign>, box?: string) =>
    edit((form) => ({ ...form, ...details }), box);
  return (
    <Stack style={styles.details}>
      <NameField
        label="Form name"
        value={design.name}
        onChangeText={(name) => set({ name }, 'name')}
      />
      <Choice
        required
        label="Workflow"
        options={workflows.map(namedOption)}
        value={workflows.find(({ id }) => id === design.workflowId)?.id}
        onChange={(workflowId) => set({ workflowId })}
      />
      <SwitchRow
        label="Check form"
        description="Filled in afresh at each inspection, as for a fire door"
        value={design.check}
        onChange={(check) => set({ check })}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({ details: { paddingVertical: space.medium } });
