import type { Chained } from '../history/model';
import type { Attachment } from '../media/model';

/** The one row of its collection. Events logged on it make up the admins' activity log. */
export const ORGANISATION = ['organisation', 'organisation'] as const;

export interface Organisation extends Chained {
  id: string;
  name: string;
  timeZone: string;
  logo: Attachment | null;
  createdAt: number;
}
