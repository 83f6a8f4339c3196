import { useCan } from '../commands';
import { useWorkspace } from '../session';
import { canUseLost, dismissal, restoral, type ListedConflict } from './conflicts';

export function useConflictChoices(conflict: ListedConflict) {
  const workspace = useWorkspace();
  const canEdit = useCan('record.edit', conflict.siteId);
  const restore = async () =>
    workspace.runAll([await restoral(workspace, conflict), dismissal(conflict)]);
  return {
    dismiss: () => workspace.runAll([dismissal(conflict)]),
    restore: canEdit && canUseLost(conflict) ? restore : undefined,
  };
}
