import type { Author } from '../access/model';
import type { Values } from '../forms/model';
import type { Stamped } from '../merge/model';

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
  follows: { recordId: string; kind: 'correction' | 'work' } | null;
  version: number;
  deleted: boolean;
  createdBy: Author;
  createdAt: number;
  updatedAt: number;
}
