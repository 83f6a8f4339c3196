import { defineIndex, defineTally } from '../indexes/define';
import type { Inspection } from './model';

/** Followed by the due date. */
export const dueInspectionsTally = (teamId: string) => `inspections:${teamId}:`;

export const isOutstanding = ({ status }: Pick<Inspection, 'status'>) =>
  status === 'scheduled' || status === 'in_progress';

export const inspectionIndexes = {
  inspections: defineIndex('inspections', (inspection) => ({
    type: inspection.type,
    teamId: inspection.teamId,
    teamName: inspection.teamName,
    dueDate: inspection.dueDate,
    repeatMonths: inspection.repeatMonths,
    status: inspection.status,
    completedAt: inspection.completedAt,
    counts: inspection.counts,
  })),
};

export const inspectionTallies = [
  defineTally('inspections', (inspection) =>
    isOutstanding(inspection) ? [dueInspectionsTally(inspection.teamId) + inspection.dueDate] : [],
  ),
];
