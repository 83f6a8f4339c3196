import type { Attachment } from '../media/model';
import type { Stamped } from '../merge/model';
import type { Chained } from '../history/model';

export type Verdict = 'pass' | 'fail' | 'not_accessible';

export interface Inspection extends Chained {
  id: string;
  type: 'installation' | 'periodic' | 'annual_audit';
  teamId: string;
  dueDate: string;
  status: 'scheduled' | 'in_progress' | 'completed' | 'cancelled';
  startedAt: number | null;
  completedAt: number | null;
}

export interface ChecklistPage {
  id: string;
  inspectionId: string;
  itemIds: string[];
}

export interface Result extends Stamped<{
  verdict?: Verdict;
  note?: string;
  photos?: Attachment[];
}> {
  id: string;
  inspectionId: string;
  itemId: string;
}

/** A fail that nobody has put right yet. */
export interface OpenFail {
  id: string;
  inspectionId: string;
  at: number;
}

export interface LastResult {
  inspectionId: string;
  verdict: Verdict;
  at: number;
}
