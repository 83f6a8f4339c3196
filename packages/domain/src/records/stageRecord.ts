import { Type, type Static } from '@sinclair/typebox';

import { siteWriters } from '../access/permissions';
import { defineCommand, refuse, type Documents } from '../commands/define';
import type { Happening } from '../history/model';
import { afterRepairApproved } from '../inspections/results/fails';
import { itemIn } from '../items/itemIn';
import type { Item } from '../items/model';
import { statusOf } from '../items/status';
import { Id, LongText, Shape } from '../schema/primitives';
import type { Workflow } from '../workflows/model';
import { directionOf, stageOf } from '../workflows/stages';
import { meantBy } from './editRecord';
import { concernsAbout, concernsText } from './evidence';
import type { ItemRecord, Move } from './model';
import { templateIn, workflowIn } from './recordIn';
import { contentOf, isInstallation } from './rules';
import { saveRecord } from './saveRecord';

const StageChange = Shape({
  itemId: Id,
  recordId: Id,
  from: Id,
  to: Id,
  /** The `contentOf` the record that its author was looking at. */
  seen: Id,
  reason: Type.Optional(LongText),
});
type StageChange = Static<typeof StageChange>;

function checkUnchanged(record: ItemRecord, workflow: Workflow, change: StageChange): void {
  if (record.deleted) refuse('This record was deleted, so its stage cannot change.');
  if (record.status === 'imported') refuse('An imported record changes only by a follow-up.');
  if (contentOf(record) !== change.seen) {
    refuse('Someone changed this record after you saw it. Look at it again before you decide.');
  }
  if (record.status === 'draft') refuse('Only a complete, submitted record can change stage.');
  if (record.stage === change.from || (record.moved && record.stage === change.to)) return;
  const stage = `“${stageOf(workflow, record.stage)?.label}”`;
  refuse(
    record.moved
      ? `${record.moved.by.name} has already moved this record to ${stage}.`
      : `This record is still at ${stage}.`,
  );
}

function workName(docs: Documents, item: Item, record: ItemRecord): string {
  if (record.follows?.kind === 'correction') return 'Correction';
  const template = templateIn(docs, record.templateId);
  if (template.check) return 'Check';
  if (record.follows) return statusOf(item) === 'defective' ? 'Repair' : 'Follow-up';
  return isInstallation(template) ? 'Installation' : 'Record';
}

const DEEDS = { approve: 'approved', back: 'sent back', void: 'made void' };

interface Approval {
  move: Move;
  seen: string;
  event: Happening;
}

function approve(docs: Documents, item: Item, record: ItemRecord, { move, seen, event }: Approval) {
  const { warnings, missing } = concernsAbout(docs, record);
  const overlooked = concernsText(warnings.length, missing.length);
  if (overlooked && !move.reason) {
    refuse(`${item.number} has ${overlooked}. Give a reason for approving it.`);
  }
  const template = templateIn(docs, record.templateId);
  const authors = [record.createdBy, ...record.stamps.map(({ by }) => by)];
  const self = authors.some(({ id }) => id === move.by.id) && ({ self: true } as const);
  const approved = {
    ...record,
    moved: { ...move, ...self },
    ...(missing.length > 0 && { missing }),
  };
  saveRecord(docs, afterRepairApproved(item, approved, template), approved, {
    ...event,
    detail: {
      ...event.detail,
      content: seen,
      ...self,
      ...(warnings.length > 0 && { warnings }),
      ...(missing.length > 0 && { filesToCome: missing.length }),
    },
  });
}

export const stageRecord = defineCommand({
  scope: 'site',
  schema: StageChange,
  allow: siteWriters,
  subject: ({ itemId }) => ['items', itemId],
  reads: ({ recordId }) => [['records', recordId]],
  describe({ itemId, recordId, to }, docs) {
    const record = docs.get('records', recordId);
    const stage = record && stageOf(workflowIn(docs, record.workflowId), to);
    return { thing: itemIn(docs, itemId).number, change: stage?.label ?? 'Stage changed' };
  },
  apply(docs, change, context) {
    const item = itemIn(docs, change.itemId);
    const record = meantBy(docs, context, item, change.recordId);
    const workflow = workflowIn(docs, record.workflowId);
    const stage = stageOf(workflow, change.to);
    const transition = workflow.transitions.find(
      ({ from, to }) => from === change.from && to === change.to,
    );
    if (!transition || !stage) refuse('The workflow has no such step.');
    if (!transition.roles.includes(context.actor.role)) {
      refuse(`The workflow does not give “${transition.label}” to your role.`);
    }
    const reason = change.reason?.trim();
    if (transition.needsReason && !reason) refuse(`“${transition.label}” needs a reason.`);
    checkUnchanged(record, workflow, change);

    const note = reason ? { note: reason } : {};
    if (record.stage === stage.key) {
      // Two people made the same decision on the same content, one of them offline.
      const title = `Also moved to ${stage.label}`;
      const agreement = { action: 'record.agree', title, recordId: record.id, ...note };
      return docs.log(['items', item.id], agreement);
    }

    const direction = directionOf(workflow, transition);
    const { by, at } = context.stamp;
    const move: Move = { direction, by, at, ...(reason && { reason }) };
    const moved = { ...record, stage: stage.key, final: stage.final, moved: move };
    const title =
      direction === 'forward'
        ? `Moved to ${stage.label}`
        : `${workName(docs, item, record)} ${DEEDS[direction]}`;
    const event = { action: 'record.stage', title, ...note, detail: { direction } };
    if (direction === 'approve') approve(docs, item, moved, { move, seen: change.seen, event });
    else saveRecord(docs, item, moved, event);
  },
});
