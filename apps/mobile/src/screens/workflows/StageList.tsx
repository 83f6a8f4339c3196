import { counted } from '@emberseal/domain/text/counting';
import { blankStage, withStage } from '@emberseal/domain/workflows/editing';

import { useNewestTemplates } from '../../application/builder/forms';
import { useCommands } from '../../application/commands';
import { Column } from '../../components/builder/Column';
import { NameField } from '../../components/builder/NameField';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { IconDisc } from '../../components/IconDisc';
import { ListRow } from '../../components/ListRow';
import { Stack } from '../../components/Stack';
import { stageLook, stageName } from './stageLooks';
import type { WorkflowBuilder } from './useWorkflowBuilder';

export function StageList({ builder }: Readonly<{ builder: WorkflowBuilder }>) {
  const { design, problems, change, selected, select } = builder;
  const { newId } = useCommands();
  const forms = useNewestTemplates()?.filter(({ workflowId }) => workflowId === design.id);

  function add() {
    const stage = blankStage(newId());
    change(withStage(design, stage));
    select(stage.key);
  }

  return (
    <Column>
      <NameField
        label="Workflow name"
        help={
          forms?.length
            ? `Used by ${forms
                .map(({ name }) => name)
                .sort()
                .join(', ')}.`
            : undefined
        }
        value={design.name}
        onChangeText={(name) => change({ ...design, name }, 'name')}
      />
      <Stack gap="tiny">
        {design.stages.map((stage, index) => {
          const { meaning, ...look } = stageLook(stage, index === 0);
          const exits = design.transitions.filter(({ from }) => from === stage.key).length;
          const faulty = problems.some(({ key }) => key === stage.key);
          return (
            <ListRow
              key={stage.key}
              chevron
              title={stageName(stage)}
              subtitle={stage.final ? meaning : `${meaning} · ${counted(exits, 'transition')}`}
              leading={<IconDisc {...look} />}
              trailing={
                faulty && (
                  <Icon
                    name="alert-circle-outline"
                    tone="bad"
                    size="medium"
                    label="Has a problem"
                  />
                )
              }
              selected={stage.key === selected}
              onPress={() => select(stage.key)}
            />
          );
        })}
      </Stack>
      <Button variant="outlined" icon="plus" label="Add stage" onPress={add} />
    </Column>
  );
}
