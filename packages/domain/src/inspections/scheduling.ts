import { Type, type Static } from '@sinclair/typebox';
import { dequal } from 'dequal';

import { siteManagers } from '../access/permissions';
import { teamIn } from '../access/teams';
import { dateText } from '../calendar/dates';
import type { Named } from '../commands/collections';
import { defineCommand, refuse, type Documents } from '../commands/define';
import { changesBetween } from '../history/changesBetween';
import { CalendarDate, Id, Nullable, OneOf, Shape } from '../schema/primitives';
import { siteIn } from '../sites/siteIn';
import { aboutInspection, inspectionIn, saveInspection } from './inspectionIn';
import { Extent, INSPECTION_TYPES, NO_COUNTS, WHOLE_SITE } from './model';
import { TYPE_NAMES } from './wording';

export const MOST_REPEAT_MONTHS = 60;

const Schedule = Shape({
  type: OneOf(INSPECTION_TYPES),
  teamId: Id,
  dueDate: CalendarDate,
  extent: Extent,
  repeatMonths: Nullable(Type.Integer({ minimum: 1, maximum: MOST_REPEAT_MONTHS })),
});
export type Schedule = Static<typeof Schedule>;

const narrowingRows = ({ buildingIds, formIds }: Extent = WHOLE_SITE): Named[] => [
  ...buildingIds.map((id): Named => ['buildings', id]),
  ...formIds.map((id): Named => ['forms', id]),
];

function checkSchedule(docs: Documents, { type, extent, repeatMonths }: Schedule): void {
  if (type === 'annual_audit' && !dequal(extent, WHOLE_SITE)) {
    refuse('An annual audit covers the whole site.');
  }
  if (type !== 'periodic' && repeatMonths) refuse('Only a periodic inspection can repeat.');
  if (narrowingRows(extent).some((named) => !docs.get(...named))) {
    refuse('One of the chosen buildings or forms does not belong to this site.');
  }
}

function writingTeamName(docs: Documents, siteId: string, teamId: string): string {
  const { name } = teamIn(docs, teamId);
  if (siteIn(docs, siteId).teams[teamId] !== 'write') {
    refuse(`${name} needs write access to this site before it can inspect it.`);
  }
  return name;
}

export function addInspection(docs: Documents, id: string, schedule: Schedule, teamName: string) {
  const { type, teamId, dueDate, extent, repeatMonths } = schedule;
  saveInspection(
    docs,
    {
      id,
      type,
      teamId,
      teamName,
      dueDate,
      extent,
      repeatMonths,
      status: 'scheduled',
      startedAt: null,
      completedAt: null,
      completedBy: null,
      itemsOwed: 0,
      marks: [],
      counts: NO_COUNTS,
    },
    {
      action: 'inspection.schedule',
      title: `${TYPE_NAMES[type]} scheduled for ${dateText(dueDate)}`,
    },
  );
}

export const scheduleInspection = defineCommand({
  scope: 'site',
  schema: Shape({ inspectionId: Id, ...Schedule.properties }),
  allow: siteManagers,
  ...aboutInspection('Scheduled'),
  reads: ({ teamId, extent }) => [['teams', teamId], ...narrowingRows(extent)],
  creates: ({ inspectionId }) => [['inspections', inspectionId]],
  apply(docs, { inspectionId, ...schedule }, { scope }) {
    if (docs.get('inspections', inspectionId)) refuse('This inspection already exists.');
    checkSchedule(docs, schedule);
    addInspection(docs, inspectionId, schedule, writingTeamName(docs, scope, schedule.teamId));
  },
});

const FINISHED = 'This inspection has finished, so it can no longer be changed.';

/** Names only what changed, so that two managers changing different details both succeed. */
export const editInspection = defineCommand({
  scope: 'site',
  schema: Shape({ inspectionId: Id, ...Type.Partial(Schedule).properties }),
  allow: siteManagers,
  ...aboutInspection('Changed'),
  reads: ({ extent }) => narrowingRows(extent),
  apply(docs, { inspectionId, ...details }, { scope }) {
    const inspection = inspectionIn(docs, inspectionId);
    const changes = changesBetween(inspection, details);
    if (changes.length === 0) return;
    if (inspection.status === 'completed') refuse(FINISHED);
    const recast = changes.some(({ field }) => field === 'type' || field === 'extent');
    if (recast && inspection.startedAt !== null) {
      refuse('This inspection has started, so its type and what it covers are fixed.');
    }
    const edited = { ...inspection, ...details };
    checkSchedule(docs, edited);
    if (details.teamId) edited.teamName = writingTeamName(docs, scope, details.teamId);
    saveInspection(docs, edited, { action: 'inspection.edit', title: 'Details changed', changes });
  },
});

export const cancelInspection = defineCommand({
  scope: 'site',
  schema: Shape({ inspectionId: Id }),
  allow: siteManagers,
  ...aboutInspection('Cancelled'),
  apply(docs, { inspectionId }) {
    const inspection = inspectionIn(docs, inspectionId);
    if (inspection.status === 'completed') refuse(FINISHED);
    if (inspection.status === 'cancelled') return;
    const happening = { action: 'inspection.cancel', title: 'Cancelled' };
    saveInspection(docs, { ...inspection, status: 'cancelled' }, happening);
  },
});

/** A cancelled inspection still takes work that was done offline, so this loses none of it. */
export const reinstateInspection = defineCommand({
  scope: 'site',
  schema: Shape({ inspectionId: Id }),
  allow: siteManagers,
  ...aboutInspection('Reinstated'),
  apply(docs, { inspectionId }) {
    const inspection = inspectionIn(docs, inspectionId);
    if (inspection.status !== 'cancelled') return;
    const status = inspection.startedAt === null ? 'scheduled' : 'in_progress';
    const happening = { action: 'inspection.reinstate', title: 'Reinstated' };
    saveInspection(docs, { ...inspection, status }, happening);
  },
});
