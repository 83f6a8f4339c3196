import { useMemo } from 'react';

import { SHARED } from '@emberseal/domain/commands/collections';
import { designProblems } from '@emberseal/domain/forms/design/problems';

import type { Drafting } from '../../application/builder/useDrafting';
import { useFormLibrary } from '../../application/forms/library';
import { useRows } from '../../application/rows';
import { useUnhurriedState } from '../../components/useUnhurriedState';

export type FormBuilder = ReturnType<typeof useFormBuilder>;

export function useFormBuilder({ design, edit }: Drafting<'form'>) {
  const library = useFormLibrary();
  const workflows = useRows(SHARED, 'workflows');
  const lists = useRows(SHARED, 'lists');
  const [selected, select] = useUnhurriedState<string>();
  const problems = useMemo(() => {
    if (!workflows || !lists) return [];
    const hasWorkflow = (workflowId: string) => workflows.some(({ id }) => id === workflowId);
    return designProblems(design, { hasWorkflow, listOptions: library.listOptions });
  }, [design, workflows, lists, library]);
  return { design, edit, library, workflows, lists, problems, selected, select };
}
