import type { Author } from '../access/model';
import type { Values } from '../forms/model';
import type { Stamped } from '../merge/model';
import type { Direction } from '../workflows/stages';

/** For each attachment, the `awaitedMark` of each of its files. */
export type Evidence = string[][];

/** A change of stage. */
export interface Move {
  direction: Direction;
  by: Author;
  at: number;
  reason?: string;
  /** Approved by someone who gave some of its answers. */
  self?: true;
}

/** One chapter in an item's life. (`Record` itself is taken by TypeScript.) */
export interface ItemRecord extends Stamped<Values> {
  id: string;
  itemId: string;
  templateId: string;
  workflowId: string;
  stage: string;
  status: 'draft' | 'submitted' | 'imported';
  /** Set once the record reaches a final stage, which locks it. */
  final: 'accepted' | 'void' | null;
  /** The first work on a pinned defect follows no record. */
  follows: { recordId: string | null; kind: 'correction' | 'work' } | null;
  /** Its latest change of stage. */
  moved?: Move;
  /** The attachments that had not been uploaded when it was approved. */
  missing?: Evidence;
  version: number;
  deleted: boolean;
  createdBy: Author;
  createdAt: number;
  /** When its answers last changed. */
  updatedAt: number;
}
