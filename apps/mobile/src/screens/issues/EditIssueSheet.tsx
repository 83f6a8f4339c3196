import type { Issue } from '@emberseal/domain/issues/model';
import { editsBetween } from '@emberseal/domain/merge/cells';

import { useCommands } from '../../application/commands';
import { FormSheet } from '../../components/FormSheet';
import { IssueFields } from './IssueFields';
import { sheetKeeping } from './issueSheets';
import { useIssueForm } from './useIssueForm';

type Props = Readonly<{ siteId: string; issue: Issue; onClose: () => void }>;

export function EditIssueSheet({ siteId, issue, onClose }: Props) {
  const { run } = useCommands();
  const keeping = { ...sheetKeeping('edit', siteId, issue), onEnd: onClose };
  // Edits are measured from what showed when typing began, so a sync meanwhile is not undone.
  const form = useIssueForm(keeping, issue.values, issue, async (values, showing) => {
    const edits = editsBetween(showing, { ...values, assignee: showing.values.assignee });
    if (edits.length > 0) await run('issue.edit', siteId, { issueId: issue.id, edits });
  });
  return (
    <FormSheet title="Edit issue" form={form} onClose={form.end} submitLabel="Save">
      <IssueFields siteId={siteId} form={form} />
    </FormSheet>
  );
}
