import type { Author } from '../access/model';
import type { Change, Clash } from '../merge/model';

/** A row that events are logged on. The command runner keeps `chain`; commands never set it. */
export interface Chained {
  chain?: ChainHead;
}

export interface ChainHead {
  length: number;
  /** The last event's hash: the fingerprint that reports print. Empty until it has synced. */
  hash: string;
}

/** What a command says happened. */
export interface Happening {
  /** Such as `record.edit` or `issue.close`. */
  action: string;
  /** A line for the timeline, such as "Installation approved". */
  title: string;
  note?: string;
  recordId?: string;
  issueId?: string;
  inspectionId?: string;
  changes?: Change[];
  /** Values that lost a merge. */
  clashes?: Clash[];
  detail?: Record<string, unknown>;
}

export interface HistoryEvent extends Happening {
  id: string;
  subjectId: string;
  /** Its place in the subject's chain, from 1. */
  position: number;
  commandId: string;
  by: Author;
  device: string;
  editedAt: number;
  /** Null while its command is still in this device's outbox. */
  arrivedAt: number | null;
  previous: string;
  hash: string;
}

export const eventId = (subjectId: string, position: number) => `${subjectId}_${position}`;
