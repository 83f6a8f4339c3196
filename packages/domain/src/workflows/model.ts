import { Type, type Static } from '@sinclair/typebox';

import { ROLES } from '../access/model';
import { Id, Nullable, OneOf, Shape, ShortText } from '../schema/primitives';

export const Stage = Shape({
  key: Id,
  label: ShortText,
  /** A final stage locks the record, and says what it means. */
  final: Nullable(OneOf(['accepted', 'void'])),
  /** Nothing new is sent to it, but the records that are in it can still leave. */
  retired: Type.Boolean(),
});
export type Stage = Static<typeof Stage>;

export const Transition = Shape({
  from: Id,
  to: Id,
  label: ShortText,
  roles: Type.Array(OneOf(ROLES), { uniqueItems: true }),
  needsReason: Type.Boolean(),
  /** The record then waits for its author, under "Sent back", and not for a reviewer. */
  sendsBack: Type.Optional(Type.Boolean()),
});
export type Transition = Static<typeof Transition>;

export const WorkflowDesign = Shape({
  id: Id,
  name: ShortText,
  /** New records start in the first. */
  stages: Type.Array(Stage, { maxItems: 50 }),
  transitions: Type.Array(Transition, { maxItems: 250 }),
});
export type WorkflowDesign = Static<typeof WorkflowDesign>;

export interface Workflow extends WorkflowDesign {
  version: number;
}
