import { refuse } from '@emberseal/domain/commands/define';
import type { Request } from '@emberseal/domain/commands/registry';
import { cellKey, stampsByCell } from '@emberseal/domain/merge/cells';
import type { Conflict, Stamped } from '@emberseal/domain/merge/model';

import type { Workspace } from '../../sync/Workspace';
import { resultRequest } from '../inspections/resultRequest';

export type ListedConflict = Conflict & { siteId: string };

const NOT_HERE = 'This has not been downloaded yet. Try again once sync has finished.';

/** Not accessible never replaces what someone saw, so it cannot be chosen either. */
export function canUseLost({ cause, subject, lost }: Conflict): boolean {
  return cause === 'bothChanged' && !(subject[0] === 'results' && lost.value === 'not_accessible');
}

export function dismissRequest({ siteId, id }: ListedConflict): Request {
  return { type: 'conflict.dismiss', scope: siteId, payload: { conflictId: id } };
}

/** An ordinary edit that puts the losing value back, made by someone who has now seen both. */
export async function restoreRequest(
  workspace: Workspace,
  conflict: ListedConflict,
): Promise<Request> {
  const { siteId: scope, subject, field, member, lost } = conflict;
  const load = async <C extends 'records' | 'issues' | 'results'>(collection: C) =>
    (await workspace.store.view.row(scope, collection, subject[1]).load()) ?? refuse(NOT_HERE);
  const editsOn = (row: Stamped<unknown>) => [
    {
      field,
      member,
      value: lost.value,
      seen: stampsByCell(row).get(cellKey(conflict))?.id ?? null,
    },
  ];

  if (subject[0] === 'records') {
    const record = await load('records');
    const { id: recordId, itemId, templateId, status } = record;
    const answers = { templateId, edits: editsOn(record), submit: status === 'submitted' };
    return { type: 'record.edit', scope, payload: { itemId, recordId, ...answers } };
  }
  if (subject[0] === 'issues') {
    const issue = await load('issues');
    return { type: 'issue.edit', scope, payload: { issueId: issue.id, edits: editsOn(issue) } };
  }

  const result = await load('results');
  const { inspectionId, itemId } = result;
  const finding =
    field === 'verdict' && result.findings.find(({ verdict }) => verdict === lost.value);
  if (!finding) {
    return {
      type: 'result.note',
      scope,
      payload: { inspectionId, itemId, edits: editsOn(result) },
    };
  }
  await workspace.store.view.row(scope, 'items', itemId).load();
  const place = { siteId: scope, inspectionId };
  return resultRequest(workspace, place, { itemId, page: 0 }, finding.verdict, finding.reason);
}
