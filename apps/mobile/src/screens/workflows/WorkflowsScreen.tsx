import { SHARED } from '@emberseal/domain/commands/collections';
import { copyName } from '@emberseal/domain/forms/design/editing';
import { blankWorkflow } from '@emberseal/domain/workflows/editing';
import type { WorkflowDesign } from '@emberseal/domain/workflows/model';
import { journeyThrough } from '@emberseal/domain/workflows/stages';

import { useListed, useStartDraft } from '../../application/builder/drafts';
import { useCommands } from '../../application/commands';
import { useRows } from '../../application/rows';
import { askName } from '../../components/builder/askName';
import { DraftBadge } from '../../components/builder/DraftBadge';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { IconDisc } from '../../components/IconDisc';
import { List } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { Loading } from '../../components/Loading';
import { Screen } from '../../components/Screen';
import { UnsentBadge } from '../../components/SyncBadge';
import { useGo } from '../../navigation/useGo';
import { stageName } from './stageLooks';

const journeyText = (workflow: WorkflowDesign) =>
  journeyThrough(workflow, workflow.stages[0]?.key ?? '')
    .map(stageName)
    .join(' → ');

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
    <Screen
      large
      title="Workflows"
      subtitle="The stages that a record goes through, and who moves it on"
      scroll={false}
      mainAction={{ label: 'New workflow', icon: 'plus', onPress: () => create() }}
    >
      {workflows ? (
        <List
          data={workflows}
          keyExtractor={({ id }) => id}
          separator="line"
          renderItem={({ item: { id, name, published, draft } }) => {
            const design = published ?? draft;
            return (
              <ListRow
                title={name}
                subtitle={design && journeyText(design)}
                leading={<IconDisc icon="sitemap-outline" />}
                trailing={
                  <>
                    {draft && <DraftBadge />}
                    <UnsentBadge scope={SHARED} collection="workflows" id={id} />
                  </>
                }
                after={
                  <IconButton
                    icon="content-copy"
                    tone="muted"
                    label={`Make a copy of ${name}`}
                    onPress={() => create(design)}
                  />
                }
                onPress={() => go.to('WorkflowBuilder', { workflowId: id })}
              />
            );
          }}
          empty={
            <EmptyState
              icon="sitemap-outline"
              title="No workflows yet"
              message="Each form needs one, to say who approves its records."
            />
          }
        />
      ) : (
        <Loading />
      )}
    </Screen>
  );
}
