import type { Author } from '@emberseal/domain/access/model';
import { SHARED } from '@emberseal/domain/commands/collections';
import type { Request } from '@emberseal/domain/commands/registry';
import { canBeAssigned } from '@emberseal/domain/issues/assignees';
import { editsBetween } from '@emberseal/domain/merge/cells';
import { byName } from '@emberseal/domain/text/compareText';

import { runInBatches } from '../runInBatches';
import { useRows, useSiteSummaries } from '../rows';
import { useWorkspace } from '../session';

export interface IssuePlace {
  siteId: string;
  id: string;
}

/** The people who reach the sites of all these issues, and a way to give the issues to one. */
export function useAssigning(issues: readonly IssuePlace[]) {
  const workspace = useWorkspace();
  const siteIds = new Set(issues.map(({ siteId }) => siteId));
  const summaries = useSiteSummaries().filter(({ site }) => siteIds.has(site.id));
  const people = (useRows(SHARED, 'users') ?? [])
    .filter((user) => summaries.every(({ site }) => canBeAssigned(user, site)))
    .sort(byName);

  async function assign(person: Author | undefined) {
    const assignee = person && { id: person.id, name: person.name };
    const requests: Request[] = [];
    for (const { siteId, id } of issues) {
      const issue = await workspace.store.view.row(siteId, 'issues', id).load();
      if (!issue) continue;
      const edits = editsBetween(issue, { ...issue.values, assignee });
      const payload = { issueId: id, itemId: issue.itemId, edits };
      if (edits.length > 0) requests.push({ type: 'issue.edit', scope: siteId, payload });
    }
    await runInBatches(workspace, requests);
  }

  return { people, assign };
}
