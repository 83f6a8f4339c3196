import { useState } from 'react';

import type { Issue } from '@emberseal/domain/issues/model';
import { editsBetween } from '@emberseal/domain/merge/cells';

import { useCommands } from '../../application/commands';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { IssueFields } from './IssueFields';
import { useIssueForm } from './useIssueForm';

type Props = Readonly<{ siteId: string; issue: Issue; onClose: () => void }>;

export function EditIssueSheet({ siteId, issue, onClose }: Props) {
  const { run } = useCommands();
  // Edits are measured from what showed when typing began, so a sync meanwhile is not undone.
  const [showing] = useState(issue);
  const form = useIssueForm(showing.values, async (values) => {
    const edits = editsBetween(showing, values);
    if (edits.length > 0) await run('issue.edit', siteId, { issueId: issue.id, edits });
    onClose();
  });
  return (
    <Sheet
      title="Edit issue"
      dirty={form.dirty}
      onClose={onClose}
      footer={<Button label="Save" {...form.submit} />}
    >
      <IssueFields siteId={siteId} form={form} />
    </Sheet>
  );
}
