import type { Author } from '../access/model';
import type { Chained } from '../history/model';
import type { LastResult, OpenFail } from '../inspections/model';
import type { FileRef } from '../media/model';
import type { Pin } from '../plans/model';
import type { Evidence, Move } from '../records/model';

/** What Review shows of a record, and needs in order to approve it, without loading it. */
export interface ReviewDigest {
  /** The record's `contentOf`. */
  content: string;
  warnings: number;
}

/** What pins, lists and checklists show of an item's current record, without loading it. */
export interface RecordDigest {
  recordId: string;
  formId: string;
  formName: string;
  workflowId: string;
  stage: string;
  state: 'imported' | 'draft' | 'submitted' | 'accepted' | 'void';
  failing: boolean;
  location: string;
  summary: string;
  /** Thumbnails. */
  before: FileRef | null;
  after: FileRef | null;
  by: Author;
  /** When its answers last changed. */
  at: number;
  /** Set while it is submitted and waits for someone other than its author. */
  review?: ReviewDigest;
  sentBack?: Move;
  /** The record's `evidenceOf` while it is open, then what was still to come at its approval. */
  evidence?: Evidence;
}

/** One physical seal, door or damper. It keeps its number and pin through every repair. */
export interface Item extends Chained {
  id: string;
  number: string;
  labelCode: string | null;
  buildingId: string | null;
  level: string;
  pin: Pin | null;
  /** When its pin was last moved, so that the later of two offline moves wins. */
  placedAt?: number;
  /** Oldest first, withdrawn ones included. */
  recordIds: string[];
  /** Those of its records that are deleted, in the order of their deletion. */
  deletedIds?: string[];
  /** Null for a defect that was pinned before anyone recorded work on it. */
  current: RecordDigest | null;
  /** Earlier records that were still open when new work began, and still are. Oldest first. */
  overtaken?: RecordDigest[];
  /** Its first record is deleted, and `current` describes that record. */
  deleted: boolean;
  /** Its wall or service is gone. */
  removed: boolean;
  /** It has passed an inspection, which matters for an item that nobody here installed. */
  verified: boolean;
  openIssueIds: string[];
  openFails: OpenFail[];
  lastResult: LastResult | null;
  createdAt: number;
}
