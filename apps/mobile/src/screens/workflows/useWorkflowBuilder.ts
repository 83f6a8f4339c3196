import { useMemo } from 'react';

import { withPublishedStages } from '@emberseal/domain/workflows/editing';
import type { WorkflowDesign } from '@emberseal/domain/workflows/model';
import { workflowProblems } from '@emberseal/domain/workflows/problems';

import type { Drafting } from '../../application/builder/useDrafting';
import { useUnhurriedState } from '../../components/useUnhurriedState';

export type WorkflowBuilder = ReturnType<typeof useWorkflowBuilder>;

export function useWorkflowBuilder(drafting: Drafting<'workflow'>) {
  const [selected, select] = useUnhurriedState<string>();
  const published = drafting.published?.design ?? null;
  // A published stage can never be dropped, so one that a colleague has added joins the draft.
  const design = useMemo(
    () => (published ? withPublishedStages(drafting.design, published) : drafting.design),
    [drafting.design, published],
  );
  const problems = useMemo(
    () =>
      workflowProblems(design, published).map(({ stage = null, message }) => ({
        key: stage,
        message,
      })),
    [design, published],
  );
  const change = (next: WorkflowDesign, box?: string) => drafting.edit(() => next, box);
  return { design, published, problems, change, selected, select };
}
