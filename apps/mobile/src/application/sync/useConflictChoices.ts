import { useCan } from '../commands';
import { useWorkspace } from '../session';
import { canUseLost, dismissRequest, restoreRequest, type ListedConflict } from './conflicts';

export function useConflictChoices(conflict: ListedConflict) {
  const workspace = useWorkspace();
  const canEdit = useCan('record.edit', conflict.siteId);
  const restore = async () =>
    workspace.runAll([await restoreRequest(workspace, conflict), dismissRequest(conflict)]);
  return {
    dismiss: () => workspace.runAll([dismissRequest(conflict)]),
    restore: canEdit && canUseLost(conflict) ? restore : undefined,
  };
}
