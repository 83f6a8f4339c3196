import { Type, type Static } from '@sinclair/typebox';

import { LIMITS } from '../limits';
import { Attachment } from '../media/model';
import {
  CalendarDate,
  Id,
  LongText,
  Name,
  Nullable,
  OneOf,
  Shape,
  ShortText,
} from '../schema/primitives';
import { fold, matcher } from '../search/matching';

const Names = Type.Array(Name, { maxItems: LIMITS.fieldOptions });
const Amount = Type.Optional(Type.Number({ minimum: 0 }));

/** One tested combination, in millimetres and minutes. What is left empty is not checked. */
const ScopeRow = Shape({
  substrates: Names,
  orientations: Names,
  minThickness: Amount,
  services: Names,
  /** Tested with nothing passing through it, as joints and barriers are. */
  noServices: Type.Optional(Type.Boolean()),
  insulations: Names,
  minSize: Amount,
  maxSize: Amount,
  maxWidth: Amount,
  maxHeight: Amount,
  maxDiameter: Amount,
  /** Of a joint or a cavity. */
  maxGap: Amount,
  /** E */
  integrity: Amount,
  /** I */
  insulation: Amount,
});
export type ScopeRow = Static<typeof ScopeRow>;

export const SystemDetails = Shape({
  maker: Name,
  reference: Name,
  revision: ShortText,
  description: Type.Optional(ShortText),
  /** The day on which it was withdrawn, or its evidence expires. */
  withdrawnOn: Type.Optional(CalendarDate),
  standard: Type.Optional(ShortText),
  products: Type.Optional(LongText),
  depth: Amount,
  faces: Type.Optional(OneOf(['one', 'both'])),
  spacing: Type.Optional(ShortText),
  support: Type.Optional(ShortText),
  evidence: Type.Array(Attachment, { maxItems: 20 }),
  drawings: Type.Array(Attachment, { maxItems: 20 }),
  scope: Type.Array(ScopeRow, { maxItems: 200 }),
});
export type SystemDetails = Static<typeof SystemDetails>;

export interface TestedSystem extends SystemDetails {
  id: string;
  /** Counts its saves, so that one made from an older copy is noticed. */
  version: number;
  /** Records are checked against the revision that they were built to. */
  earlier: Pick<SystemDetails, 'revision' | 'scope'>[];
}

/** A record's answer. With no `systemId`, it is "Not listed" and the rest was typed. */
export const SystemChoice = Shape({
  systemId: Nullable(Id),
  maker: Name,
  reference: Name,
  revision: ShortText,
});
export type SystemChoice = Static<typeof SystemChoice>;

export function choiceOf({ id, maker, reference, revision }: TestedSystem): SystemChoice {
  return { systemId: id, maker, reference, revision };
}

export function systemName({ maker, reference, revision }: Omit<SystemChoice, 'systemId'>): string {
  return `${maker} ${reference}${revision ? `, revision ${revision}` : ''}`;
}

export const detailsOf = ({ id, version, earlier, ...details }: TestedSystem): SystemDetails =>
  details;

export function systemsMatching(systems: readonly TestedSystem[], query: string): TestedSystem[] {
  const matches = matcher(query);
  return systems.filter((system) =>
    matches(fold(`${systemName(system)} ${system.description ?? ''}`)),
  );
}

export function isWithdrawn({ withdrawnOn }: TestedSystem, today: string): boolean {
  return withdrawnOn !== undefined && withdrawnOn <= today;
}
