import type { Level } from '../access/model';
import type { Chained } from '../history/model';
import type { Attachment } from '../media/model';

/** Its id is also the scope of everything in it. Writing `teams` rewrites the site's head. */
export interface Site extends Chained {
  id: string;
  name: string;
  reference: string;
  nextAuditDate: string | null;
  /** The latest completed annual audit, with how many of its items were seen. */
  lastAudit: { inspectionId: string; completedAt: number; seen: number; total: number } | null;
  archived: boolean;
  teams: Record<string, Level>;
  documents: Attachment[];
}

export interface Building {
  id: string;
  name: string;
  floors: number | null;
  order: number;
  /** Hidden rather than erased, so that an item recorded in it offline can bring it back. */
  removed: boolean;
}

export const CENSUS = ['census', 'census'] as const;

/** Commands cannot list rows, so the counts that they must check are kept here. */
export interface Census {
  id: string;
  /** Items that belong on an annual audit: not deleted, removed or void. */
  auditable: number;
  /** Those of them first recorded on each day, counted from 1970. Release 1.0 kept no such count. */
  recordedOn?: Record<string, number>;
  /** For each building or plan id, how many items (and, for a building, plans) it holds. */
  holds: Record<string, number>;
}
