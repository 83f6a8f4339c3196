import { moved } from '@emberseal/domain/lists/moved';
import { withoutStage, withStage } from '@emberseal/domain/workflows/editing';
import type { Stage } from '@emberseal/domain/workflows/model';
import { stageOf } from '@emberseal/domain/workflows/stages';

import { NameField } from '../../components/builder/NameField';
import { SettingsPanel } from '../../components/builder/SettingsPanel';
import { Choice } from '../../components/Choice';
import { Field } from '../../components/Field';
import { IconButton } from '../../components/IconButton';
import { notify } from '../../components/notices';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { stageName } from './stageLooks';
import { StagePlaces } from './StagePlaces';
import { Transitions } from './Transitions';
import type { WorkflowBuilder } from './useWorkflowBuilder';

const KINDS = [
  { value: 'open', label: 'In progress' },
  { value: 'accepted', label: 'Final: accepted' },
  { value: 'void', label: 'Final: void' },
] as const;

export function StageSettings({ builder }: Readonly<{ builder: WorkflowBuilder }>) {
  const { design, published, change, selected, select } = builder;
  const index = design.stages.findIndex(({ key }) => key === selected);
  const stage = design.stages[index];
  if (!stage) return null;
  const inUse = published && stageOf(published, stage.key);
  const kind = stage.final ?? 'open';
  const set = (settings: Partial<Stage>, box?: string) =>
    change(withStage(design, { ...stage, ...settings }), box);
  const move = (by: number) =>
    change({ ...design, stages: moved(design.stages, index, index + by) });
  const remove = () => {
    change(withoutStage(design, stage.key));
    select(undefined);
    notify(`${stageName(stage)} removed. Undo brings it back`);
  };

  return (
    <SettingsPanel
      key={stage.key}
      title={`Stage ${index + 1} of ${design.stages.length}`}
      onClose={() => select(undefined)}
      onMove={move}
      tools={
        !inUse && <IconButton icon="delete-outline" label="Remove" tone="bad" onPress={remove} />
      }
    >
      <NameField
        label="Stage name"
        value={stage.label}
        onChangeText={(label) => set({ label }, stage.key)}
      />
      <StagePlaces {...{ builder, stage }} />
      {inUse ? (
        <>
          <Field
            label="Kind"
            help="Records may be in a published stage, so it keeps its kind and cannot be removed."
          >
            <Text>{KINDS.find(({ value }) => value === kind)?.label}</Text>
          </Field>
          <SwitchRow
            label="Retired"
            description="No more records are sent here"
            value={stage.retired}
            onChange={(retired) => set({ retired })}
          />
        </>
      ) : (
        <Choice
          label="Kind"
          help="A final stage locks the record. Accepted counts as approved, and void as cancelled."
          options={KINDS}
          value={kind}
          onChange={(next) => set({ final: next === 'open' ? null : next })}
        />
      )}
      <Transitions {...{ builder, stage }} />
    </SettingsPanel>
  );
}
