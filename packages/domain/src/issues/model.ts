import { Type, type Static } from '@sinclair/typebox';

import type { Author } from '../access/model';
import type { Chained } from '../history/model';
import { Attachment } from '../media/model';
import type { Stamped } from '../merge/model';
import { CalendarDate, Id, LongText, Name, OneOf, Shape, ShortText } from '../schema/primitives';

export const SEVERITIES = ['critical', 'high', 'medium', 'low'] as const;
export type Severity = (typeof SEVERITIES)[number];

/** Days from discovery to put a defect right, where the library gives none. */
export const DEADLINE_DAYS: Record<Severity, number> = {
  critical: 7,
  high: 30,
  medium: 90,
  low: 365,
};

export const MOST_PHOTOS = 50;

export const Photos = Type.Array(Attachment, { maxItems: MOST_PHOTOS });

export const IssueValues = Shape({
  title: Name,
  description: Type.Optional(LongText),
  remedy: Type.Optional(LongText),
  severity: OneOf(SEVERITIES),
  assignee: Type.Optional(Shape({ id: Id, name: ShortText })),
  dueDate: Type.Optional(CalendarDate),
  photos: Type.Optional(Photos),
});
export type IssueValues = Static<typeof IssueValues>;

/** Proof that an issue was resolved: a note, photos or both. */
export interface Evidence {
  id: string;
  note: string;
  photos: Attachment[];
  by: Author;
  at: number;
}

export interface Issue extends Stamped<IssueValues>, Chained {
  id: string;
  itemId: string | null;
  itemNumber: string | null;
  /** The item's current record when the issue was raised. */
  recordId: string | null;
  inspectionId: string | null;
  /** Later inspections that found it still present. */
  foundAgainIn: string[];
  status: 'open' | 'in_progress' | 'closed';
  /** Someone on site says that it can be closed. */
  ready: boolean;
  /** When `ready` was last given or withdrawn, so that the later word wins. */
  judgedAt: number;
  /** Since it was last opened. */
  evidence: Evidence[];
  createdBy: Author;
  createdAt: number;
  reopenedAt: number | null;
  closedBy: Author | null;
  closedAt: number | null;
}

export interface Defect {
  id: string;
  name: string;
  severity: Severity;
  remedy: string;
  /** Days from discovery to put it right. */
  days: number;
}
