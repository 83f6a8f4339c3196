import { Type, type Static } from '@sinclair/typebox';

import type { Author } from '../access/model';
import type { Named } from '../commands/collections';
import { Id, Nullable, Shape } from '../schema/primitives';

/** The unit of merging: a whole field, or one member of a field's set of files or rows. */
export interface Cell {
  field: string;
  member?: string;
}

export const Edit = Shape({
  field: Id,
  member: Type.Optional(Id),
  /** Null clears the cell. */
  value: Type.Unknown(),
  /** The command whose value was showing when typing began. */
  seen: Nullable(Id),
});
export type Edit = Static<typeof Edit>;

export const Edits = Type.Array(Edit, { maxItems: 5000 });

/** The command that set a cell. */
export interface Stamp {
  id: string;
  at: number;
  by: Author;
  device: string;
}

export interface Stamped<V> {
  values: V;
  /** Each command that still has a say, with the cells that it set. */
  stamps: (Stamp & { cells: string[] })[];
}

export interface Change extends Cell {
  from: unknown;
  to: unknown;
}

export interface Side {
  value: unknown;
  by: Author;
  at: number;
}

/** One cell changed in two places. */
export interface Clash extends Cell {
  kept: Side;
  lost: Side;
}

/** Something that the server settled, listed on Sync status for the people whom it concerns. */
export interface Conflict extends Cell {
  id: string;
  cause: 'bothChanged' | 'deleted' | 'importedTwice' | 'noField' | 'renumbered';
  subject: Named;
  itemId: string | null;
  /** Such as "K7-0139 · Fire rating". */
  title: string;
  kept: Side & { text: string };
  lost: Side & { text: string };
  /** Those who have not dismissed it yet. */
  userIds: string[];
}
