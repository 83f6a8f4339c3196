import { useMemo, useState } from 'react';

import { SHARED } from '@emberseal/domain/commands/collections';
import { workflowChanges } from '@emberseal/domain/workflows/changes';

import { useDrafting, type Drafting } from '../../application/builder/useDrafting';
import { useRow } from '../../application/rows';
import { BuilderFrame } from '../../components/builder/BuilderFrame';
import { DesignNotOnDevice } from '../../components/builder/DesignNotOnDevice';
import { PublishSheet } from '../../components/builder/PublishSheet';
import type { ScreenProps } from '../../navigation/routes';
import { Diagram } from './Diagram';
import { StageList } from './StageList';
import { StageSettings } from './StageSettings';
import { useWorkflowBuilder } from './useWorkflowBuilder';

export function WorkflowBuilderScreen({ route }: ScreenProps<'WorkflowBuilder'>) {
  return <OpenedWorkflow key={route.params.workflowId} id={route.params.workflowId} />;
}

function OpenedWorkflow({ id }: Readonly<{ id: string }>) {
  const workflow = useRow(SHARED, 'workflows', id);
  const published = useMemo(() => {
    if (!workflow) return workflow;
    const { version, ...design } = workflow;
    return { basedOn: version, design };
  }, [workflow]);
  const drafting = useDrafting('workflow', id, published);
  const loading = published === undefined;
  if (loading || !drafting) return <DesignNotOnDevice kind="workflow" loading={loading} />;
  return <Builder drafting={drafting} />;
}

function Builder({ drafting }: Readonly<{ drafting: Drafting<'workflow'> }>) {
  const builder = useWorkflowBuilder(drafting);
  const { design, published, problems, select } = builder;
  const [publishing, setPublishing] = useState(false);
  const newest = drafting.published?.basedOn ?? 0;
  return (
    <BuilderFrame
      {...{ drafting, problems }}
      outline={{ label: 'Stages', content: <StageList builder={builder} /> }}
      preview={{ label: 'Diagram', content: <Diagram builder={builder} /> }}
      settings={<StageSettings builder={builder} />}
      onSelect={select}
      onPublish={() => setPublishing(true)}
    >
      {publishing && (
        <PublishSheet
          name={design.name.trim()}
          version={newest + 1}
          changes={workflowChanges(published ?? { ...design, stages: [], transitions: [] }, design)}
          effect={
            published
              ? 'Every record on this workflow follows the new rules from its present stage. Locked records stay locked.'
              : 'To put it to use, choose it in the form builder.'
          }
          warning={
            drafting.basedOn < newest &&
            `Version ${newest} was published after you began. Check that nothing below undoes a change that you want to keep.`
          }
          onPublish={() => drafting.publish({ workflow: design, basedOn: newest })}
          onClose={() => setPublishing(false)}
        />
      )}
    </BuilderFrame>
  );
}
