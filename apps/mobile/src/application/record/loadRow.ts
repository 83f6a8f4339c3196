import { SHARED, type Collection } from '@emberseal/domain/commands/collections';

import type { Workspace } from '../../sync/Workspace';

export async function loadRow<C extends Collection>(
  workspace: Workspace,
  scope: string,
  collection: C,
  id?: string | null,
) {
  return id ? workspace.store.view.row(scope, collection, id).load() : null;
}

/** A record's answers with the form that they were given on. */
export async function loadAnswers(workspace: Workspace, siteId: string, recordId?: string | null) {
  const record = await loadRow(workspace, siteId, 'records', recordId);
  const template = await loadRow(workspace, SHARED, 'templates', record?.templateId);
  return record && template && { template, values: record.values };
}
