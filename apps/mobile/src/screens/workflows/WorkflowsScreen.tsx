import { SHARED } from '@emberseal/domain/commands/collections';
import { copyName } from '@emberseal/domain/forms/design/editing';
import { blankWorkflow } from '@emberseal/domain/workflows/editing';
import type { WorkflowDesign } from '@emberseal/domain/workflows/model';

import { useListed, useStartDraft } from '../../application/builder/drafts';
import { useCommands } from '../../application/commands';
import { useRows } from '../../application/rows';
import { askName } from '../../components/builder/askName';
import { Library } from '../../components/builder/Library';
import { EmptyState } from '../../components/EmptyState';
import { useGo } from '../../navigation/useGo';
import { WorkflowCard } from './WorkflowCard';

export function WorkflowsScreen() {
  const go = useGo();
  const { newId } = useCommands();
  const startDraft = useStartDraft('workflow');
  const workflows = useListed('workflow', useRows(SHARED, 'workflows'));

  async function create(original?: WorkflowDesign) {
    const name = await askName('workflow', original && copyName(original.name));
    if (!name) return;
    const id = newId();
    const { stages, transitions } = original ?? blankWorkflow(id, name);
    await startDraft(id, { id, name, stages, transitions });
    go.to('WorkflowBuilder', { workflowId: id });
  }

  return (
    <Library
      large
      title="Workflows"
      subtitle="A record’s stages, and who moves it on"
      mainAction={{ label: 'New workflow', icon: 'plus', onPress: () => create() }}
      entries={workflows}
      card={(workflow) => <WorkflowCard workflow={workflow} onCopy={create} />}
      empty={
        <EmptyState
          icon="sitemap-outline"
          title="No workflows yet"
          message="Each form needs one, to say who approves its records."
        />
      }
    />
  );
}
