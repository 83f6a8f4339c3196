import type { Static } from '@sinclair/typebox';

import { siteWriters } from '../access/permissions';
import type { Named } from '../commands/collections';
import { defineCommand, refuse, type Context, type Documents } from '../commands/define';
import { inspectionIn } from '../inspections/inspectionIn';
import { giveResult } from '../inspections/results/giveResult';
import { createItem, NewItem, newItemReads } from '../items/createItem';
import { itemIn } from '../items/itemIn';
import { saveItem } from '../items/saveItem';
import { BLANK, editsBetween } from '../merge/cells';
import { merge } from '../merge/merge';
import { Id, Nullable, Shape } from '../schema/primitives';
import { assigneeIn } from './assignees';
import { aboutIssue, saveIssue } from './issueIn';
import { IssueValues } from './model';

const Raising = Shape({
  issueId: Id,
  itemId: Nullable(Id),
  inspectionId: Nullable(Id),
  values: IssueValues,
});
type Raising = Static<typeof Raising>;

const rowsNamed = ({ itemId, inspectionId }: Raising): Named[] => [
  ...(itemId ? [['items', itemId] as const] : []),
  ...(inspectionId ? [['inspections', inspectionId] as const] : []),
];

function raise(docs: Documents, raising: Raising, { scope, stamp }: Context): void {
  const { issueId, itemId, inspectionId } = raising;
  if (docs.get('issues', issueId)) refuse('This issue already exists.');
  if (inspectionId) inspectionIn(docs, inspectionId);
  const item = itemId ? itemIn(docs, itemId) : null;
  const values = { ...raising.values, title: raising.values.title.trim() };
  if (values.assignee) values.assignee = assigneeIn(docs, scope, values.assignee.id);

  saveIssue(
    docs,
    {
      id: issueId,
      itemId,
      itemNumber: item?.number ?? null,
      recordId: item?.current?.recordId ?? null,
      inspectionId,
      foundAgainIn: [],
      values,
      stamps: merge(BLANK, editsBetween<IssueValues>(BLANK, values), stamp).stamps,
      status: 'open',
      ready: false,
      judgedAt: stamp.at,
      evidence: [],
      createdBy: stamp.by,
      createdAt: stamp.at,
      reopenedAt: null,
      closedBy: null,
      closedAt: null,
    },
    {
      action: 'issue.raise',
      title: `Issue raised · ${values.title}`,
      detail: values,
      ...(inspectionId && { inspectionId }),
    },
  );
}

export const raiseIssue = defineCommand({
  scope: 'site',
  schema: Raising,
  allow: siteWriters,
  ...aboutIssue('New issue'),
  reads: rowsNamed,
  creates: ({ issueId }) => [['issues', issueId]],
  apply: raise,
});

/**
 * An unsealed hole: an item with a number and a pin, but no record until it is repaired. One found
 * on an inspection joins its checklist as a fail.
 */
export const pinDefect = defineCommand({
  scope: 'site',
  schema: Shape({ ...Raising.properties, ...NewItem.properties }),
  allow: siteWriters,
  ...aboutIssue('Defect pinned'),
  reads: (payload) => [...rowsNamed(payload), ...newItemReads(payload)],
  creates: ({ issueId, itemId }) => [
    ['issues', issueId],
    ['items', itemId],
  ],
  apply(docs, payload, context) {
    const { inspectionId, itemId } = payload;
    const item = createItem(docs, context, payload);
    saveItem(docs, item, { action: 'item.found', title: 'Defect pinned' });
    if (inspectionId) {
      const fail = { page: 0, verdict: 'fail' as const, reason: '', seen: null, seenFails: [] };
      giveResult.apply(docs, { inspectionId, itemId, ...fail }, context);
    }
    raise(docs, payload, context);
  },
});
