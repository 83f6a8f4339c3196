import type { Author } from '../access/model';
import type { Chained } from '../history/model';
import type { Attachment } from '../media/model';
import type { Stamped } from '../merge/model';

export const SEVERITIES = ['critical', 'high', 'medium', 'low'] as const;
export type Severity = (typeof SEVERITIES)[number];

export type IssueValues = {
  title: string;
  description?: string;
  severity: Severity;
  assignee?: Author;
  dueDate?: string;
  photos?: Attachment[];
};

export interface Issue extends Stamped<IssueValues>, Chained {
  id: string;
  itemId: string | null;
  inspectionId: string | null;
  status: 'open' | 'in_progress' | 'closed';
  createdAt: number;
  closedAt: number | null;
}

export interface Defect {
  id: string;
  name: string;
  severity: Severity;
  remedy: string;
}
