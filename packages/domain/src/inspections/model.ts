import { Type, type Static } from '@sinclair/typebox';

import type { Author } from '../access/model';
import type { Chained } from '../history/model';
import type { Attachment } from '../media/model';
import type { Stamp, Stamped } from '../merge/model';
import { Id, Shape, ShortText } from '../schema/primitives';

export const VERDICTS = ['pass', 'fail', 'not_accessible'] as const;
export type Verdict = (typeof VERDICTS)[number];

export const INSPECTION_TYPES = ['annual_audit', 'periodic', 'installation'] as const;
export type InspectionType = (typeof INSPECTION_TYPES)[number];

/** What an inspection takes in. An empty list narrows nothing. */
export const Extent = Shape({
  buildingIds: Type.Array(Id, { maxItems: 400 }),
  levels: Type.Array(ShortText, { maxItems: 400 }),
  formIds: Type.Array(Id, { maxItems: 400 }),
  samplePercent: Type.Integer({ minimum: 1, maximum: 100 }),
});
export type Extent = Static<typeof Extent>;

export const WHOLE_SITE: Extent = { buildingIds: [], levels: [], formIds: [], samplePercent: 100 };

export type Counts = Record<Verdict | 'pending', number>;

export const NO_COUNTS: Counts = { pass: 0, fail: 0, not_accessible: 0, pending: 0 };

export interface Inspection extends Chained {
  id: string;
  type: InspectionType;
  teamId: string;
  teamName: string;
  dueDate: string;
  extent: Extent;
  repeatMonths: number | null;
  status: 'scheduled' | 'in_progress' | 'completed' | 'cancelled';
  startedAt: number | null;
  completedAt: number | null;
  completedBy: Author | null;
  /** How many items the site had at the start, less those on the checklist that have gone. */
  itemsOwed: number;
  /** Items added to the checklist that are no older than it. Absent if release 1.0 started it. */
  newcomers?: number;
  /** A letter for each item of each checklist page, so that a result rewrites no page of ids. */
  marks: string[];
  counts: Counts;
}

/** Ids are only ever appended, so an item keeps its slot. */
export interface ChecklistPage {
  id: string;
  inspectionId: string;
  itemIds: string[];
}

/** One tap of Pass, Fail or Not accessible. */
export interface Finding extends Stamp {
  verdict: Verdict;
  /** Why the item could not be reached. */
  reason: string;
  /** The fails that this pass put right, for Undo to bring back. */
  cleared: OpenFail[];
}

/** A result, or with no verdict an Undo, that arrived after the inspection had finished. */
export interface Addendum extends Pick<Finding, 'reason' | 'by' | 'at'> {
  verdict: Verdict | null;
  arrivedAt: number | null;
}

export type ResultValues = {
  verdict?: Verdict;
  reason?: string;
  note?: string;
  photos?: Attachment[];
};

/** The verdict in `values` is the one that stands. It freezes when the inspection finishes. */
export interface Result extends Stamped<ResultValues> {
  id: string;
  inspectionId: string;
  itemId: string;
  /** All that have not been undone, in order of arrival. */
  findings: Finding[];
  addenda: Addendum[];
  /** How the item stood when this inspection first came to it. */
  before: { failing: boolean; verified: boolean; lastResult: LastResult | null };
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

export const pageId = (inspectionId: string, page: number) => `${inspectionId}_${page}`;

export const resultId = (inspectionId: string, itemId: string) => `${inspectionId}_${itemId}`;
