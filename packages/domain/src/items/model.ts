import type { Author } from '../access/model';
import type { Chained } from '../history/model';
import type { LastResult, OpenFail } from '../inspections/model';
import type { FileRef } from '../media/model';
import type { Pin } from '../plans/model';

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
  at: number;
}

/** One physical seal, door or damper. It keeps its number and pin through every repair. */
export interface Item extends Chained {
  id: string;
  number: string;
  labelCode: string | null;
  buildingId: string | null;
  level: string;
  pin: Pin | null;
  /** Oldest first, withdrawn ones included. */
  recordIds: string[];
  /** Null for a defect that was pinned before anyone recorded work on it. */
  current: RecordDigest | null;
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
